import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { OUTCOME_STYLES } from './outcomeStyles';

export function AnswerReview({ question }: { question: Schemas['AnsweredQuizQuestion'] }) {
  const { t } = useTranslation();
  const { text, options, outcome, selectedIndex, correctIndex } = question;
  const { icon, color } = OUTCOME_STYLES[outcome];

  return (
    <View accessible className="flex-row gap-gap border-b border-divider py-3.5">
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-1">
        <Text variant="rowTitle">{text}</Text>
        <Text variant="label" weight="regular" color={color}>
          {selectedIndex === null
            ? t('quizzes.outcomes.timeout')
            : t('quizzes.ownAnswer', { option: options[selectedIndex] ?? '' })}
        </Text>
        {outcome !== 'correct' && (
          <Text variant="label" weight="regular" color="foreground-muted">
            {t('quizzes.gradedOption.correct', { option: options[correctIndex] ?? '' })}
          </Text>
        )}
      </View>
    </View>
  );
}
