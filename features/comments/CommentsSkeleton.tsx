import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

const ROW_COUNT = 5;

export function CommentsSkeleton() {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <View key={index} className="flex-row gap-2.5 py-4">
      <Skeleton className="h-7 w-7 rounded-full" />
      <View className="flex-1 gap-2.5 pt-1.5">
        <Skeleton className="h-3.5 w-1/3 rounded" />
        <Skeleton className="h-3.5 rounded" />
        <Skeleton className="h-3.5 w-2/3 rounded" />
      </View>
    </View>
  ));
}
