import { useQuery } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';
import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { MenuRow } from '@/components/MenuRow';
import { SectionTitle } from '@/components/SectionTitle';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { groupShowtimes } from './groupShowtimes';
import { useAvailableTitles } from './ListingCarousel';
import { useLocalTimeFormatter } from './localTimes';
import { useLocationStore, type NearbyLocation } from './locationStore';
import { openNearbyScreen } from './nearbyNavigation';
import { getNextBroadcastQueryOptions, getScheduleQueryOptions } from './queries';
import { ScreeningTimes, TimeList } from './ScreeningTimes';
import { useCurrentTime } from './useCurrentTime';
import { VenueHeading } from './VenueHeading';

const MAX_THEATER_COUNT = 3;

function LocalListings({ titleId, location }: { titleId: string; location: NearbyLocation }) {
  const { t } = useTranslation();
  const { formatStartDay, formatStartTime } = useLocalTimeFormatter();
  const now = useCurrentTime();
  const { data: schedule } = useQuery(getScheduleQueryOptions({ ...location, titleId }));
  const broadcast = useQuery(getNextBroadcastQueryOptions(titleId, location)).data?.broadcast;

  const theaters = schedule ? groupShowtimes(schedule, now).slice(0, MAX_THEATER_COUNT) : [];
  const firstShowtime = schedule?.items[0];
  const dayLabel = firstShowtime && formatStartDay(firstShowtime, now);
  const hasBroadcast = broadcast && isAfter(broadcast.endsAt, now);

  if (theaters.length === 0 && !hasBroadcast) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        title={t('nearby.titleSection')}
        action={{
          label: t('common.seeAll'),
          onPress: () => openNearbyScreen(theaters.length > 0 ? 'theaters' : 'tv'),
        }}
      />
      {theaters.map((theater) => (
        <View key={theater.id} className="gap-1 border-t border-divider py-3">
          <VenueHeading venue={theater} variant="rowTitle" />
          {theater.screenings.map((screening) => (
            <ScreeningTimes key={screening.key} screening={screening} dayLabel={dayLabel} />
          ))}
        </View>
      ))}
      {hasBroadcast && (
        <View className="gap-1 border-t border-divider py-3">
          <VenueHeading
            venue={{ name: broadcast.channelName, isSample: broadcast.isSample }}
            variant="rowTitle"
          />
          <TimeList
            caption={joinMetadata([
              isAfter(broadcast.startsAt, now) ? formatStartDay(broadcast, now) : t('nearby.onNow'),
              t('nearby.onTv'),
            ])}
            times={[formatStartTime(broadcast)]}
          />
        </View>
      )}
    </View>
  );
}

/** Leads to Nearby for a title that Explore shows as in theaters or on air. */
function LocationPrompt({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const { data } = useAvailableTitles();
  const isInTheaters = data?.inTheaters.some(({ title }) => title.id === titleId);
  const isOnAir = data?.onAir.some(({ title }) => title.id === titleId);

  if (!isInTheaters && !isOnAir) {
    return null;
  }
  return (
    <MenuRow
      icon="location-outline"
      label={t('nearby.titlePrompt')}
      description={t('nearby.tileHint')}
      onPress={() => openNearbyScreen(isInTheaters ? 'theaters' : 'tv')}
    />
  );
}

export function TitleListingsSection({ title }: { title: Schemas['Title'] }) {
  const location = useLocationStore((state) => state.location);
  return location ? (
    <LocalListings titleId={title.id} location={location} />
  ) : (
    <LocationPrompt titleId={title.id} />
  );
}
