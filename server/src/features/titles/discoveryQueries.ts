import { queryRows, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import { LATIN_AMERICAN_COUNTRIES } from './codes.ts';
import type { TitleCollection, TitleSummary } from './schemas.ts';

const CAROUSEL_TITLE_COUNT = 15;
const STARTER_TITLE_COUNT = 60;
/** Rankings consider this many of the most popular titles, whatever the size of the catalog. */
const CANDIDATE_COUNT = 400;
const MIN_TOP_RATED_RATING_COUNT = 10;
const RECENT_YEAR_COUNT = 4;
const LAST_CLASSIC_YEAR = 1979;

/** Returns the collections that have titles, in display order. */
export function listTitleCollections(db: Queryable, locale: Locale): Promise<TitleCollection[]> {
  return queryRows(
    db,
    `WITH ranked AS NOT MATERIALIZED (
       SELECT * FROM titles WHERE is_approved ORDER BY popularity DESC, id DESC
     ), collections (position, key, title_ids) AS (
       VALUES
         (1, 'recent', ARRAY(SELECT id FROM ranked WHERE year >= extract(year FROM now())::int - $3 LIMIT $2)),
         (2, 'popular', ARRAY(SELECT id FROM ranked WHERE kind = 'movie' LIMIT $2)),
         (3, 'latin-america', ARRAY(SELECT id FROM ranked WHERE countries[1] = ANY ($4) LIMIT $2)),
         (4, 'shows', ARRAY(SELECT id FROM ranked WHERE kind = 'show' LIMIT $2)),
         (5, 'top-rated', ARRAY(
               SELECT id FROM (SELECT * FROM ranked LIMIT $5) AS candidates
                WHERE rating_count >= $6
                ORDER BY average_rating DESC, rating_count DESC, id
                LIMIT $2)),
         (6, 'classics', ARRAY(SELECT id FROM ranked WHERE kind = 'movie' AND year <= $7 LIMIT $2))
     )
     SELECT collections.key, json_agg(localized.summary ORDER BY entries.position) AS titles
       FROM collections
      CROSS JOIN unnest(title_ids) WITH ORDINALITY AS entries (title_id, position)
       JOIN localized_titles($1) AS localized ON localized.id = entries.title_id
      GROUP BY collections.position, collections.key
      ORDER BY collections.position`,
    [
      locale,
      CAROUSEL_TITLE_COUNT,
      RECENT_YEAR_COUNT,
      LATIN_AMERICAN_COUNTRIES,
      CANDIDATE_COUNT,
      MIN_TOP_RATED_RATING_COUNT,
      LAST_CLASSIC_YEAR,
    ],
  );
}

/**
 * Returns popular titles for a new user to rate, taking one from each genre in turn. Titles made
 * in Spanish or Portuguese form groups of their own for readers of that language.
 */
export async function listStarterTitles(db: Queryable, locale: Locale): Promise<TitleSummary[]> {
  const rows = await queryRows<{ summary: TitleSummary }>(
    db,
    `WITH candidates AS (
       SELECT id, genres, popularity, $1 <> 'en-US' AND original_language = left($1, 2) AS is_regional
         FROM titles
        WHERE is_approved
        ORDER BY popularity DESC, id DESC
        LIMIT $2
     ), selected AS (
       SELECT id, popularity,
              row_number() OVER (PARTITION BY genres[1], is_regional ORDER BY popularity DESC, id) AS genre_rank
         FROM candidates
        ORDER BY genre_rank, popularity DESC, id
        LIMIT $3
     )
     SELECT summary
       FROM selected JOIN localized_titles($1) USING (id)
      ORDER BY genre_rank, popularity DESC, id`,
    [locale, CANDIDATE_COUNT, STARTER_TITLE_COUNT],
  );
  return rows.map((row) => row.summary);
}

/** Ranks titles that share people or the main genre by all that they have in common. */
export async function listSimilarTitles(
  db: Queryable,
  titleId: string,
  locale: Locale,
): Promise<TitleSummary[]> {
  const rows = await queryRows<{ summary: TitleSummary }>(
    db,
    `WITH source AS (
       SELECT * FROM titles WHERE id = $1
     ), matches AS (
       (SELECT title_id AS id, count(DISTINCT person_id) AS shared_person_count
          FROM credits
         WHERE person_id IN (SELECT person_id FROM credits WHERE title_id = $1)
         GROUP BY title_id)
       UNION ALL
       (SELECT id, 0
          FROM titles
         WHERE is_approved AND (SELECT genres[1] FROM source) = ANY (genres)
           AND (SELECT genres <> '{}' FROM source)
         ORDER BY popularity DESC, id DESC
         LIMIT $3)
     ), selected AS (
       SELECT titles.id,
              2 * (SELECT count(*) FROM unnest(titles.genres) AS genre WHERE genre = ANY (source.genres))
                + least(2 * candidates.shared_person_count, 4)
                + 2 * (titles.kind = source.kind)::int
                + 2 * (titles.countries[1:1] && source.countries)::int
                + titles.popularity / 50.0 AS similarity
         FROM (SELECT id, max(shared_person_count) AS shared_person_count FROM matches GROUP BY id) AS candidates
         JOIN titles USING (id)
        CROSS JOIN source
        WHERE titles.id <> $1 AND titles.is_approved
        ORDER BY similarity DESC, titles.id
        LIMIT $4
     )
     SELECT summary FROM selected JOIN localized_titles($2) USING (id) ORDER BY similarity DESC, id`,
    [titleId, locale, CANDIDATE_COUNT, CAROUSEL_TITLE_COUNT],
  );
  return rows.map((row) => row.summary);
}
