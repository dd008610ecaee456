import { queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import { CITY_COLUMNS } from '../cities/queries.ts';
import type { City, Coordinates } from '../cities/schemas.ts';
import type { Showtime, Theater } from './schemas.ts';

const MAX_DATE_COUNT = 14;
const MAX_THEATER_COUNT = 30;

interface ShowtimeFilter {
  date: string;
  titleId: string | null;
}

export async function listShowtimeDates(
  db: Queryable,
  { lat, lng }: Coordinates,
  titleId: string | null,
): Promise<string[]> {
  const rows = await queryRows<{ date: string }>(
    db,
    `SELECT DISTINCT (starts_at AT TIME ZONE time_zone)::date AS date
       FROM nearby_theaters($1, $2)
       JOIN theaters ON theaters.id = theater_id
       JOIN upcoming_showtimes USING (theater_id)
      WHERE $3::uuid IS NULL OR title_id = $3
      ORDER BY date
      LIMIT $4`,
    [lat, lng, titleId, MAX_DATE_COUNT],
  );
  return rows.map((row) => row.date);
}

export function listNearbyTheaters(
  db: Queryable,
  { lat, lng }: Coordinates,
  { date, titleId }: ShowtimeFilter,
): Promise<Theater[]> {
  return queryRows(
    db,
    `SELECT id, name, address, lat, lng, round(distance_km::numeric, 2) AS "distanceKm",
            time_zone AS "timeZone", is_sample AS "isSample"
       FROM nearby_theaters($1, $2) AS nearby
       JOIN theaters ON theaters.id = nearby.theater_id
      WHERE EXISTS (
              SELECT FROM upcoming_showtimes
               WHERE theater_id = theaters.id
                 AND (starts_at AT TIME ZONE time_zone)::date = $3
                 AND ($4::uuid IS NULL OR title_id = $4))
      ORDER BY distance_km, id
      LIMIT $5`,
    [lat, lng, date, titleId, MAX_THEATER_COUNT],
  );
}

/** Orders by the position in `theaterIds`, then by time. */
export function listShowtimes(
  db: Queryable,
  theaterIds: string[],
  { date, titleId }: ShowtimeFilter,
): Promise<Showtime[]> {
  return queryRows(
    db,
    `SELECT theater_id AS "theaterId", name AS "theaterName", lat, lng, title_id AS "titleId",
            title_name AS "titleName", version, starts_at AS "startsAt",
            to_json(starts_at AT TIME ZONE time_zone) AS "localStartsAt"
       FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (theater_id, position)
       JOIN theaters ON theaters.id = theater_id
       JOIN upcoming_showtimes USING (theater_id)
      WHERE (starts_at AT TIME ZONE time_zone)::date = $2 AND ($3::uuid IS NULL OR title_id = $3)
      ORDER BY position, starts_at, title_name, version`,
    [theaterIds, date, titleId],
  );
}

export function findNearestCityWithShowtimes(
  db: Queryable,
  locale: Locale,
  { lat, lng }: Coordinates,
): Promise<City | null> {
  return queryOptionalRow(
    db,
    `SELECT ${CITY_COLUMNS}
       FROM (SELECT *, get_distance_km($2, $3, lat, lng) AS city_distance_km
               FROM cities
              WHERE id IN (SELECT city_id FROM theaters)
              ORDER BY city_distance_km) AS cities
      WHERE EXISTS (
              SELECT FROM nearby_theaters(cities.lat, cities.lng) JOIN upcoming_showtimes USING (theater_id))
      ORDER BY city_distance_km
      LIMIT 1`,
    [locale, lat, lng],
  );
}
