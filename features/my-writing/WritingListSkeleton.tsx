import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

const ROW_COUNT = 4;

/** Matches the layout of `OwnArticleRow`. */
export function WritingListSkeleton() {
  return Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-gap border-b border-divider py-3.5 pr-touch">
      <Skeleton className="h-12 w-12 rounded-poster-small" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-5 w-4/5 rounded-md" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 rounded" />
        <Skeleton className="h-3 w-2/5 rounded" />
      </View>
    </View>
  ));
}
