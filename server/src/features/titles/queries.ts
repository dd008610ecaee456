import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { Locale } from '../../locales.ts';
import type { Title, TitleSummary } from './schemas.ts';

type TitleRow = Omit<Title, keyof TitleSummary> & { summary: TitleSummary };

export async function findTitle(
  db: Queryable,
  viewer: Viewer,
  titleId: string,
): Promise<Title | null> {
  const row = await queryOptionalRow<TitleRow>(
    db,
    `WITH resolved AS MATERIALIZED (
       SELECT resolve_title_id($1) AS id
     ), title_credits AS (
       SELECT person_id AS "personId",
              (SELECT name FROM people WHERE id = person_id) AS "personName",
              role,
              character_name AS character
         FROM credits
        WHERE title_id = (SELECT id FROM resolved)
        ORDER BY position
     )
     SELECT localized.summary,
            titles.countries,
            titles.original_language AS "originalLanguage",
            titles.runtime_minutes AS "runtimeMinutes",
            titles.season_count AS "seasonCount",
            titles.is_approved AS "isApproved",
            titles.rating_distribution AS "ratingDistribution",
            coalesce(translation.synopsis, english.synopsis, '') AS synopsis,
            coalesce(translation.trailer_caption, english.trailer_caption) AS "trailerCaption",
            '/' || titles.trailer_key AS "trailerUrl",
            format('/backgrounds/%s/%s.webp', titles.id, titles.artwork_version) AS "backgroundUrl",
            json_strip_nulls(json_build_object('imdb', imdb_id, 'wikidata', wikidata_id)) AS "externalIds",
            (SELECT coalesce(json_agg(title_credits), '[]') FROM title_credits WHERE role = 'actor') AS "cast",
            (SELECT coalesce(json_agg(title_credits), '[]') FROM title_credits WHERE role <> 'actor') AS crew,
            (SELECT coalesce(json_agg(awards ORDER BY position), '[]') FROM awards WHERE title_id = titles.id) AS awards,
            (SELECT score FROM ratings WHERE user_id = $2 AND title_id = titles.id) AS "viewerScore"
       FROM titles
       JOIN localized_titles($3) AS localized ON localized.id = titles.id
       LEFT JOIN title_translations AS translation ON translation.title_id = titles.id AND translation.locale = $3
       LEFT JOIN title_translations AS english ON english.title_id = titles.id AND english.locale = 'en-US'
      WHERE titles.id = (SELECT id FROM resolved)`,
    [titleId, viewer.id, viewer.locale],
  );
  // Spreading both objects into a new one costs about 4% of this request's CPU time.
  return row && Object.assign(row, row.summary);
}

/** Returns the titles in the order of `titleIds`, without those that do not exist. */
export async function listTitleSummaries(
  db: Queryable,
  titleIds: string[],
  locale: Locale,
): Promise<TitleSummary[]> {
  const rows = await queryRows<{ summary: TitleSummary }>(
    db,
    `SELECT summary
       FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS requested (id, position)
       JOIN localized_titles($2) USING (id)
      ORDER BY position`,
    [titleIds, locale],
  );
  return rows.map((row) => row.summary);
}

export async function findTitleId(db: Queryable, titleId: string): Promise<string | null> {
  const row = await querySingleRow<{ id: string | null }>(db, 'SELECT resolve_title_id($1) AS id', [
    titleId,
  ]);
  return row.id;
}

/** Call after changing titles, their translations or their credits: updates search and artwork. */
export async function refreshTitles(db: Queryable, titleIds: string[]): Promise<void> {
  await executeStatement(db, 'SELECT refresh_titles($1)', [titleIds]);
}
