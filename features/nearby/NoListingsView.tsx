import { router } from 'expo-router';

import { EmptyView } from '@/components/EmptyView';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getCityLocation, saveLocation } from './locationStore';
import type { NearbyTab } from './nearbyNavigation';

const ICONS = { theaters: 'film-outline', tv: 'tv-outline' } as const;

type NoListingsViewProps = {
  tab: NearbyTab;
  /** Null if no city has listings, and undefined while that is unknown. */
  nearestCity: Schemas['City'] | null | undefined;
};

export function NoListingsView({ tab, nearestCity }: NoListingsViewProps) {
  const { t } = useTranslation();
  const headingProps = { icon: ICONS[tab], title: t(`nearby.noListings.${tab}`) };

  if (nearestCity === null) {
    return (
      <EmptyView
        {...headingProps}
        message={t('nearby.noCoverageMessage')}
        action={{ label: t('nearby.noCoverageAction'), onPress: () => router.push('/browse') }}
      />
    );
  }
  if (nearestCity === undefined) {
    return (
      <EmptyView
        {...headingProps}
        message={t('nearby.tryAnotherCity')}
        action={{ label: t('nearby.chooseCity'), onPress: () => router.push('/nearby/location') }}
      />
    );
  }
  return (
    <EmptyView
      {...headingProps}
      message={t('nearby.nearestCity', { city: nearestCity.name })}
      action={{
        label: t('nearby.showCity', { city: nearestCity.name }),
        onPress: () => saveLocation(getCityLocation(nearestCity)),
      }}
    />
  );
}
