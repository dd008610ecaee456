import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { joinMetadata } from '@/components/joinMetadata';
import { TabSelector } from '@/components/TabSelector';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { AnswerReview } from './AnswerReview';
import { AttemptLayout } from './AttemptLayout';
import { Leaderboard, OwnRank } from './Leaderboard';
import { PlayButton } from './PlayButton';
import { ProgressRing } from './ProgressRing';
import { getQuizQueryOptions } from './queries';
import { useDurationLabel } from './useDurationLabel';

const { questionCount } = LIMITS.quiz;
const RING_SIZE = 108;
const RING_TIMING = { duration: 900 };
const MIN_GREAT_CORRECT_COUNT = 8;
const MIN_GOOD_CORRECT_COUNT = 5;
const TABS = ['leaderboard', 'answers'] as const;

function getScoreTier(correctCount: number) {
  if (correctCount === questionCount) return 'perfect';
  if (correctCount >= MIN_GREAT_CORRECT_COUNT) return 'great';
  return correctCount >= MIN_GOOD_CORRECT_COUNT ? 'good' : 'low';
}

function ScoreSummary({ attempt }: { attempt: Schemas['QuizAttempt'] }) {
  const { t } = useTranslation();
  const { data: quiz } = useQuery(getQuizQueryOptions(attempt.quizId));
  const durationLabel = useDurationLabel(attempt.durationMs ?? 0);
  const correctCount = attempt.answeredQuestions.filter(
    ({ outcome }) => outcome === 'correct',
  ).length;
  const progress = useSharedValue(0);
  const textClassName = useIsLargeText() ? 'w-full' : 'flex-1';

  useEffect(() => {
    progress.set(withTiming(correctCount / questionCount, RING_TIMING));
  }, [correctCount, progress]);

  return (
    <View className="flex-row flex-wrap items-center gap-5 py-4">
      <ProgressRing
        progress={progress}
        size={RING_SIZE}
        color="accent"
        label={t('quizzes.ownScore', { score: attempt.score ?? 0 })}
      >
        <Text allowFontScaling={false} variant="display">
          {attempt.score}
        </Text>
      </ProgressRing>
      <View className={`gap-1 ${textClassName}`}>
        <Text variant="overline">{quiz?.title}</Text>
        <Text role="heading" variant="subheading">
          {t(`quizzes.scoreTiers.${getScoreTier(correctCount)}`)}
        </Text>
        <Text variant="metadata" color="foreground-muted">
          {joinMetadata([
            t('quizzes.correctCount', { correctCount, questionCount }),
            durationLabel,
          ])}
        </Text>
      </View>
    </View>
  );
}

export function ScoreView({ attempt }: { attempt: Schemas['QuizAttempt'] }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('leaderboard');
  const { quizId } = attempt;

  const footer = (
    <>
      {tab === 'leaderboard' && <OwnRank quizId={quizId} />}
      <PlayButton quizId={quizId} label={t('quizzes.playAgain')} openPath={router.replace} />
    </>
  );

  return (
    <AttemptLayout attempt={attempt} footer={footer}>
      <ScoreSummary attempt={attempt} />
      <TabSelector
        tabs={TABS.map((value) => ({ value, label: t(`quizzes.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'leaderboard' ? (
        <Leaderboard quizId={quizId} />
      ) : (
        attempt.answeredQuestions.map((question) => (
          <AnswerReview key={question.text} question={question} />
        ))
      )}
    </AttemptLayout>
  );
}
