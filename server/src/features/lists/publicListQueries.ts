import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createLastPage, createPage, type Page, type TimeCursor } from '../../http/pagination.ts';
import { createNameTsQuery } from '../title-search/queries.ts';
import { listListSummaries } from './queries.ts';
import type { List, PublicListsQuery } from './schemas.ts';

/** A shared system list appears only among its owner's lists, and never matches `query`. */
export async function listPublicLists(
  db: Queryable,
  viewer: Viewer,
  { userId, query, cursor, limit }: PublicListsQuery,
): Promise<Page<List>> {
  const tsQuery = query === undefined ? null : await createNameTsQuery(db, query);
  if (tsQuery === '') return createLastPage([]);

  // Not a prepared statement, because the best index depends on which filters are set.
  const { rows } = await db.query<TimeCursor>(
    `SELECT contents.id, contents.published_at AS time
       FROM published_contents($1) AS contents JOIN lists USING (id)
      WHERE contents.type = 'list'
        AND (($2::uuid IS NULL AND NOT lists.is_system) OR contents.user_id = $2)
        AND ($3::tsquery IS NULL OR (NOT lists.is_system AND lists.name_prefixes @@ $3))
        AND ($4::timestamptz IS NULL OR (contents.published_at, contents.id) < ($4, $5::uuid))
      ORDER BY contents.published_at DESC, contents.id DESC
      LIMIT $6`,
    [viewer.id, userId, tsQuery, cursor?.time, cursor?.id, limit + 1],
  );
  const { items, nextCursor } = createPage(rows, limit, (lastRow) => lastRow);
  const listIds = items.map((item) => item.id);
  return { items: await listListSummaries(db, viewer, listIds), nextCursor };
}
