import { View } from 'react-native';

import { PosterCarousel } from '@/components/PosterCarousel';
import type { Schemas } from '@/lib/api/types';

import { LinkedTitleCard } from './LinkedTitleCard';

const MAX_CARD_COUNT = 3;

/** A card for each title, or a carousel once there are enough posters to fill one. */
export function LinkedTitles({ titles }: { titles: Schemas['TitleSummary'][] }) {
  if (titles.length === 0) return null;
  if (titles.length > MAX_CARD_COUNT) return <PosterCarousel titles={titles} />;
  return (
    <View className="gap-2">
      {titles.map((title) => (
        <LinkedTitleCard key={title.id} title={title} />
      ))}
    </View>
  );
}
