import { millisecondsInSecond } from 'date-fns/constants';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function useDurationLabel(durationMs: number): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return t('quizzes.duration', { seconds: formatNumber(durationMs / millisecondsInSecond) });
}
