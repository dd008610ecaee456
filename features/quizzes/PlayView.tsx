import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorView } from '@/components/ErrorView';
import { QueryView } from '@/components/QueryView';
import { isConnectionError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { AttemptLayout } from './AttemptLayout';
import { getQuestionQueryOptions } from './queries';
import { QuestionSkeleton } from './QuestionSkeleton';
import { QuestionView } from './QuestionView';

export const FEEDBACK_DURATION_MS = 1600;

interface PlayViewProps {
  attempt: Schemas['QuizAttempt'];
  questionIndex: number;
  onFeedbackEnd: () => void;
}

export function PlayView({ attempt, questionIndex, onFeedbackEnd }: PlayViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const questionQuery = useQuery(getQuestionQueryOptions(attempt.id, questionIndex));
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const endFeedback = useEffectEvent(onFeedbackEnd);

  usePreventRemove(attempt.finishedAt === null, ({ data }) => setExitAction(data.action));

  // Advancing starts the next clock, so it waits while a sheet or another screen covers this one.
  const canAdvance = questionIndex < attempt.answeredQuestions.length && isFocused && !exitAction;
  useEffect(() => {
    if (!canAdvance) return undefined;
    const timeoutId = setTimeout(() => endFeedback(), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [canAdvance, questionIndex]);

  // `QueryView` would promise to load on reconnect, but the question waits for Retry.
  const isUnreachable = !questionQuery.data && isConnectionError(questionQuery.error);

  return (
    <AttemptLayout attempt={attempt} questionIndex={questionIndex}>
      {isUnreachable ? (
        <ErrorView error={questionQuery.error} onRetry={() => questionQuery.refetch()} />
      ) : (
        <QueryView query={questionQuery} skeleton={<QuestionSkeleton />}>
          {(question) => (
            <QuestionView
              key={questionIndex}
              attempt={attempt}
              questionIndex={questionIndex}
              question={question}
            />
          )}
        </QueryView>
      )}
      {exitAction && (
        <ConfirmSheet
          isDestructive
          title={t('quizzes.exit.title')}
          message={t('quizzes.exit.message')}
          confirmLabel={t('quizzes.exit.confirm')}
          cancelLabel={t('quizzes.exit.cancel')}
          onConfirm={() => navigation.dispatch(exitAction)}
          onClose={() => setExitAction(null)}
        />
      )}
    </AttemptLayout>
  );
}
