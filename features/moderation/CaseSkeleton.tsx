import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

export function CaseSkeleton({ caseCount }: { caseCount: number }) {
  return Array.from({ length: caseCount }, (_, index) => (
    <View key={index} className="gap-gap py-4">
      <Skeleton className="h-3.5 w-1/4 rounded-md" />
      <Skeleton className="h-6 w-2/5 rounded-full" />
      <Skeleton className="h-32 rounded-card" />
      <Skeleton className="h-9 rounded-full" />
    </View>
  ));
}
