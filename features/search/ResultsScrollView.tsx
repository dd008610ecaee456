import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { useScrollPadding } from '@/components/useScrollPadding';

export function ResultsScrollView({ children }: PropsWithChildren) {
  const scrollPadding = useScrollPadding();

  return (
    <ScrollView
      className="-mx-gutter"
      contentContainerStyle={{ flexGrow: 1, ...scrollPadding }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      {children}
    </ScrollView>
  );
}
