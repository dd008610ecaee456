import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { PageHeading } from '@/components/PageHeading';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { quizzesQueryOptions } from './queries';
import { QuizCard } from './QuizCard';

const SKELETON_CARD_COUNT = 6;
const GRID_CLASS_NAME = '-mx-1.5 flex-row flex-wrap';
const CELL_CLASS_NAME = 'w-1/2 p-1.5';

function QuizGridSkeleton() {
  return (
    <View className={GRID_CLASS_NAME}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} className={CELL_CLASS_NAME}>
          <Skeleton className="h-[197px] rounded-card" />
        </View>
      ))}
    </View>
  );
}

function QuizGrid({ quizzes }: { quizzes: Schemas['Quiz'][] }) {
  const { t } = useTranslation();

  if (quizzes.length === 0) {
    return (
      <EmptyView
        icon="trophy-outline"
        title={t('quizzes.emptyTitle')}
        message={t('quizzes.emptyMessage')}
      />
    );
  }
  return (
    <View className={GRID_CLASS_NAME}>
      {quizzes.map((quiz) => (
        <View key={quiz.id} className={CELL_CLASS_NAME}>
          <QuizCard quiz={quiz} />
        </View>
      ))}
    </View>
  );
}

export function QuizzesScreen() {
  const { t } = useTranslation();
  const quizzesQuery = useQuery(quizzesQueryOptions);

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />} onRefresh={quizzesQuery.refetch}>
      <PageHeading title={t('quizzes.heading')} subtitle={t('quizzes.rules', LIMITS.quiz)} />
      <QueryView query={quizzesQuery} skeleton={<QuizGridSkeleton />}>
        {(quizzes) => <QuizGrid quizzes={quizzes} />}
      </QueryView>
    </ScreenLayout>
  );
}
