import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import type { LabeledAction } from '@/components/LabeledAction';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { openNearbyScreen } from '@/features/nearby/nearbyNavigation';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

type ExploreTileProps = LabeledAction & { icon: IconName; tint: 'coral' | 'violet'; hint: string };

function ExploreTile({ icon, tint, label, hint, onPress }: ExploreTileProps) {
  const isLargeText = useIsLargeText();

  return (
    <Card tint={tint} className={isLargeText ? 'w-full' : 'flex-1'} onPress={onPress}>
      <Icon name={icon} color={tint} />
      <Text variant="rowTitle" className="pt-2">
        {label}
      </Text>
      <Text variant="metadata">{hint}</Text>
    </Card>
  );
}

export function ExploreTiles() {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-gap pb-gap pt-1">
      <ExploreTile
        icon="location"
        tint="coral"
        label={t('nearby.heading')}
        hint={t('nearby.tileHint')}
        onPress={() => openNearbyScreen('theaters')}
      />
      <ExploreTile
        icon="trophy"
        tint="violet"
        label={t('quizzes.heading')}
        hint={t('quizzes.tileHint', LIMITS.quiz)}
        onPress={() => router.push('/quizzes')}
      />
    </View>
  );
}
