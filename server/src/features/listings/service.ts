import { tzOffset } from '@date-fns/tz';

import type { Queryable } from '../../db/query.ts';
import { createLastPage } from '../../http/pagination.ts';
import type { Locale } from '../../locales.ts';
import type { LocationQuery } from '../cities/schemas.ts';
import { resolveLocation } from '../cities/service.ts';
import { listTitleSummaries } from '../titles/queries.ts';
import { resolveTitleId } from '../titles/service.ts';
import { listTitlesInTheaters, listTitlesOnAir } from './availableTitleQueries.ts';
import { findNearestCityWithBroadcasts, listChannelGuides } from './broadcastQueries.ts';
import type { Coverage, Schedule, ShowtimeQuery } from './schemas.ts';
import {
  findNearestCityWithShowtimes,
  listNearbyTheaters,
  listShowtimeDates,
  listShowtimes,
} from './showtimeQueries.ts';

export async function getSchedule(
  db: Queryable,
  locale: Locale,
  query: ShowtimeQuery,
): Promise<Schedule> {
  const location = await resolveLocation(db, locale, query);
  const titleId = query.titleId ? await resolveTitleId(db, query.titleId) : null;
  const date = query.date ?? (await listShowtimeDates(db, location, titleId))[0];
  if (!date) return { ...createLastPage([]), date: null, theaters: [], titles: [] };

  const theaters = await listNearbyTheaters(db, location, { date, titleId });
  const theaterIds = theaters.map((theater) => theater.id);
  const showtimes = await listShowtimes(db, theaterIds, { date, titleId });
  const titleIds = new Set(showtimes.flatMap((showtime) => showtime.titleId ?? []));
  const titles = await listTitleSummaries(db, [...titleIds], locale);
  return { ...createLastPage(showtimes), date, theaters, titles };
}

export async function getCoverage(
  db: Queryable,
  locale: Locale,
  query: LocationQuery,
): Promise<Coverage> {
  const location = await resolveLocation(db, locale, query);
  const { city } = location;
  const showtimeDates = await listShowtimeDates(db, location, null);
  const guides = await listChannelGuides(db, locale, city, { limit: 1 });

  return {
    city,
    utcOffsetMinutes: tzOffset(city.timeZone, new Date()),
    showtimeDates,
    nearestCityWithShowtimes:
      showtimeDates.length > 0 ? null : await findNearestCityWithShowtimes(db, locale, location),
    nearestCityWithBroadcasts:
      guides.items.length > 0 ? null : await findNearestCityWithBroadcasts(db, locale, location),
  };
}

export async function getAvailableTitles(db: Queryable, locale: Locale, query: LocationQuery) {
  const hasLocation = (query.city ?? query.lat ?? query.lng) !== undefined;
  const location = hasLocation ? await resolveLocation(db, locale, query) : null;
  const [inTheaters, onAir] = await Promise.all([
    listTitlesInTheaters(db, locale, location),
    listTitlesOnAir(db, locale, location),
  ]);
  return { inTheaters, onAir };
}
