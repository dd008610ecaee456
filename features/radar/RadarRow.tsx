import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useRadar } from './useRadar';
import { useRadarLabels } from './useRadarLabels';

/** The entry to the radar on the Lists hub. */
export function RadarRow() {
  const { t } = useTranslation();
  const { summarizeRadar } = useRadarLabels();
  const { data: radar } = useRadar();

  return (
    <Card className="flex-row items-center gap-3.5" onPress={() => router.push('/lists/radar')}>
      <Icon name="aperture-outline" size={26} color="accent" />
      <View className="flex-1">
        <Text variant="rowTitle">{t('radar.rowTitle')}</Text>
        <Text variant="metadata">{radar ? summarizeRadar(radar) : t('radar.rowHint')}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="foreground-subtle" />
    </Card>
  );
}
