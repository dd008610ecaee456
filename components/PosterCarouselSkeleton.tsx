import { View } from 'react-native';

import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import { CAROUSEL_POSTER_WIDTH } from './PosterCarousel';
import { Skeleton } from './Skeleton';

const POSTER_COUNT = 4;
const POSTER_STYLE = { width: CAROUSEL_POSTER_WIDTH, aspectRatio: POSTER_ASPECT_RATIO };

/** Has the size of a `SectionTitle` followed by a `PosterCarousel`. */
export function PosterCarouselSkeleton() {
  return (
    <View>
      <Skeleton className="mb-3 mt-3.5 h-5 w-44 rounded-md" />
      <View className="-mr-gutter flex-row gap-gap overflow-hidden">
        {Array.from({ length: POSTER_COUNT }, (_, index) => (
          <Skeleton key={index} className="rounded-poster" style={POSTER_STYLE} />
        ))}
      </View>
    </View>
  );
}
