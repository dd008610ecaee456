import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** Scrolls horizontally and extends through the parent's gutter to the screen edges. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
