import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ArtworkBackdrop } from '@/components/ArtworkBackdrop';
import { ArtworkLayout } from '@/components/ArtworkLayout';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { isUnavailableError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { Leaderboard, OwnRank } from './Leaderboard';
import { PlayButton } from './PlayButton';
import { getLeaderboardQueryOptions, getQuizQueryOptions } from './queries';

const BACKDROP_HEIGHT = 220;

function QuizSkeleton() {
  return (
    <View className="gap-3 pt-36">
      <Skeleton className="h-8 w-3/5 rounded-md" />
      <Skeleton className="h-3.5 rounded-md" />
      <Skeleton className="h-3.5 w-1/3 rounded-md" />
      <Skeleton className="h-3.5 w-3/5 rounded-md" />
      <Skeleton className="my-gutter h-5 w-2/5 rounded-md" />
      <RowListSkeleton image="avatar" />
    </View>
  );
}

function QuizContent({ quiz }: { quiz: Schemas['Quiz'] }) {
  const { t } = useTranslation();
  const { data: leaderboard } = useQuery(getLeaderboardQueryOptions(quiz.id));

  return (
    <>
      <View className="gap-1.5 pb-3 pt-36">
        <Text role="heading" variant="heading">
          {quiz.title}
        </Text>
        <Text color="foreground-muted">{quiz.description}</Text>
        <Text variant="label" color="accent">
          {t('quizzes.rules', LIMITS.quiz)}
        </Text>
      </View>
      <SectionTitle
        title={t('quizzes.leaderboard')}
        subtitle={t('quizzes.playerCount', { count: leaderboard?.playerCount ?? 0 })}
      />
      <Leaderboard quizId={quiz.id} />
    </>
  );
}

export function QuizScreen({ quizId }: { quizId: string }) {
  const { t } = useTranslation();
  const quizQuery = useQuery(getQuizQueryOptions(quizId));
  const quiz = isUnavailableError(quizQuery.error) ? undefined : quizQuery.data;

  return (
    <View className="flex-1 bg-background">
      <ArtworkLayout
        title={quiz?.title}
        backdrop={
          quiz && (
            <ArtworkBackdrop
              path={quiz.coverUrl}
              placeholderColor={quiz.dominantColor}
              height={BACKDROP_HEIGHT}
            />
          )
        }
      >
        <QueryView query={quizQuery} skeleton={<QuizSkeleton />}>
          {(loadedQuiz) => <QuizContent quiz={loadedQuiz} />}
        </QueryView>
      </ArtworkLayout>
      {quiz && (
        <ScreenFooter hasDivider>
          <OwnRank quizId={quizId} />
          <PlayButton
            quizId={quizId}
            label={t(quiz.viewerBestScore === null ? 'quizzes.play' : 'quizzes.playAgain')}
            openPath={router.push}
          />
        </ScreenFooter>
      )}
    </View>
  );
}
