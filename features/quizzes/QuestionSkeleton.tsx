import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

import { OPTION_LETTERS } from './OptionButton';
import { useQuestionLayout } from './useQuestionLayout';

export function QuestionSkeleton() {
  const layout = useQuestionLayout();

  return (
    <>
      <View className={`grow items-center ${layout.headerClassName}`}>
        <Skeleton
          className="rounded-full"
          style={{ width: layout.ringSize, height: layout.ringSize }}
        />
        <Skeleton className="h-20 w-4/5 rounded-panel" />
      </View>
      <View className={layout.optionsClassName}>
        {OPTION_LETTERS.map((letter) => (
          <Skeleton key={letter} className={`rounded-panel ${layout.optionClassName}`} />
        ))}
      </View>
    </>
  );
}
