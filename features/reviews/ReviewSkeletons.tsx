import { View } from 'react-native';

import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Skeleton } from '@/components/Skeleton';

export function ReviewTextSkeleton() {
  return (
    <View className="gap-2 py-1">
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 w-3/5 rounded-md" />
    </View>
  );
}

interface ReviewListSkeletonProps {
  rowCount?: number;
  /** The variant of `ReviewCard` that replaces each row. */
  variant?: 'feed' | 'profile' | 'title';
}

export function ReviewListSkeleton({ rowCount = 5, variant = 'title' }: ReviewListSkeletonProps) {
  const poster = <Skeleton className="h-24 w-16 rounded-poster-small" />;

  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-3.5 pb-11 pt-4">
      {variant === 'profile' && poster}
      <View className="flex-1 gap-2">
        <View className="flex-row items-center gap-2.5">
          {variant !== 'profile' && <Skeleton className="h-7 w-7 rounded-full" />}
          <Skeleton className="h-3.5 w-2/5 rounded-md" />
        </View>
        <ReviewTextSkeleton />
      </View>
      {variant === 'feed' && poster}
    </View>
  ));
}

export function ReviewScreenSkeleton() {
  return (
    <>
      <Skeleton className="h-56 rounded-card" />
      <ReviewListSkeleton rowCount={1} />
    </>
  );
}

export function ReviewEditorSkeleton() {
  return (
    <View className="gap-gutter py-gap">
      <RowListSkeleton rowCount={1} />
      <Skeleton className="mb-4 h-10 w-56 self-center rounded-full" />
      <View className="gap-2.5">
        <Skeleton className="h-4 w-20 rounded" />
        <Skeleton className="h-52 rounded-input" />
      </View>
    </View>
  );
}
