import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRatingShortcut } from '@/components/useRatingShortcut';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';
import { openTitle } from '@/lib/titles/titleNavigation';

import { RankMovement } from './RankMovement';

const POSTER_STYLE = { width: 76, aspectRatio: POSTER_ASPECT_RATIO };
const MAX_ONE_DIGIT_RANK = 9;
const SKELETON_ROW_COUNT = 5;

export function TrendRow({ entry }: { entry: Schemas['TrendEntry'] }) {
  const { t } = useTranslation();
  const { title, rank, availability } = entry;
  const detail = availability ? t(`trends.availability.${availability}`) : title.year;
  const ratingShortcut = useRatingShortcut(title);

  return (
    <Touchable
      className="flex-row items-center gap-gap py-gap"
      onPress={() => openTitle(title)}
      {...ratingShortcut}
    >
      <Text
        variant={rank > MAX_ONE_DIGIT_RANK ? 'subheading' : 'display'}
        color={rank === 1 ? 'accent' : 'foreground-subtle'}
        hasTabularDigits
        maxFontSizeMultiplier={1}
        className="min-w-8 text-center"
      >
        {rank}
      </Text>
      <PosterImage title={title} width={POSTER_STYLE.width} />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={3}>
          {title.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="metadata">
            {joinMetadata([t(`common.titleKinds.${title.kind}`), detail])}
          </Text>
          <RankMovement entry={entry} />
        </View>
        <Text variant="label" weight="regular" color="foreground-muted" className="pt-1">
          {entry.blurb}
        </Text>
      </View>
    </Touchable>
  );
}

export function TrendRowsSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <View key={index} className="flex-row items-center gap-gap py-gap">
      <Skeleton className="h-9 w-8 rounded-md" />
      <Skeleton className="rounded-poster-small" style={POSTER_STYLE} />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2 rounded-md" />
        <Skeleton className="h-3 w-1/3 rounded-md" />
        <Skeleton className="h-3 rounded-md" />
      </View>
    </View>
  ));
}
