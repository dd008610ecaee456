import { View } from 'react-native';

import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { CommentsSkeleton } from '@/features/comments/CommentsSkeleton';

export function VideoCardSkeleton() {
  return (
    <View className="gap-2.5 py-4">
      <Skeleton className="aspect-video rounded-panel" />
      <Skeleton className="h-3.5 w-3/4 rounded" />
    </View>
  );
}

export function VideoScreenSkeleton() {
  return (
    <View className="gap-2.5">
      <View className="-mx-gutter">
        <Skeleton className="aspect-video" />
      </View>
      <RowListSkeleton image="avatar" rowCount={1} />
      <Skeleton className="h-3.5 rounded" />
      <Skeleton className="mb-section h-3.5 w-2/3 rounded" />
      <View>
        <CommentsSkeleton />
      </View>
    </View>
  );
}
