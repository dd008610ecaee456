import { executeStatement, queryOptionalRow, queryRows, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest } from '../../http/pagination.ts';
import type { ItemCursor, ListItem } from './schemas.ts';

/** Names one item, and the time of the edit that writes it. */
export interface ItemEdit {
  listId: string;
  titleId: string;
  editedAt: string;
}

/** The page is empty for a list that the viewer may not open. */
export async function listItems(
  db: Queryable,
  viewer: Viewer,
  listId: string,
  { cursor, limit }: PageRequest<ItemCursor>,
): Promise<Page<ListItem>> {
  // Ratings are as private as Watched, so no other list shows them to other users.
  const rows = await queryRows<ListItem & { sortKey: number }>(
    db,
    `WITH list AS MATERIALIZED (
       SELECT id, CASE WHEN lists.user_id = $2 OR template = 'watched' THEN lists.user_id END AS rater_id
         FROM lists JOIN visible_contents($2) USING (id)
        WHERE id = $1
     )
     SELECT title_id AS "titleId",
            $6 + row_number() OVER (ORDER BY sort_key, title_id) AS position,
            note,
            watched_on AS "watchedOn",
            added_at AS "addedAt",
            sort_key AS "sortKey",
            (SELECT score FROM ratings
              WHERE user_id = (SELECT rater_id FROM list) AND title_id = list_items.title_id),
            (SELECT summary FROM localized_titles($3) WHERE id = title_id) AS title
       FROM list_items
      WHERE list_id = (SELECT id FROM list) AND is_present AND (sort_key, title_id) > ($4, $5)
      ORDER BY sort_key, title_id
      LIMIT $7`,
    [
      listId,
      viewer.id,
      viewer.locale,
      cursor?.sortKey ?? Number.MIN_SAFE_INTEGER,
      cursor?.titleId,
      cursor?.position ?? 0,
      limit + 1,
    ],
  );
  return createPage(rows, limit, ({ sortKey, titleId, position }) => ({
    sortKey,
    titleId,
    position,
  }));
}

/** Returns an item of one of the viewer's lists. */
export async function findOwnItem(
  db: Queryable,
  listId: string,
  titleId: string,
  viewer: Viewer,
): Promise<ListItem | null> {
  const row = await queryOptionalRow<{ item: ListItem }>(
    db,
    'SELECT item FROM own_list_items($3) WHERE list_id = $1 AND title_id = $2 AND user_id = $4',
    [listId, titleId, viewer.locale, viewer.id],
  );
  return row?.item ?? null;
}

/** An item that is already present keeps its date and position. `addedAt` cannot be in the future. */
export async function setItemPresent(
  db: Queryable,
  { listId, titleId, editedAt }: ItemEdit,
  addedAt = editedAt,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO list_items AS stored (list_id, title_id, is_present, is_present_edited_at, added_at, sort_key)
     SELECT id, $2, true, $3, added_at, get_default_sort_key(is_system, added_at)
       FROM lists, greatest(least($3::timestamptz, $4::timestamptz), 'epoch') AS added_at
      WHERE id = $1
     ON CONFLICT (list_id, title_id) DO UPDATE
        SET is_present = true,
            is_present_edited_at = $3,
            is_imported = stored.is_imported AND stored.is_present,
            added_at = CASE WHEN stored.is_present THEN stored.added_at ELSE excluded.added_at END,
            sort_key = CASE WHEN stored.is_present THEN stored.sort_key ELSE excluded.sort_key END
      WHERE stored.is_present_edited_at <= $3`,
    [listId, titleId, editedAt, addedAt],
  );
}

/** Writes a tombstone, also for an absent item, and clears the fields that are older than it. */
export async function setItemAbsent(
  db: Queryable,
  { listId, titleId, editedAt }: ItemEdit,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO list_items AS stored (list_id, title_id, is_present, added_at, sort_key,
                                       is_present_edited_at, note_edited_at, watched_on_edited_at)
     VALUES ($1, $2, false, $3, 0, $3, $3, $3)
     ON CONFLICT (list_id, title_id) DO UPDATE
        SET is_present = stored.is_present AND stored.is_present_edited_at > $3,
            note = CASE WHEN stored.note_edited_at > $3 THEN stored.note ELSE '' END,
            watched_on = CASE WHEN stored.watched_on_edited_at > $3 THEN stored.watched_on END,
            is_present_edited_at = greatest(stored.is_present_edited_at, $3),
            note_edited_at = greatest(stored.note_edited_at, $3),
            watched_on_edited_at = greatest(stored.watched_on_edited_at, $3)`,
    [listId, titleId, editedAt],
  );
}

export async function setItemNote(
  db: Queryable,
  { listId, titleId, editedAt }: ItemEdit,
  note: string,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE list_items SET note = $4, note_edited_at = $3
      WHERE list_id = $1 AND title_id = $2 AND note_edited_at <= $3`,
    [listId, titleId, editedAt, note],
  );
}

export async function setItemWatchedOn(
  db: Queryable,
  { listId, titleId, editedAt }: ItemEdit,
  watchedOn: string | null,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE list_items SET watched_on = $4, watched_on_edited_at = $3
      WHERE list_id = $1 AND title_id = $2 AND watched_on_edited_at <= $3`,
    [listId, titleId, editedAt, watchedOn],
  );
}
