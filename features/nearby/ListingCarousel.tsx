import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { PosterCarousel } from '@/components/PosterCarousel';
import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { SectionTitle } from '@/components/SectionTitle';
import { useShouldShowSkeleton } from '@/components/useShouldShowSkeleton';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useLocationStore } from './locationStore';
import { openNearbyScreen, type NearbyTab } from './nearbyNavigation';
import { getAvailableTitlesQueryOptions } from './queries';

/** Near the remembered location, or anywhere until there is one. */
export function useAvailableTitles() {
  const { location, isRestored } = useLocationStore();
  return useQuery({ ...getAvailableTitlesQueryOptions(location), enabled: isRestored });
}

export function ListingCarousel({ tab }: { tab: NearbyTab }) {
  const { t } = useTranslation();
  const query = useAvailableTitles();
  const isLoading = useShouldShowSkeleton(query);
  const entries = (tab === 'theaters' ? query.data?.inTheaters : query.data?.onAir) ?? [];

  if (isLoading) {
    return <PosterCarouselSkeleton />;
  }
  if (entries.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        title={t(`nearby.carousels.${tab}`)}
        subtitle={entries.some((entry) => entry.isSample) ? t('nearby.sampleListings') : undefined}
        action={{ label: t('common.seeAll'), onPress: () => openNearbyScreen(tab) }}
      />
      <PosterCarousel titles={entries.map((entry) => entry.title)} />
    </View>
  );
}
