import { View } from 'react-native';

import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { COVER_ASPECT_RATIO } from '@/features/images/imageGeometry';

export function EditorSkeleton() {
  return (
    <View className="gap-gap pt-gap">
      <Skeleton className="mb-gap h-8 w-4/5 rounded-lg" />
      <Skeleton className="h-4 rounded" />
      <Skeleton className="h-4 rounded" />
      <Skeleton className="h-4 w-3/5 rounded" />
    </View>
  );
}

export function PublishFormSkeleton() {
  return (
    <View className="gap-5 pt-2">
      <View className="gap-2.5">
        <Skeleton className="h-4 w-14 rounded" />
        <Skeleton className="rounded-panel" style={{ aspectRatio: COVER_ASPECT_RATIO }} />
      </View>
      <View className="gap-2.5">
        <Skeleton className="h-4 w-10 rounded" />
        <View className="flex-row gap-2">
          <Skeleton className="h-9 w-20 rounded-full" />
          <Skeleton className="h-9 w-20 rounded-full" />
        </View>
      </View>
      <View>
        <Skeleton className="h-4 w-28 rounded" />
        <RowListSkeleton rowCount={1} />
      </View>
    </View>
  );
}
