import { View } from 'react-native';

import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import { Skeleton } from './Skeleton';

const POSTER_STYLE = { aspectRatio: POSTER_ASPECT_RATIO };

export function PosterGridSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View className="gap-gap">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-gap">
          <Skeleton className="flex-1 rounded-poster" style={POSTER_STYLE} />
          <Skeleton className="flex-1 rounded-poster" style={POSTER_STYLE} />
          <Skeleton className="flex-1 rounded-poster" style={POSTER_STYLE} />
        </View>
      ))}
    </View>
  );
}
