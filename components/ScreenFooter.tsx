import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/tokens';

export function ScreenFooter({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return (
    <View className="gap-1 px-gutter pt-gap" style={{ paddingBottom: insets.bottom + SPACING.gap }}>
      {children}
    </View>
  );
}
