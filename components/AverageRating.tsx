import { View } from 'react-native';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { Icon } from './Icon';
import { Text } from './Text';

/** One star and the average. Renders nothing for a title without ratings. */
export function AverageRating({ average }: { average: number | null }) {
  const { t } = useTranslation();
  const format = useFormatter();

  if (!average) {
    return null;
  }
  const score = format.formatScore(average);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.averageRating', { score })}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={13} color="accent" />
      <Text variant="metadata" color="foreground-muted" hasTabularDigits>
        {score}
      </Text>
    </View>
  );
}
