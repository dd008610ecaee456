import { queryRows, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import { collectionKeySchema, LATIN_AMERICAN_COUNTRIES } from './codes.ts';
import type { TitleCollection, TitleSummary } from './schemas.ts';

const CAROUSEL_TITLE_COUNT = 15;
const STARTER_TITLE_COUNT = 60;
/** Rankings consider this many of the most popular titles, whatever the size of the catalog. */
const CANDIDATE_COUNT = 400;
const RECENT_YEAR_COUNT = 4;
const LAST_CLASSIC_YEAR = 1979;

/**
 * Whether a row of `titles` is in the collection `collections.key`. A NULL key holds every title.
 * `coalesce(year, 0)` is the indexed expression.
 */
export const COLLECTION_CONDITION = `
  is_approved AND CASE collections.key
    WHEN 'recent' THEN year >= extract(year FROM now())::int - ${RECENT_YEAR_COUNT}
    WHEN 'popular' THEN kind = 'movie'
    WHEN 'latin-america' THEN countries[1] = ANY ('{${LATIN_AMERICAN_COUNTRIES.join()}}')
    WHEN 'shows' THEN kind = 'show'
    WHEN 'top-rated' THEN ranking_score IS NOT NULL
    WHEN 'classics' THEN kind = 'movie' AND coalesce(year, 0) BETWEEN 1 AND ${LAST_CLASSIC_YEAR}
    ELSE true
  END`;

/** Returns the first titles of the collections that have any, in display order. */
export function listTitleCollections(db: Queryable, locale: Locale): Promise<TitleCollection[]> {
  return queryRows(
    db,
    `SELECT collections.key, json_agg(localized.summary ORDER BY entries.position) AS titles
       FROM unnest((SELECT $2::text[])) WITH ORDINALITY AS collections (key, position)
      CROSS JOIN unnest(CASE collections.key
              WHEN 'top-rated' THEN ARRAY(
                SELECT id
                  FROM (SELECT * FROM titles WHERE is_approved ORDER BY popularity DESC, id DESC LIMIT ${CANDIDATE_COUNT}) AS titles
                 WHERE ${COLLECTION_CONDITION}
                 ORDER BY average_rating DESC, popularity DESC, id DESC
                 LIMIT ${CAROUSEL_TITLE_COUNT})
              ELSE ARRAY(
                SELECT id FROM titles WHERE ${COLLECTION_CONDITION} ORDER BY popularity DESC, id DESC LIMIT ${CAROUSEL_TITLE_COUNT})
            END) WITH ORDINALITY AS entries (title_id, position)
       JOIN localized_titles($1) AS localized ON localized.id = entries.title_id
      GROUP BY collections.position, collections.key
      ORDER BY collections.position`,
    [locale, collectionKeySchema.options],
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
        LIMIT ${CANDIDATE_COUNT}
     ), selected AS (
       SELECT id, popularity,
              row_number() OVER (PARTITION BY genres[1], is_regional ORDER BY popularity DESC, id) AS genre_rank
         FROM candidates
        ORDER BY genre_rank, popularity DESC, id
        LIMIT ${STARTER_TITLE_COUNT}
     )
     SELECT summary
       FROM selected JOIN localized_titles($1) USING (id)
      ORDER BY genre_rank, popularity DESC, id`,
    [locale],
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
         LIMIT ${CANDIDATE_COUNT})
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
        LIMIT ${CAROUSEL_TITLE_COUNT}
     )
     SELECT summary FROM selected JOIN localized_titles($2) USING (id) ORDER BY similarity DESC, id`,
    [titleId, locale],
  );
  return rows.map((row) => row.summary);
}
