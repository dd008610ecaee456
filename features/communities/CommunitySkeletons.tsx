import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { PostsSkeleton } from '@/features/posts/PostsSkeleton';

const CARD_COUNT = 2;

/** The name, the description and `MembershipBar`. */
function SummarySkeleton() {
  return (
    <View className="gap-2.5 py-3.5">
      <Skeleton className="h-6 w-3/5 rounded-lg" />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 w-4/5 rounded-md" />
      <View className="flex-row items-center justify-between pt-1">
        <Skeleton className="h-6 w-2/5 rounded-full" />
        <Skeleton className="h-9 w-24 rounded-full" />
      </View>
    </View>
  );
}

export function CommunityCardsSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <View key={index} className="mt-4 overflow-hidden rounded-card border border-divider">
      <Skeleton className="aspect-video" />
      <View className="px-3.5">
        <SummarySkeleton />
      </View>
    </View>
  ));
}

export function CommunityScreenSkeleton() {
  return (
    <>
      <Skeleton className="aspect-video rounded-card" />
      <SummarySkeleton />
      <PostsSkeleton />
    </>
  );
}
