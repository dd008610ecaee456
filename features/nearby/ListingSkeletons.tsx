import { View } from 'react-native';

import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Skeleton } from '@/components/Skeleton';

import { SCREENING_POSTER_STYLE } from './TheaterSection';

const ROW_COUNT = 4;

export function TheaterSkeleton() {
  return (
    <View className="gap-3.5">
      <Skeleton className="my-0.5 h-5 w-44 rounded-md" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-gap">
          <Skeleton className="rounded-poster-small" style={SCREENING_POSTER_STYLE} />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5 rounded-md" />
            <Skeleton className="h-3 w-1/4 rounded-md" />
            <Skeleton className="h-7 w-4/5 rounded-lg" />
          </View>
        </View>
      ))}
    </View>
  );
}

export function ChannelSkeleton() {
  return (
    <View>
      <Skeleton className="mb-2 mt-0.5 h-5 w-44 rounded-md" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-gap">
          <Skeleton className="h-3.5 w-14 rounded-md" />
          <View className="flex-1">
            <RowListSkeleton rowCount={1} />
          </View>
        </View>
      ))}
    </View>
  );
}
