import { queryRows, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { Location } from '../cities/schemas.ts';
import type { AvailableTitle } from './schemas.ts';

const MAX_TITLE_COUNT = 20;

/** Ranks the rows of a preceding `available (title_id, is_sample)`, for the locale in `$1`. */
const SELECT_POPULAR_TITLES = `
  SELECT (SELECT summary FROM localized_titles($1) WHERE id = available.title_id) AS title,
         is_sample AS "isSample"
    FROM available JOIN titles ON titles.id = title_id
   ORDER BY popularity DESC, titles.id
   LIMIT ${MAX_TITLE_COUNT}`;

/** Covers the next seven days, near `location` or, without one, anywhere. */
export function listTitlesInTheaters(
  db: Queryable,
  locale: Locale,
  location: Location | null,
): Promise<AvailableTitle[]> {
  return queryRows(
    db,
    `WITH available AS (
       SELECT title_id, bool_and(is_sample) AS is_sample
         FROM (SELECT theater_id FROM nearby_theaters($2, $3)
               UNION ALL
               SELECT id FROM theaters WHERE $2 IS NULL) AS selected_theaters
         JOIN theaters ON theaters.id = theater_id
         JOIN upcoming_showtimes USING (theater_id)
        WHERE starts_at < now() + interval '7 days'
        GROUP BY title_id
     ) ${SELECT_POPULAR_TITLES}`,
    [locale, location?.lat, location?.lng],
  );
}

/** Covers the next 24 hours, on the channels that reach `location` or, without one, on any. */
export function listTitlesOnAir(
  db: Queryable,
  locale: Locale,
  location: Location | null,
): Promise<AvailableTitle[]> {
  return queryRows(
    db,
    `WITH available AS (
       SELECT title_id, bool_and(is_sample) AS is_sample
         FROM (SELECT * FROM city_channels($2)
               UNION ALL
               SELECT * FROM channels WHERE $2 IS NULL) AS selected_channels
         JOIN upcoming_broadcasts ON channel_id = selected_channels.id
        WHERE starts_at < now() + interval '24 hours'
        GROUP BY title_id
     ) ${SELECT_POPULAR_TITLES}`,
    [locale, location?.city.id],
  );
}
