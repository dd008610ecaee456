import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

export function FormSkeleton({ fieldCount }: { fieldCount: number }) {
  return Array.from({ length: fieldCount }, (_, index) => (
    <View key={index} className="gap-2.5 pt-4">
      <Skeleton className="h-3.5 w-1/4 rounded-md" />
      <Skeleton className="h-28 rounded-input" />
    </View>
  ));
}
