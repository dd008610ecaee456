import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RatingDistribution } from '@/components/RatingDistribution';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useRatingStats } from '@/features/ratings/useRatingStats';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function RatingStatsSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { avgRating, ratingCount, ratingDistribution, viewerScore } = useRatingStats(title);
  const isLargeText = useIsLargeText();

  if (!avgRating) {
    return (
      <View className="flex-row items-center gap-2 border-t border-divider pt-4">
        <Icon name="star-outline" size={18} color="foreground-subtle" />
        <Text color="foreground-subtle" className="shrink">
          {t('titles.ratingCount', { count: 0 })}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-y-2 border-t border-divider pt-4">
      <View accessible className="shrink">
        <Text variant="display" hasTabularDigits>
          {format.formatScore(avgRating)}
        </Text>
        <Text variant="metadata" hasTabularDigits>
          {t('titles.ratingCount', { count: ratingCount })}
        </Text>
      </View>
      <View className={isLargeText ? 'w-full' : 'w-1/2'}>
        <RatingDistribution counts={ratingDistribution} highlightedScore={viewerScore} />
      </View>
    </View>
  );
}
