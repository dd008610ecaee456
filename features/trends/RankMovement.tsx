import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

const DIRECTION_COLORS = { up: 'success', down: 'foreground-subtle' } as const;

export function RankMovement({ entry: { rank, previousRank } }: { entry: Schemas['TrendEntry'] }) {
  const { t } = useTranslation();

  if (previousRank === rank) return null;
  if (previousRank === null) {
    return (
      <Text variant="metadata" weight="semibold" color="success">
        {t('trends.movement.new')}
      </Text>
    );
  }

  const direction = rank < previousRank ? 'up' : 'down';
  const color = DIRECTION_COLORS[direction];
  return (
    <View
      role="img"
      aria-label={t(`trends.movement.${direction}`, { previousRank })}
      className="flex-row items-center gap-0.5"
    >
      <Icon name={`caret-${direction}`} size={14} color={color} />
      <Text variant="metadata" weight="semibold" color={color} hasTabularDigits>
        {Math.abs(previousRank - rank)}
      </Text>
    </View>
  );
}
