import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CityPicker } from './CityPicker';
import { saveLocation, useLocationStore, type NearbyLocation } from './locationStore';
import { useDevicePosition } from './useDevicePosition';

function LocationSetupScreen() {
  const { t } = useTranslation();
  const position = useDevicePosition(saveLocation);
  const [isEnteringCity, setIsEnteringCity] = useState(false);

  if (isEnteringCity || position.status === 'denied' || position.status === 'unavailable') {
    return (
      <ScreenLayout header={<ScreenHeader />}>
        <PageHeading title={t('nearby.heading')} />
        <CityPicker position={position} onSelect={saveLocation} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      isScrollable
      header={<ScreenHeader />}
      footer={
        <View className="gap-2">
          <Button
            icon="navigate"
            label={t('nearby.useLocation')}
            isLoading={position.status === 'locating'}
            onPress={position.requestPosition}
          />
          <Button
            variant="secondary"
            label={t('nearby.chooseCity')}
            onPress={() => setIsEnteringCity(true)}
          />
        </View>
      }
    >
      <PageHeading title={t('nearby.heading')} />
      <EmptyView
        icon="location-outline"
        title={t('nearby.introTitle')}
        message={t('nearby.introMessage')}
      />
    </ScreenLayout>
  );
}

/** Renders `children` with the remembered location, after asking for one if there is none. */
export function LocationGuard({ children }: { children: (location: NearbyLocation) => ReactNode }) {
  const { location, isRestored } = useLocationStore();

  if (location) {
    return children(location);
  }
  return isRestored ? <LocationSetupScreen /> : null;
}
