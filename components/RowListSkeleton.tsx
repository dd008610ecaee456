import { View } from 'react-native';

import { Skeleton } from './Skeleton';

const IMAGE_CLASS_NAMES = {
  poster: 'h-[72px] w-12 rounded-poster-small',
  avatar: 'h-touch w-touch rounded-full',
};

type RowListSkeletonProps = {
  /** `poster` matches `TitleRow`; `avatar` matches `UserRow`; null draws only the text lines. */
  image?: keyof typeof IMAGE_CLASS_NAMES | null;
  rowCount?: number;
};

export function RowListSkeleton({ image = 'poster', rowCount = 7 }: RowListSkeletonProps) {
  return (
    <View>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="min-h-14 flex-row items-center gap-gap py-2">
          {image && <Skeleton className={IMAGE_CLASS_NAMES[image]} />}
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5 rounded-md" />
            <Skeleton className="h-3 w-2/5 rounded-md" />
          </View>
        </View>
      ))}
    </View>
  );
}
