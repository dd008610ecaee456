import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

function BylineSkeleton() {
  return (
    <View className="flex-row items-center gap-2.5">
      <Skeleton className="h-7 w-7 rounded-full" />
      <Skeleton className="h-3.5 w-32 rounded" />
    </View>
  );
}

export function VideoCardSkeleton() {
  return (
    <View className="gap-2.5 py-4">
      <BylineSkeleton />
      <Skeleton className="aspect-video rounded-panel" />
      <Skeleton className="h-3.5 w-3/4 rounded" />
    </View>
  );
}

export function VideoScreenSkeleton() {
  return (
    <View className="gap-4">
      <Skeleton className="-mx-gutter aspect-video" />
      <BylineSkeleton />
      <Skeleton className="h-3.5 rounded" />
      <Skeleton className="h-3.5 w-2/3 rounded" />
    </View>
  );
}
