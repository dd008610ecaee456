import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/tokens';

/** Returns the content padding that keeps a scroll view inside the gutter and above the home bar. */
export function useScrollPadding() {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SPACING.gutter, paddingBottom: insets.bottom + SPACING.section };
}
