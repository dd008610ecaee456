import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { isAfter } from 'date-fns/isAfter';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/PagedList';

import { BroadcastRow } from './BroadcastRow';
import { ChannelSkeleton } from './ListingSkeletons';
import type { NearbyLocation } from './locationStore';
import { NoListingsView } from './NoListingsView';
import { getBroadcastsQueryOptions, getCoverageQueryOptions } from './queries';
import { useCurrentTime } from './useCurrentTime';
import { VenueHeading } from './VenueHeading';

export function ChannelList({ header, location }: { header: ReactNode; location: NearbyLocation }) {
  const now = useCurrentTime();
  const query = useInfiniteQuery(getBroadcastsQueryOptions(location));
  const { data: coverage } = useQuery(getCoverageQueryOptions(location));
  const channels = query.data
    ?.map((channel) => ({
      ...channel,
      broadcasts: channel.broadcasts.filter(({ endsAt }) => isAfter(endsAt, now)),
    }))
    .filter((channel) => channel.broadcasts.length > 0);

  return (
    <PagedList
      query={query}
      items={channels}
      keyExtractor={(channel) => channel.id}
      renderItem={({ item: channel }) => (
        <View className="gap-1 pb-5">
          <VenueHeading venue={channel} />
          <View>
            {channel.broadcasts.map((broadcast) => (
              <BroadcastRow
                key={broadcast.startsAt}
                broadcast={broadcast}
                isOnNow={!isAfter(broadcast.startsAt, now)}
              />
            ))}
          </View>
        </View>
      )}
      ListHeaderComponent={<View className="pb-2.5">{header}</View>}
      skeleton={<ChannelSkeleton />}
      emptyView={<NoListingsView tab="tv" nearestCity={coverage?.nearestCityWithBroadcasts} />}
    />
  );
}
