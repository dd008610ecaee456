import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import { HERO_POSTER_WIDTH } from './TitleHero';

export function TitleSectionsSkeleton() {
  return (
    <View className="gap-2">
      <Skeleton className="mb-2 mt-1 h-touch rounded-panel" />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 w-3/5 rounded-md" />
      <Skeleton className="mt-section h-16 rounded-panel" />
    </View>
  );
}

export function TitlePageSkeleton() {
  return (
    <View className="-mt-9 gap-2">
      <View className="items-center gap-gap">
        <Skeleton
          className="mb-2 rounded-poster"
          style={{ width: HERO_POSTER_WIDTH, aspectRatio: POSTER_ASPECT_RATIO }}
        />
        <Skeleton className="h-7 w-48 rounded-lg" />
        <Skeleton className="h-3 w-64 rounded-md" />
        <Skeleton className="mb-8 h-10 w-56 rounded-full" />
      </View>
      <View className="flex-row gap-2.5">
        <Skeleton className="h-button flex-1 rounded-full" />
        <Skeleton className="h-button flex-1 rounded-full" />
      </View>
      <TitleSectionsSkeleton />
    </View>
  );
}
