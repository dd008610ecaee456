import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

/** `fieldHeights` are in points. */
export function FormSkeleton({ fieldHeights }: { fieldHeights: number[] }) {
  return fieldHeights.map((height, index) => (
    <View key={index} className="gap-2.5 pb-8 pt-3.5">
      <Skeleton className="h-3.5 w-1/4 rounded-md" />
      <Skeleton className="rounded-input" style={{ height }} />
    </View>
  ));
}
