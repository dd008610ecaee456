import { millisecondsInSecond } from 'date-fns/constants';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Always shows tenths of a second, so that a column of durations aligns. */
export function useDurationLabel(durationMs: number): string {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  return t('quizzes.duration', { seconds: formatScore(durationMs / millisecondsInSecond) });
}
