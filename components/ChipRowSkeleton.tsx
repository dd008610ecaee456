import { View } from 'react-native';

import { Skeleton } from './Skeleton';

const CHIP_COUNT = 5;

export function ChipRowSkeleton() {
  return (
    <View className="-mr-gutter h-touch flex-row items-center gap-2 overflow-hidden">
      {Array.from({ length: CHIP_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-9 w-20 rounded-full" />
      ))}
    </View>
  );
}
