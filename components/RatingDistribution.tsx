import { View } from 'react-native';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { SCORE_STEP } from './StarRow';

const MAX_BAR_HEIGHT = 58;
const MIN_BAR_HEIGHT = 2;

type RatingDistributionProps = {
  /** Ten rating counts, from 0.5 stars to 5. */
  counts: readonly number[];
  /** The viewer's own score. */
  highlightedScore?: number | null;
};

function getScoreAtIndex(barIndex: number): number {
  return (barIndex + 1) * SCORE_STEP;
}

export function RatingDistribution({ counts, highlightedScore }: RatingDistributionProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const maxCount = Math.max(...counts);
  const mostCommonScore = getScoreAtIndex(counts.indexOf(maxCount));
  const heightPerRating = MAX_BAR_HEIGHT / Math.max(maxCount, 1);

  return (
    <View
      accessible
      role="img"
      aria-hidden={maxCount === 0}
      aria-label={t('common.ratingDistribution', { score: format.formatScore(mostCommonScore) })}
      className="flex-row items-end gap-1"
      style={{ height: MAX_BAR_HEIGHT }}
    >
      {counts.map((count, barIndex) => (
        <View
          key={barIndex}
          className={`flex-1 rounded-b-sm rounded-t ${getScoreAtIndex(barIndex) === highlightedScore ? 'bg-accent' : 'bg-track'}`}
          style={{ height: Math.max(count * heightPerRating, MIN_BAR_HEIGHT) }}
        />
      ))}
    </View>
  );
}
