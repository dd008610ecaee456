import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** The entry to the quizzes on Explore. Fills its share of a row. */
export function QuizzesTile() {
  const { t } = useTranslation();

  return (
    <Card tint="violet" className="flex-1" onPress={() => router.push('/quizzes')}>
      <Icon name="trophy" color="violet" />
      <Text variant="rowTitle" className="pt-2">
        {t('quizzes.heading')}
      </Text>
      <Text variant="metadata">{t('quizzes.tileHint', LIMITS.quiz)}</Text>
    </Card>
  );
}
