import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { UnavailableView } from '@/components/UnavailableView';
import { isUnavailableError } from '@/lib/api/ApiError';
import { LIMITS } from '@/lib/api/generated/limits';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import type { Schemas } from '@/lib/api/types';
import { playSuccessHaptic, playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { OptionButton, type OptionState } from './OptionButton';
import { OUTCOME_STYLES } from './outcomeStyles';
import { TimerRing } from './TimerRing';
import { useAnswerMutation } from './useAnswerMutation';
import { useQuestionLayout } from './useQuestionLayout';

interface QuestionViewProps {
  attempt: Schemas['QuizAttempt'];
  questionIndex: number;
  question: Pick<Schemas['StartedQuizQuestion'], 'text' | 'options'> & { deadline: number };
}

export function QuestionView({ attempt, questionIndex, question }: QuestionViewProps) {
  const { t } = useTranslation();
  const layout = useQuestionLayout();
  const answerMutation = useAnswerMutation(attempt.id, questionIndex);
  const answer = attempt.answeredQuestions[questionIndex];
  const outcome = answer?.outcome;
  const announcement = answer
    ? t(`quizzes.announcements.${answer.outcome}`, {
        option: answer.options[answer.correctIndex] ?? '',
      })
    : question.text;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  useEffect(() => {
    if (outcome === 'correct') playSuccessHaptic();
  }, [outcome]);

  function getOptionState(optionIndex: number): OptionState {
    if (answer) {
      if (optionIndex === answer.correctIndex) return 'correct';
      return optionIndex === answer.selectedIndex ? 'wrong' : 'disabled';
    }
    if (answerMutation.isIdle) return 'enabled';
    return optionIndex === answerMutation.variables ? 'pending' : 'disabled';
  }

  function selectOption(optionIndex: number) {
    playToggleHaptic();
    answerMutation.mutate(optionIndex);
  }

  if (isUnavailableError(answerMutation.error)) return <UnavailableView />;
  return (
    <>
      <View className={`grow items-center ${layout.headerClassName}`}>
        <TimerRing
          deadline={question.deadline}
          isRunning={!answer && answerMutation.isIdle}
          size={layout.ringSize}
          onTimeout={() => answerMutation.mutate(null)}
        />
        <View className="gap-2">
          <Text
            variant="overline"
            color={outcome && OUTCOME_STYLES[outcome].color}
            className="text-center"
          >
            {outcome
              ? t(`quizzes.outcomes.${outcome}`)
              : t('quizzes.questionNumber', {
                  number: questionIndex + 1,
                  total: LIMITS.quiz.questionCount,
                })}
          </Text>
          <Text role="heading" variant={layout.textVariant} className="text-center">
            {question.text}
          </Text>
        </View>
      </View>
      <View className={layout.optionsClassName}>
        {answerMutation.isError && (
          <Notice
            tone="danger"
            message={getErrorMessage(answerMutation.error)}
            action={{
              label: t('common.retry'),
              onPress: () => answerMutation.mutate(answerMutation.variables),
            }}
          />
        )}
        {question.options.map((option, optionIndex) => (
          <OptionButton
            key={option}
            optionIndex={optionIndex}
            text={option}
            state={getOptionState(optionIndex)}
            className={layout.optionClassName}
            onPress={() => selectOption(optionIndex)}
          />
        ))}
      </View>
    </>
  );
}
