import { memo } from 'react';
import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { RatingStars } from '@/components/RatingStars';
import { Text } from '@/components/Text';
import { TitleRow } from '@/components/TitleRow';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { TitleSyncMarker } from './TitleSyncMarker';

export const ListItemRow = memo(function ListItemRow({ item }: { item: Schemas['ListItem'] }) {
  const format = useFormatter();
  const { title, score, watchedOn } = item;

  return (
    <TitleRow title={title} trailing={<AverageRating average={title.avgRating} />}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {score !== null && <RatingStars score={score} />}
        {watchedOn !== null && (
          <Text variant="metadata">{format.formatCalendarDate(watchedOn)}</Text>
        )}
        <TitleSyncMarker titleId={title.id} />
      </View>
    </TitleRow>
  );
});
