import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { Locale } from '../../locales.ts';
import { CONTENT_COLUMNS, REQUESTED_CONTENTS } from '../contents/queries.ts';
import type { List, ListDetail, ListTemplate } from './schemas.ts';

export interface ListRecord {
  id: string;
  userId: string;
  template: ListTemplate;
  isSystem: boolean;
}

export interface SystemListIds {
  watchedListId: string;
  watchlistId: string;
}

const TILE_PREVIEW_TITLE_COUNT = 3;
export const CARD_PREVIEW_TITLE_COUNT = 5;

/** Selects the fields of `listSchema` from `contents` and `lists`, for viewer $1 and locale $2. */
function getListColumns(previewTitleCount: number): string {
  return `${CONTENT_COLUMNS},
    lists.name,
    lists.description,
    lists.template,
    lists.target_count AS "targetCount",
    lists.genre,
    lists.year,
    lists.is_system AS "isSystem",
    lists.item_count AS "itemCount",
    lists.updated_at AS "updatedAt",
    contents.is_public AS "isPublic",
    to_json(ARRAY(
      SELECT (SELECT summary FROM localized_titles($2) WHERE id = title_id)
        FROM list_items
       WHERE list_id = lists.id AND is_present
       ORDER BY sort_key, title_id
       LIMIT ${previewTitleCount}
    )) AS "previewTitles"`;
}

export const LIST_CARD_COLUMNS = getListColumns(CARD_PREVIEW_TITLE_COUNT);

export async function insertSystemLists(
  db: Queryable,
  userId: string,
  language: Locale,
): Promise<void> {
  await executeStatement(
    db,
    `WITH system_lists (id, template, name) AS (
       VALUES (gen_random_uuid(), 'watched', 'Watched'), (gen_random_uuid(), 'want', 'Want to Watch')
     ), contents_insert AS (
       INSERT INTO contents (id, type, user_id, language) SELECT id, 'list', $1, $2 FROM system_lists
     )
     INSERT INTO lists (id, user_id, template, name) SELECT id, $1, template, name FROM system_lists`,
    [userId, language],
  );
}

export function getSystemListIds(db: Queryable, userId: string): Promise<SystemListIds> {
  return querySingleRow(
    db,
    `SELECT (SELECT id FROM lists WHERE user_id = $1 AND template = 'watched') AS "watchedListId",
            (SELECT id FROM lists WHERE user_id = $1 AND template = 'want') AS "watchlistId"`,
    [userId],
  );
}

export async function listOwnListIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(db, 'SELECT id FROM lists WHERE user_id = $1', [
    userId,
  ]);
  return rows.map((row) => row.id);
}

/** Returns Watched, Want to Watch, then the viewer's custom lists, newest first. */
export function listOwnLists(
  db: Queryable,
  viewer: Viewer,
  containedTitleId?: string,
): Promise<List[]> {
  return queryRows(
    db,
    `SELECT ${getListColumns(TILE_PREVIEW_TITLE_COUNT)}
       FROM lists JOIN visible_contents($1) AS contents USING (id)
      WHERE lists.user_id = $1
        AND ($3::uuid IS NULL OR EXISTS (
              SELECT FROM list_items
               WHERE list_id = lists.id AND title_id = resolve_title_id($3) AND is_present))
      ORDER BY lists.is_system DESC, lists.template = 'watched' DESC, contents.created_at DESC`,
    [viewer.id, viewer.locale, containedTitleId],
  );
}

export function findList(
  db: Queryable,
  viewer: Viewer,
  listId: string,
): Promise<ListDetail | null> {
  return queryOptionalRow(
    db,
    `SELECT ${getListColumns(TILE_PREVIEW_TITLE_COUNT)},
            CASE WHEN lists.user_id = $1 AND lists.template = 'watched' THEN lists.item_count
                 WHEN $1 IS NOT NULL THEN (
                   SELECT count(*)
                     FROM list_items AS items
                    WHERE items.list_id = $3 AND items.is_present AND (
                      SELECT is_present FROM list_items
                       WHERE title_id = items.title_id
                         AND list_id = (SELECT id FROM lists WHERE user_id = $1 AND template = 'watched')))
            END AS "watchedCount"
       FROM lists JOIN visible_contents($1) AS contents USING (id)
      WHERE id = $3`,
    [viewer.id, viewer.locale, listId],
  );
}

/** Returns the lists in the order of `listIds`, without those that feeds may not list. */
export function listListSummaries(
  db: Queryable,
  viewer: Viewer,
  listIds: string[],
): Promise<List[]> {
  return queryRows(
    db,
    `SELECT ${LIST_CARD_COLUMNS}
       FROM ${REQUESTED_CONTENTS} JOIN lists USING (id)
      ORDER BY requested.rank`,
    [viewer.id, viewer.locale, listIds],
  );
}

export function findListRecord(
  db: Queryable,
  viewerId: string | null,
  listId: string,
): Promise<ListRecord | null> {
  return queryOptionalRow(
    db,
    `SELECT id, lists.user_id AS "userId", template, is_system AS "isSystem"
       FROM lists JOIN visible_contents($1) USING (id)
      WHERE id = $2`,
    [viewerId, listId],
  );
}

/** Returns false if a later edit has already set the list's visibility. */
export async function recordVisibilityEdit(
  db: Queryable,
  listId: string,
  editedAt: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    'UPDATE lists SET is_public_edited_at = $2 WHERE id = $1 AND is_public_edited_at <= $2',
    [listId, editedAt],
  );
  return rowCount === 1;
}
