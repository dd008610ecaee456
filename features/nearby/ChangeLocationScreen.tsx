import { navigateBack } from '@/components/navigateBack';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CityPicker } from './CityPicker';
import { saveLocation, type NearbyLocation } from './locationStore';
import { useDevicePosition } from './useDevicePosition';

function applyLocation(location: NearbyLocation): void {
  saveLocation(location);
  navigateBack();
}

export function ChangeLocationScreen() {
  const { t } = useTranslation();
  const position = useDevicePosition(applyLocation);

  return (
    <ScreenLayout header={<ScreenHeader title={t('nearby.chooseCity')} />}>
      <CityPicker position={position} onSelect={applyLocation} />
    </ScreenLayout>
  );
}
