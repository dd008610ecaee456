import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { ReviewListSkeleton } from '@/features/reviews/ReviewSkeletons';

import { AVATAR_SIZE } from './ProfileHeader';

const COLUMN_COUNT = 3;

export function ProfileSkeleton() {
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-4">
        <Skeleton className="rounded-full" style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }} />
        <View className="flex-1 gap-2">
          <Skeleton className="h-6 w-3/5 rounded-md" />
          <Skeleton className="h-3 w-2/5 rounded-md" />
        </View>
      </View>
      <Skeleton className="h-4 w-4/5 rounded-md" />
      <View className="flex-row gap-10">
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <Skeleton key={index} className="h-10 w-14 rounded-md" />
        ))}
      </View>
      <Skeleton className="h-9 rounded-full" />
      <Skeleton className="h-6 w-3/5 rounded-md" />
      <ReviewListSkeleton variant="profile" />
    </View>
  );
}
