import { queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import type { Locale } from '../../locales.ts';
import { CITY_COLUMNS } from '../cities/queries.ts';
import type { City, Coordinates } from '../cities/schemas.ts';
import type { BroadcastQuery, ChannelGuide, NextBroadcast } from './schemas.ts';

/** Lists, by name, the channels that reach `city` and have a broadcast on the requested evening. */
export async function listChannelGuides(
  db: Queryable,
  locale: Locale,
  city: City,
  { date, cursor, limit }: BroadcastQuery,
): Promise<Page<ChannelGuide>> {
  const rows = await queryRows<ChannelGuide>(
    db,
    `SELECT channels.id, channels.name, channels.is_sample AS "isSample", evening.broadcasts
       FROM city_channels($2) AS channels,
            LATERAL (
              SELECT json_agg(json_build_object(
                       'title', (SELECT summary FROM localized_titles($1) WHERE id = listed_titles.title_id),
                       'titleName', listed_titles.name,
                       'episodeName', episode_name,
                       'startsAt', starts_at,
                       'endsAt', ends_at,
                       'localStartsAt', starts_at AT TIME ZONE $3
                     ) ORDER BY starts_at) AS broadcasts
                FROM broadcasts JOIN listed_titles ON listed_titles.id = listed_title_id
               WHERE channel_id = channels.id
                 AND tstzrange(starts_at, ends_at) && (SELECT get_evening_range($3, $4))
            ) AS evening
      WHERE evening.broadcasts IS NOT NULL
        AND ($5::uuid IS NULL OR (get_name_key(channels.name), channels.id)
                                 > (SELECT get_name_key(name), id FROM channels WHERE id = $5))
      ORDER BY get_name_key(channels.name), channels.id
      LIMIT $6`,
    [locale, city.id, city.timeZone, date, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ id }) => ({ id }));
}

export function findNextBroadcast(
  db: Queryable,
  city: City,
  titleId: string,
): Promise<NextBroadcast | null> {
  return queryOptionalRow(
    db,
    `SELECT channels.name AS "channelName", is_sample AS "isSample", starts_at AS "startsAt",
            ends_at AS "endsAt", to_json(starts_at AT TIME ZONE $2) AS "localStartsAt"
       FROM city_channels($1) AS channels JOIN upcoming_broadcasts ON channel_id = channels.id
      WHERE title_id = $3
      ORDER BY starts_at, channels.name
      LIMIT 1`,
    [city.id, city.timeZone, titleId],
  );
}

/** Considers the largest city of each region or country that has channels. */
export function findNearestCityWithBroadcasts(
  db: Queryable,
  locale: Locale,
  { lat, lng }: Coordinates,
): Promise<City | null> {
  return queryOptionalRow(
    db,
    `SELECT ${CITY_COLUMNS}
       FROM (SELECT largest_city.*, get_distance_km($2, $3, lat, lng) AS distance_km
               FROM (SELECT DISTINCT country_code, region_code FROM channels) AS areas,
                    LATERAL (SELECT * FROM cities
                              WHERE country_code = areas.country_code
                                AND (areas.region_code IS NULL OR region_code = areas.region_code)
                              ORDER BY population DESC
                              LIMIT 1) AS largest_city
              ORDER BY distance_km) AS cities
      WHERE EXISTS (
              SELECT FROM city_channels(cities.id) AS channels JOIN broadcasts ON channel_id = channels.id
               WHERE tstzrange(starts_at, ends_at) && (SELECT get_evening_range(cities.time_zone, NULL)))
      ORDER BY distance_km
      LIMIT 1`,
    [locale, lat, lng],
  );
}
