import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import { localeSchema, type Locale } from '../../locales.ts';
import { LATIN_AMERICAN_COUNTRIES } from '../titles/codes.ts';

const ENTRY_COUNT = 20;
const MAX_BACKFILL_WEEK_COUNT = 5;
/** Private activity affects a figure or a rank only when this many users share it. */
const MIN_ANONYMOUS_USER_COUNT = 3;
/** A user of the recap's locale counts this many additional times in the ranking. */
const LOCALE_BONUS = 3;

/** The countries whose listings decide what is on air or in theaters. */
const COUNTRIES_BY_LOCALE: Record<Locale, string[]> = {
  'en-US': ['US'],
  'es-419': LATIN_AMERICAN_COUNTRIES.filter((countryCode) => countryCode !== 'BR'),
  'pt-BR': ['BR'],
};

/** Blocks other builds, but not readers, until the transaction ends. */
export async function lockRecaps(db: Queryable): Promise<void> {
  await executeStatement(db, 'LOCK TABLE trend_recaps IN EXCLUSIVE MODE');
}

/** Returns the latest stored week, which may be incomplete, and all weeks since, oldest first. */
export async function listOutdatedWeeks(db: Queryable): Promise<string[]> {
  const rows = await queryRows<{ weekOf: string }>(
    db,
    `SELECT generate_series(
              greatest(max(week_of), date_trunc('week', now()) - make_interval(weeks => $1)),
              now(),
              interval '1 week'
            )::date AS "weekOf"
       FROM trend_recaps`,
    [MAX_BACKFILL_WEEK_COUNT],
  );
  return rows.map((row) => row.weekOf);
}

/** Leaves one empty recap for each locale. */
export async function resetRecaps(db: Queryable, weekOf: string): Promise<void> {
  await executeStatement(
    db,
    `WITH recaps AS (
       SELECT id FROM trend_recaps WHERE week_of = $1
     ), shows_delete AS (
       DELETE FROM trend_on_air_shows USING recaps WHERE recap_id = recaps.id
     )
     DELETE FROM trend_entries USING recaps WHERE recap_id = recaps.id`,
    [weekOf],
  );
  await executeStatement(
    db,
    'INSERT INTO trend_recaps (week_of, locale) SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING',
    [weekOf, localeSchema.options],
  );
}

/** The current week covers the last seven days, so that its recap is not empty on a Monday. */
export async function insertRankings(db: Queryable, weekOf: string): Promise<void> {
  await executeStatement(
    db,
    `WITH period AS (
       SELECT tstzrange(ends_at - interval '1 week', ends_at) AS bounds
         FROM least(now(), $1::date + interval '1 week') AS ends_at
     ), kinds (kind, weight, min_user_count) AS (
       VALUES ('review', 2, 1), ('rating', 2, $2::int), ('watched', 1, $2), ('want', 2, $2), ('custom', 1, $2)
     ), activity AS (
       SELECT 'rating' AS kind, title_id, user_id, half_stars
         FROM ratings
        WHERE half_stars IS NOT NULL AND NOT is_imported AND edited_at <@ (SELECT bounds FROM period)
       UNION ALL
       SELECT 'review', title_id, reviews.user_id, NULL
         FROM reviews JOIN feed_contents(NULL) AS contents USING (id)
        WHERE contents.published_at <@ (SELECT bounds FROM period)
       UNION ALL
       SELECT DISTINCT CASE WHEN is_system THEN template ELSE 'custom' END, title_id, user_id, NULL::smallint
         FROM list_items JOIN lists ON lists.id = list_id
        WHERE is_present AND NOT is_imported AND added_at <@ (SELECT bounds FROM period)
     ), figures AS (
       SELECT recaps.id AS recap_id, title_id, kind,
              count(*) AS user_count,
              count(*) FILTER (WHERE users.locale = recaps.locale) AS locale_user_count,
              round(avg(half_stars) / 2, 1) AS average_score
         FROM activity
         JOIN visible_users(NULL) AS users ON users.id = user_id
         JOIN trend_recaps AS recaps ON recaps.week_of = $1
        GROUP BY recaps.id, title_id, kind
     ), totals AS (
       SELECT recap_id, title_id,
              sum(weight * user_count)
                + coalesce(sum(weight * locale_user_count * $3) FILTER (WHERE locale_user_count >= min_user_count), 0)
                AS score,
              max(average_score) AS average_score,
              coalesce(max(user_count) FILTER (WHERE kind = 'rating'), 0) AS rating_count,
              coalesce(max(user_count) FILTER (WHERE kind = 'review'), 0) AS review_count,
              coalesce(max(user_count) FILTER (WHERE kind = 'watched'), 0) AS watched_count,
              coalesce(max(user_count) FILTER (WHERE kind = 'want'), 0) AS watchlist_count,
              coalesce(max(user_count) FILTER (WHERE kind = 'custom'), 0) AS custom_list_count
         FROM figures JOIN kinds USING (kind)
        WHERE user_count >= min_user_count
        GROUP BY recap_id, title_id
     ), ranked AS (
       SELECT totals.*,
              row_number() OVER (PARTITION BY recap_id ORDER BY score DESC, popularity DESC, title_id) AS rank
         FROM totals JOIN titles ON titles.id = title_id
        WHERE titles.is_approved
     ), available AS (
       SELECT recaps.id AS recap_id, title_id,
              CASE WHEN bool_or(is_in_theaters) THEN 'in_theaters' ELSE 'on_air' END AS availability
         FROM title_availability
         JOIN trend_recaps AS recaps ON recaps.week_of = $1 AND ($5::jsonb -> recaps.locale) ? country_code
        GROUP BY recaps.id, title_id
     ), ranked_shows AS (
       SELECT recap_id, title_id,
              row_number() OVER (PARTITION BY recap_id ORDER BY score DESC NULLS LAST, popularity DESC, title_id) AS rank
         FROM available LEFT JOIN totals USING (recap_id, title_id) JOIN titles ON titles.id = title_id
        WHERE availability = 'on_air' AND titles.kind = 'show' AND titles.is_approved
     ), shows_insert AS (
       INSERT INTO trend_on_air_shows (recap_id, title_id, rank) SELECT * FROM ranked_shows WHERE rank <= $4
     )
     INSERT INTO trend_entries (recap_id, title_id, rank, average_score, rating_count, review_count,
                                watched_count, watchlist_count, custom_list_count, availability)
     SELECT recap_id, title_id, rank, average_score, rating_count, review_count,
            watched_count, watchlist_count, custom_list_count, availability
       FROM ranked LEFT JOIN available USING (recap_id, title_id)
      WHERE rank <= $4`,
    [
      weekOf,
      MIN_ANONYMOUS_USER_COUNT,
      LOCALE_BONUS,
      ENTRY_COUNT,
      JSON.stringify(COUNTRIES_BY_LOCALE),
    ],
  );
}
