import { View } from 'react-native';

import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Skeleton } from '@/components/Skeleton';

const CASE_COUNT = 3;

function StatusSkeleton() {
  return (
    <>
      <Skeleton className="h-3.5 w-1/4 rounded-md" />
      <Skeleton className="h-6 w-2/5 rounded-full" />
    </>
  );
}

export function CaseQueueSkeleton() {
  return Array.from({ length: CASE_COUNT }, (_, index) => (
    <View key={index} className="gap-gap py-4">
      <StatusSkeleton />
      <Skeleton className="h-32 rounded-card" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-9 flex-1 rounded-full" />
        <Skeleton className="h-9 flex-1 rounded-full" />
      </View>
    </View>
  ));
}

export function CaseDetailsSkeleton() {
  return (
    <View className="gap-gap pt-2">
      <StatusSkeleton />
      <RowListSkeleton image="avatar" rowCount={1} />
      <Skeleton className="h-4 rounded-md" />
      <Skeleton className="h-4 rounded-md" />
      <Skeleton className="h-4 w-3/5 rounded-md" />
    </View>
  );
}
