import { View } from 'react-native';

import { RowListSkeleton } from '@/components/RowListSkeleton';
import { Skeleton } from '@/components/Skeleton';

export function PostsSkeleton({ postCount = 3 }: { postCount?: number }) {
  return Array.from({ length: postCount }, (_, index) => (
    <View key={index} className="gap-2.5 pb-10 pt-1.5">
      <RowListSkeleton image="avatar" rowCount={1} />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 w-3/5 rounded-md" />
    </View>
  ));
}
