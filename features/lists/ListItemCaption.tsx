import { memo } from 'react';
import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { RatingStars } from '@/components/RatingStars';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';

import { TitleSyncMarker } from './TitleSyncMarker';

interface ListItemCaptionProps {
  item: Schemas['ListItem'];
  /** Shows the title's average instead of the list owner's stars. */
  showsAverage: boolean;
}

export const ListItemCaption = memo(function ListItemCaption({
  item,
  showsAverage,
}: ListItemCaptionProps) {
  const { title, score } = item;

  return (
    // The minimum height reserves the line of stars, so that a first rating moves no row.
    <View className="min-h-[34px] gap-0.5">
      <Text aria-hidden variant="metadata" weight="semibold" color="foreground" numberOfLines={1}>
        {title.name}
      </Text>
      {showsAverage && <AverageRating average={title.avgRating} />}
      {!showsAverage && score !== null && <RatingStars score={score} />}
      <TitleSyncMarker titleId={title.id} />
    </View>
  );
});
