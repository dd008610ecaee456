import { View } from 'react-native';

import { RatingDistribution } from '@/components/RatingDistribution';
import { Text } from '@/components/Text';
import { useRatingStats } from '@/features/ratings/useRatingStats';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function RatingStatsSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { avgRating, ratingCount, ratingDistribution, viewerScore } = useRatingStats(title);

  return (
    <View className="flex-row items-end justify-between gap-gutter border-t border-divider pt-4">
      <View accessible className="shrink">
        <Text testID="average-rating" variant="display" hasTabularDigits>
          {avgRating ? format.formatScore(avgRating) : '–'}
        </Text>
        <Text variant="metadata" hasTabularDigits>
          {t('titles.ratingCount', { count: ratingCount })}
        </Text>
      </View>
      <View className="w-1/2">
        <RatingDistribution counts={ratingDistribution} highlightedScore={viewerScore} />
      </View>
    </View>
  );
}
