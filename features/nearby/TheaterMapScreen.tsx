import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { useScrollPadding } from '@/components/useScrollPadding';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import type { Coordinates } from '@/lib/device/geolocation';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

import { DayPicker } from './DayPicker';
import { EmptySchedule } from './EmptySchedule';
import { TheaterSkeleton } from './ListingSkeletons';
import type { NearbyLocation } from './locationStore';
import { TheaterSection } from './TheaterSection';
import { useDaySchedule } from './useDaySchedule';

const REGION_MARGIN_FACTOR = 1.5;
const MIN_REGION_DEGREES = 0.03;

function getRegionAxis(degrees: number[]): [center: number, delta: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return [(min + max) / 2, Math.max((max - min) * REGION_MARGIN_FACTOR, MIN_REGION_DEGREES)];
}

function getEnclosingRegion(points: Coordinates[]) {
  const [latitude, latitudeDelta] = getRegionAxis(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = getRegionAxis(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function MapLayout({ map, children }: { map: ReactNode; children: ReactNode }) {
  return (
    <View className="-mx-gutter mt-2 flex-1">
      <View className="flex-1 overflow-hidden border-y border-divider">{map}</View>
      <View className="flex-[0.72] overflow-hidden">{children}</View>
    </View>
  );
}

function MapSkeleton() {
  return (
    <MapLayout map={<Skeleton className="flex-1" />}>
      <View className="absolute inset-0 p-gutter">
        <TheaterSkeleton />
      </View>
    </MapLayout>
  );
}

type TheaterMapScreenProps = { location: NearbyLocation; initialDate?: string };

export function TheaterMapScreen({ location, initialDate }: TheaterMapScreenProps) {
  const { t } = useTranslation();
  const { MarkerMap } = useDeviceAdapters();
  const scrollPadding = useScrollPadding();
  const [date, setDate] = useState(initialDate);
  const [theaterId, setTheaterId] = useState<string>();
  const schedule = useDaySchedule(location, date);
  const { theaters } = schedule;
  const selectedTheater = theaters.find(({ id }) => id === theaterId) ?? theaters[0];

  if (!MarkerMap) {
    return <Redirect href="/nearby" />;
  }
  return (
    <ScreenLayout header={<ScreenHeader title={t('nearby.mapTitle')} />}>
      <DayPicker schedule={schedule} onSelect={setDate} />
      {selectedTheater ? (
        <MapLayout
          map={
            <MarkerMap
              initialRegion={getEnclosingRegion(theaters)}
              markers={theaters}
              selectedId={selectedTheater.id}
              onSelect={setTheaterId}
            />
          }
        >
          <ScrollView
            key={selectedTheater.id}
            contentContainerStyle={{ ...scrollPadding, paddingTop: SPACING.gutter }}
          >
            <TheaterSection theater={selectedTheater} />
          </ScrollView>
        </MapLayout>
      ) : (
        <EmptySchedule schedule={schedule} skeleton={<MapSkeleton />} />
      )}
    </ScreenLayout>
  );
}
