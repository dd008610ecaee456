import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openRatingSheet } from '@/lib/titles/titleNavigation';

/** Returns the `Touchable` props that open the rating sheet by long press or screen-reader action. */
export function useRatingShortcut(title: Schemas['TitleSummary']) {
  const { t } = useTranslation();

  return {
    onLongPress: () => openRatingSheet(title),
    accessibilityActions: [{ name: 'longpress', label: t('common.rate') }],
    onAccessibilityAction: () => openRatingSheet(title),
  };
}
