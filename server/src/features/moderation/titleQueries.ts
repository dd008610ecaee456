import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import { refreshTitles } from '../titles/queries.ts';
import type { TitleSummary } from '../titles/schemas.ts';
import type { PendingTitle } from './schemas.ts';

const MIN_NAME_SIMILARITY = 0.4;
const MAX_YEAR_DIFFERENCE = 1;
const MAX_CANDIDATE_COUNT = 5;

/** Oldest first. */
export async function listPendingTitles(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<PendingTitle>> {
  const rows = await queryRows<PendingTitle>(
    db,
    `SELECT id,
            claimed_imdb_id AS "claimedImdbId",
            created_at AS "createdAt",
            (SELECT summary FROM localized_titles($1) WHERE id = pending.id) AS title,
            (SELECT count(*) FROM title_submissions WHERE title_id = pending.id) AS "submitterCount"
       FROM titles AS pending
      WHERE NOT is_approved AND (created_at, id) > ($2, $3)
      ORDER BY created_at, id
      LIMIT $4`,
    [viewer.locale, cursor?.time ?? '-infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, ({ createdAt, id }) => ({ time: createdAt, id }));
}

/** Returns approved titles with the same name, or with a similar name and about the same year. */
export async function listMergeCandidates(
  db: Queryable,
  viewer: Viewer,
  titleId: string,
): Promise<TitleSummary[]> {
  const rows = await queryRows<{ summary: TitleSummary }>(
    db,
    `SELECT (SELECT summary FROM localized_titles($1) WHERE id = candidates.title_id)
       FROM titles AS added,
            get_name_key(added.original_name) AS name_key,
            LATERAL (
              SELECT title_id FROM title_search WHERE is_approved AND names @> ARRAY[name_key]
               UNION
              SELECT id FROM titles
               WHERE is_approved AND coalesce(year, 0) BETWEEN added.year - $3 AND added.year + $3
            ) AS candidates
       JOIN title_search USING (title_id),
            LATERAL (SELECT max(similarity(name, name_key)) FROM unnest(names) AS name) AS scores (score)
      WHERE added.id = $2 AND title_id <> $2 AND score >= $4
      ORDER BY score DESC, title_search.popularity DESC, title_id
      LIMIT $5`,
    [viewer.locale, titleId, MAX_YEAR_DIFFERENCE, MIN_NAME_SIMILARITY, MAX_CANDIDATE_COUNT],
  );
  return rows.map((row) => row.summary);
}

/** FOR UPDATE also waits for, and then blocks, every transaction that adds a reference. */
export function lockTitle(
  db: Queryable,
  titleId: string,
): Promise<{ name: string; isApproved: boolean } | null> {
  return queryOptionalRow(
    db,
    'SELECT original_name AS name, is_approved AS "isApproved" FROM titles WHERE id = $1 FOR UPDATE',
    [titleId],
  );
}

export async function setTitleApproved(
  db: Queryable,
  titleId: string,
  isApproved: boolean,
): Promise<void> {
  await executeStatement(db, 'UPDATE titles SET is_approved = $2 WHERE id = $1', [
    titleId,
    isApproved,
  ]);
  await refreshTitles(db, [titleId]);
}

/** Maps those of `titleIds` that were merged to the ids of the titles that were kept. */
export async function getTitleIdsByAlias(
  db: Queryable,
  titleIds: string[],
): Promise<Map<string, string>> {
  const rows = await queryRows<{ aliasId: string; titleId: string }>(
    db,
    'SELECT alias_id AS "aliasId", title_id AS "titleId" FROM title_aliases WHERE alias_id = ANY ($1)',
    [titleIds],
  );
  return new Map(rows.map(({ aliasId, titleId }) => [aliasId, titleId]));
}
