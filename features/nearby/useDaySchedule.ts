import { useQuery } from '@tanstack/react-query';

import { useShouldShowSkeleton } from '@/components/useShouldShowSkeleton';

import { groupShowtimes } from './groupShowtimes';
import { getLocalDate } from './localTimes';
import type { NearbyLocation } from './locationStore';
import { getCoverageQueryOptions, getScheduleQueryOptions } from './queries';
import { useCurrentTime } from './useCurrentTime';

/** Falls back to the first date with showtimes when `requestedDate` has none. */
export function useDaySchedule(location: NearbyLocation, requestedDate: string | undefined) {
  const now = useCurrentTime();
  const coverageQuery = useQuery(getCoverageQueryOptions(location));
  const isLoadingDates = useShouldShowSkeleton(coverageQuery);
  const { showtimeDates = [], utcOffsetMinutes = 0 } = coverageQuery.data ?? {};
  const today = getLocalDate(now, utcOffsetMinutes);
  const dates = showtimeDates.filter((date) => date >= today);
  // The first date is the server's default, so both share one cache entry.
  const date = dates.find(
    (candidate) => candidate === requestedDate && candidate !== showtimeDates[0],
  );
  const query = useQuery(getScheduleQueryOptions({ ...location, date }));

  return {
    query,
    dates,
    isLoadingDates,
    today,
    selectedDate: date ?? query.data?.date ?? dates[0],
    theaters: query.data ? groupShowtimes(query.data, now) : [],
    nearestCity: coverageQuery.data?.nearestCityWithShowtimes,
    refetchSchedule: () =>
      Promise.all([query.refetch({ throwOnError: true }), coverageQuery.refetch()]),
  };
}

export type DaySchedule = ReturnType<typeof useDaySchedule>;
