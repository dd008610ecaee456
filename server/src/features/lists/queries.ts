import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { Locale } from '../../locales.ts';
import { CONTENT_COLUMNS } from '../contents/queries.ts';
import type { List, ListTemplate } from './schemas.ts';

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

/** Selects the fields of `listSchema` from `contents` and `lists`, for viewer $1 and locale $2. */
const LIST_COLUMNS = `${CONTENT_COLUMNS},
  lists.name,
  lists.template,
  lists.is_system AS "isSystem",
  lists.item_count AS "itemCount",
  contents.is_public AS "isPublic",
  to_json(ARRAY(
    SELECT (SELECT summary FROM localized_titles($2) WHERE id = title_id)
      FROM list_items
     WHERE list_id = lists.id AND is_present
     ORDER BY sort_key, title_id
     LIMIT 3
  )) AS "previewTitles"`;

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

/** Returns Watched, Want to Watch, then the viewer's custom lists, newest first. */
export function listOwnLists(db: Queryable, viewer: Viewer): Promise<List[]> {
  return queryRows(
    db,
    `SELECT ${LIST_COLUMNS}
       FROM lists JOIN visible_contents($1) AS contents USING (id)
      WHERE lists.user_id = $1
      ORDER BY lists.is_system DESC, lists.template = 'watched' DESC, contents.created_at DESC`,
    [viewer.id, viewer.locale],
  );
}

export function findList(db: Queryable, viewer: Viewer, listId: string): Promise<List | null> {
  return queryOptionalRow(
    db,
    `SELECT ${LIST_COLUMNS} FROM lists JOIN visible_contents($1) AS contents USING (id) WHERE id = $3`,
    [viewer.id, viewer.locale, listId],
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
