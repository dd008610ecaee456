import { queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { City, Coordinates } from './schemas.ts';

const MAX_CANDIDATE_COUNT = 100;
/** Many alternate names are obscure, so a match on one counts for part of the population. */
const ALTERNATE_NAME_WEIGHTS = { whole: 0.1, prefix: 0.01 };

/** A `City` from the table `cities`, for the locale in `$1`. */
export const CITY_COLUMNS = `
  cities.id,
  coalesce(cities.names_by_locale ->> $1::text, cities.name) AS name,
  coalesce(CASE WHEN cities.region_name = cities.name THEN cities.names_by_locale ->> $1::text END,
           cities.region_name) AS "regionName",
  cities.country_code AS "countryCode",
  cities.time_zone AS "timeZone"`;

export type CityCandidate = City & Coordinates & { isExactMatch: boolean };

export function listCitiesByPrefix(
  db: Queryable,
  locale: Locale,
  normalizedPrefix: string,
): Promise<CityCandidate[]> {
  return queryRows(
    db,
    `SELECT ${CITY_COLUMNS}, lat, lng, search_names LIKE '%|' || $2 || '|%' AS "isExactMatch"
       FROM cities
      WHERE search_names LIKE '%|' || $2 || '%'
      ORDER BY population * CASE
                 WHEN search_names LIKE '|' || $2 || '%'
                   OR normalize_search_text(names_by_locale ->> $1::text) LIKE $2 || '%' THEN 1
                 WHEN search_names LIKE '%|' || $2 || '|%' THEN ${ALTERNATE_NAME_WEIGHTS.whole}
                 ELSE ${ALTERNATE_NAME_WEIGHTS.prefix}
               END DESC, id
      LIMIT $3`,
    [locale, normalizedPrefix, MAX_CANDIDATE_COUNT],
  );
}

export function findCity(
  db: Queryable,
  locale: Locale,
  cityId: number,
): Promise<(City & Coordinates) | null> {
  return queryOptionalRow(db, `SELECT ${CITY_COLUMNS}, lat, lng FROM cities WHERE id = $2`, [
    locale,
    cityId,
  ]);
}

/** The index orders by degrees, which only approximate distance, so its candidates are reordered. */
export function findNearestCity(
  db: Queryable,
  locale: Locale,
  { lat, lng }: Coordinates,
): Promise<City | null> {
  return queryOptionalRow(
    db,
    `SELECT ${CITY_COLUMNS}
       FROM (SELECT * FROM cities ORDER BY point(lng, lat) <-> point($3, $2) LIMIT $4) AS cities
      ORDER BY get_distance_km($2, $3, lat, lng)
      LIMIT 1`,
    [locale, lat, lng, MAX_CANDIDATE_COUNT],
  );
}

export function listRegions(
  db: Queryable,
  countryCode: string,
): Promise<{ code: string; name: string }[]> {
  return queryRows(
    db,
    `SELECT DISTINCT region_code AS code, coalesce(region_name, region_code) AS name
       FROM cities
      WHERE country_code = $1
      ORDER BY name`,
    [countryCode],
  );
}
