import { useQuery } from '@tanstack/react-query';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { PageHeading } from '@/components/PageHeading';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { useIsLargeText } from '@/components/useIsLargeText';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { quizzesQueryOptions } from './queries';
import { QuizCard } from './QuizCard';

const SKELETON_CARD_COUNT = 6;

function CardGrid({ children }: PropsWithChildren) {
  const widthClassName = useIsLargeText() ? 'w-full' : 'w-1/2';

  return (
    <View className="-mx-1.5 flex-row flex-wrap">
      {Children.map(children, (card) => (
        <View className={`p-1.5 ${widthClassName}`}>{card}</View>
      ))}
    </View>
  );
}

function QuizGridSkeleton() {
  return (
    <CardGrid>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-[197px] rounded-card" />
      ))}
    </CardGrid>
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
    <CardGrid>
      {quizzes.map((quiz) => (
        <QuizCard key={quiz.id} quiz={quiz} />
      ))}
    </CardGrid>
  );
}

export function QuizzesScreen() {
  const { t } = useTranslation();
  const quizzesQuery = useQuery(quizzesQueryOptions);

  return (
    <ScreenLayout
      isScrollable
      header={<ScreenHeader />}
      onRefresh={() => quizzesQuery.refetch({ throwOnError: true })}
    >
      <PageHeading title={t('quizzes.heading')} subtitle={t('quizzes.rules', LIMITS.quiz)} />
      <QueryView query={quizzesQuery} skeleton={<QuizGridSkeleton />}>
        {(quizzes) => <QuizGrid quizzes={quizzes} />}
      </QueryView>
    </ScreenLayout>
  );
}
