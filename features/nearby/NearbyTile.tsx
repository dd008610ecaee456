import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { openNearbyScreen } from './nearbyNavigation';

/** The entry to Nearby on Explore. Fills its share of a row. */
export function NearbyTile() {
  const { t } = useTranslation();

  return (
    <Card tint="coral" className="flex-1" onPress={() => openNearbyScreen('theaters')}>
      <Icon name="location" color="coral" />
      <Text variant="rowTitle" className="pt-2">
        {t('nearby.heading')}
      </Text>
      <Text variant="metadata">{t('nearby.tileHint')}</Text>
    </Card>
  );
}
