import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/tokens';

type ScreenFooterProps = PropsWithChildren<{
  /** Separates the footer from rows that scroll beneath it. */
  hasDivider?: boolean;
}>;

export function ScreenFooter({ children, hasDivider = false }: ScreenFooterProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      className={`gap-1 px-gutter pt-gap ${hasDivider ? 'border-t border-divider bg-background' : ''}`}
      style={{ paddingBottom: insets.bottom + SPACING.gap }}
    >
      {children}
    </View>
  );
}
