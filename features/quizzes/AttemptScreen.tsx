import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { VisitorView } from '@/components/VisitorView';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { PlayView } from './PlayView';
import { getAttemptQueryOptions } from './queries';
import { QuestionSkeleton } from './QuestionSkeleton';
import { ScoreView } from './ScoreView';

function AttemptContent({ attempt }: { attempt: Schemas['QuizAttempt'] }) {
  // Stays on an answered question while its feedback shows.
  const [questionIndex, setQuestionIndex] = useState(attempt.answeredQuestions.length);

  if (questionIndex === LIMITS.quiz.questionCount) return <ScoreView attempt={attempt} />;
  return (
    <PlayView
      attempt={attempt}
      questionIndex={questionIndex}
      onFeedbackEnd={() => setQuestionIndex(attempt.answeredQuestions.length)}
    />
  );
}

export function AttemptScreen({ attemptId }: { attemptId: string }) {
  const { t } = useTranslation();
  const isSignedIn = useCurrentUser() !== null;
  const attemptQuery = useQuery({ ...getAttemptQueryOptions(attemptId), enabled: isSignedIn });

  if (isSignedIn && attemptQuery.data) {
    return <AttemptContent key={attemptId} attempt={attemptQuery.data} />;
  }
  return (
    <ScreenLayout isScrollable header={<ScreenHeader backIcon="close" />}>
      {isSignedIn ? (
        <QueryView query={attemptQuery} skeleton={<QuestionSkeleton />}>
          {() => null}
        </QueryView>
      ) : (
        <VisitorView
          icon="trophy-outline"
          title={t('quizzes.visitorTitle')}
          message={t('quizzes.visitorMessage')}
        />
      )}
    </ScreenLayout>
  );
}
