import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** The width of the 16:9 cover before the card crops its sides. */
const COVER_WIDTH = 230;

export function QuizCard({ quiz }: { quiz: Schemas['Quiz'] }) {
  const { t } = useTranslation();
  const score = quiz.viewerBestScore;

  return (
    <Touchable
      className="grow overflow-hidden rounded-card border border-divider bg-surface"
      onPress={() => router.push(`/quizzes/${quiz.id}`)}
    >
      <RemoteImage
        path={quiz.coverUrl}
        displayWidth={COVER_WIDTH}
        placeholderColor={quiz.dominantColor}
        className="h-32"
      />
      <View className="grow justify-between gap-1 p-3">
        <Text variant="rowTitle">{quiz.title}</Text>
        <View className="flex-row items-center gap-1.5">
          {score !== null && <Icon name="trophy" size={13} color="accent" />}
          <Text variant="metadata" className="shrink">
            {score === null ? t('quizzes.notPlayed') : t('quizzes.bestScore', { score })}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
