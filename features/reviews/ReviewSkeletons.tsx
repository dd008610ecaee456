import { View } from 'react-native';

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

export function ReviewListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return Array.from({ length: rowCount }, (_, rowIndex) => (
    <View key={rowIndex} className="gap-2 pb-11 pt-4">
      <View className="flex-row items-center gap-2.5">
        <Skeleton className="h-7 w-7 rounded-full" />
        <Skeleton className="h-3.5 w-2/5 rounded-md" />
      </View>
      <ReviewTextSkeleton />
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
      <Skeleton className="h-20 rounded-panel" />
      <Skeleton className="h-16 w-60 self-center rounded-panel" />
      <Skeleton className="h-56 rounded-input" />
    </View>
  );
}
