import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

function ParagraphSkeleton() {
  return (
    <View className="gap-3 py-1.5">
      <Skeleton className="h-4 rounded" />
      <Skeleton className="h-4 rounded" />
      <Skeleton className="h-4 rounded" />
      <Skeleton className="h-4 w-2/3 rounded" />
    </View>
  );
}

export function ArticleSkeleton({ hasHeader }: { hasHeader: boolean }) {
  return (
    <View className="gap-4">
      {hasHeader && (
        <View className="gap-3 pt-36">
          <Skeleton className="h-3 w-40 rounded" />
          <Skeleton className="h-7 rounded-lg" />
          <Skeleton className="h-7 w-3/4 rounded-lg" />
          <Skeleton className="h-10 w-44 rounded-full" />
        </View>
      )}
      <ParagraphSkeleton />
      <ParagraphSkeleton />
    </View>
  );
}

export function ArticleCardsSkeleton({ cardCount }: { cardCount: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <View key={index} className="gap-3 py-4">
      <Skeleton className="h-7 w-40 rounded-full" />
      <View className="flex-row gap-4">
        <View className="flex-1">
          <ParagraphSkeleton />
        </View>
        <Skeleton className="h-20 w-20 rounded-poster" />
      </View>
    </View>
  ));
}
