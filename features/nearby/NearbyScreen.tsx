import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { TabSelector } from '@/components/TabSelector';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useShouldShowSkeleton } from '@/components/useShouldShowSkeleton';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ChannelList } from './ChannelList';
import type { NearbyLocation } from './locationStore';
import { NEARBY_TABS, type NearbyTab } from './nearbyNavigation';
import { getCoverageQueryOptions } from './queries';
import { TheaterList } from './TheaterList';
import { useDaySchedule } from './useDaySchedule';
import { useSavedPositionRefresh } from './useDevicePosition';

function CityButton({ location }: { location: NearbyLocation }) {
  const { t } = useTranslation();
  const { getCountryLabel } = useCatalogLabels();
  const coverageQuery = useQuery(getCoverageQueryOptions(location));
  const isLoading = useShouldShowSkeleton(coverageQuery);
  const city = coverageQuery.data?.city;
  const label = city
    ? `${city.name}, ${getCountryLabel(city.countryCode)}`
    : t('nearby.chooseCity');

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('nearby.chooseCity')}
      className="-mt-1.5 min-h-touch max-w-full flex-row items-center gap-1 self-start py-2"
      onPress={() => router.push('/nearby/location')}
    >
      <Icon name={'city' in location ? 'location' : 'navigate'} size={16} color="accent" />
      {isLoading ? (
        <Skeleton className="h-3.5 w-28 rounded-md" />
      ) : (
        <Text variant="label" color="accent" className="shrink">
          {label}
        </Text>
      )}
      <Icon name="chevron-down" size={15} color="accent" />
    </Touchable>
  );
}

type NearbyScreenProps = { location: NearbyLocation; initialTab: NearbyTab };

export function NearbyScreen({ location, initialTab }: NearbyScreenProps) {
  const { t } = useTranslation();
  const { MarkerMap } = useDeviceAdapters();
  const [tab, setTab] = useState(initialTab);
  const [date, setDate] = useState<string>();
  const schedule = useDaySchedule(location, date);
  useSavedPositionRefresh();

  const mapButton = MarkerMap && tab === 'theaters' && schedule.dates.length > 0 && (
    <IconButton
      icon="map-outline"
      label={t('nearby.showMap')}
      onPress={() =>
        router.push({ pathname: '/nearby/map', params: { date: schedule.selectedDate } })
      }
    />
  );
  const header = (
    <View className="pb-2.5">
      <Text role="heading" variant="heading">
        {t('nearby.heading')}
      </Text>
      <CityButton location={location} />
      <TabSelector
        tabs={NEARBY_TABS.map((value) => ({ value, label: t(`nearby.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  return (
    <ScreenLayout header={<ScreenHeader actions={mapButton} />}>
      {tab === 'theaters' ? (
        <TheaterList header={header} schedule={schedule} onSelectDate={setDate} />
      ) : (
        <ChannelList header={header} location={location} />
      )}
    </ScreenLayout>
  );
}
