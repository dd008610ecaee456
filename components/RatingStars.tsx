import { View } from 'react-native';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { StarRow } from './StarRow';

export function RatingStars({ score, size = 13 }: { score: number; size?: number }) {
  const { t } = useTranslation();
  const format = useFormatter();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.scoreOutOfFive', { score: format.formatScore(score) })}
    >
      <StarRow score={score} starSize={size} cellWidth={size + 1} />
    </View>
  );
}
