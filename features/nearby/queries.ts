import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { transientQueryOptions } from '@/lib/api/queryClient';

import type { NearbyLocation } from './locationStore';

export function getCitySearchQueryOptions(query: string) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: ['cities', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/cities', { params: { query: { query } }, signal })),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

export function getCoverageQueryOptions(query: NearbyLocation) {
  return queryOptions({
    queryKey: ['listings', 'coverage', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/listings/coverage', { params: { query }, signal })),
  });
}

export function getScheduleQueryOptions(
  query: NearbyLocation & { date?: string; titleId?: string },
) {
  return queryOptions({
    queryKey: ['listings', 'showtimes', query],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/showtimes', { params: { query }, signal })),
  });
}

export function getBroadcastsQueryOptions(location: NearbyLocation) {
  return createPagedQueryOptions(['listings', 'broadcasts', location], (cursor, signal) =>
    unwrapResponse(api.GET('/broadcasts', { params: { query: { ...location, cursor } }, signal })),
  );
}

export function getNextBroadcastQueryOptions(id: string, query: NearbyLocation) {
  return queryOptions({
    queryKey: ['listings', 'next-broadcast', id, query],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/titles/{id}/next-broadcast', { params: { path: { id }, query }, signal }),
      ),
  });
}

export function getAvailableTitlesQueryOptions(location: NearbyLocation | null) {
  return queryOptions({
    queryKey: ['listings', 'titles', location],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/listings/titles', { params: { query: location ?? {} }, signal })),
  });
}
