import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { OUTCOME_STYLES } from './outcomeStyles';

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];
const STATE_CLASS_NAMES = {
  enabled: 'border-outline bg-surface',
  disabled: 'border-outline bg-surface',
  pending: 'border-accent bg-accent/10',
  correct: 'border-success bg-success/10',
  wrong: 'border-danger bg-danger/10',
};

export type OptionState = keyof typeof STATE_CLASS_NAMES;

interface OptionButtonProps {
  optionIndex: number;
  text: string;
  state: OptionState;
  className: string;
  onPress: () => void;
}

export function OptionButton({ optionIndex, text, state, className, onPress }: OptionButtonProps) {
  const { t } = useTranslation();
  const isGraded = state === 'correct' || state === 'wrong';

  return (
    <Touchable
      testID="quiz-option"
      aria-label={isGraded ? t(`quizzes.gradedOption.${state}`, { option: text }) : text}
      disabled={state !== 'enabled'}
      className={`flex-row items-center gap-3.5 rounded-panel border px-4 py-1.5 ${STATE_CLASS_NAMES[state]} ${className}`}
      onPress={onPress}
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-control">
        <Text allowFontScaling={false} variant="label" color="foreground-muted">
          {OPTION_LETTERS[optionIndex]}
        </Text>
      </View>
      <Text variant="rowTitle" className="flex-1">
        {text}
      </Text>
      <View className="w-6 items-end">
        {isGraded && <Icon name={OUTCOME_STYLES[state].icon} color={OUTCOME_STYLES[state].color} />}
      </View>
    </Touchable>
  );
}
