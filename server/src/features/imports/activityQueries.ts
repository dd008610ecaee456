import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import { LIMITS } from '../../limits.ts';
import type { Locale } from '../../locales.ts';
import type { ItemActivity } from './history.ts';
import type { NewNotice } from './schemas.ts';

interface TitleWrite {
  titleId: string;
  /** The title's name in the file, for notices. */
  name: string;
  editedAt: Date;
}

export type ItemWrite = TitleWrite & ItemActivity & { listId: string; addedAt: Date };

const ITEM_RECORDS = `json_to_recordset($1) AS items (
  "listId" uuid, "titleId" uuid, name text, "editedAt" timestamptz, "addedAt" timestamptz,
  position int, note text, "watchedOn" date)`;

/** Lists are shown in order of creation, and the default time is the same throughout a transaction. */
export async function setListCreationTime(db: Queryable, listId: string): Promise<void> {
  await executeStatement(db, 'UPDATE contents SET created_at = clock_timestamp() WHERE id = $1', [
    listId,
  ]);
}

/** Returns a notice for each item that was removed later or does not fit in its list. */
export async function writeItems(db: Queryable, items: ItemWrite[]): Promise<NewNotice[]> {
  const itemsJson = JSON.stringify(items);
  await executeStatement(
    db,
    `WITH additions AS (
       SELECT DISTINCT ON ("listId", "titleId") * FROM ${ITEM_RECORDS}
        WHERE (SELECT is_present OR is_present_edited_at > "editedAt" FROM list_items
                WHERE list_id = "listId" AND title_id = "titleId") IS NOT TRUE
        ORDER BY "listId", "titleId", position
     ), ranked AS (
       SELECT *, row_number() OVER (PARTITION BY "listId" ORDER BY position) AS rank FROM additions
     )
     INSERT INTO list_items (list_id, title_id, is_present, is_present_edited_at, added_at, sort_key, is_imported)
     SELECT "listId", "titleId", true, "editedAt", "addedAt",
            CASE WHEN is_system THEN get_default_sort_key(true, "addedAt") - position ELSE position END, true
       FROM ranked JOIN lists ON lists.id = "listId"
      WHERE is_system OR item_count + rank <= $2
     ON CONFLICT (list_id, title_id) DO UPDATE
        SET is_present = true, is_present_edited_at = excluded.is_present_edited_at,
            added_at = excluded.added_at, sort_key = excluded.sort_key, is_imported = true`,
    [itemsJson, LIMITS.listItems.maxCount],
  );
  await executeStatement(
    db,
    `UPDATE list_items SET watched_on = "watchedOn", watched_on_edited_at = "editedAt"
       FROM ${ITEM_RECORDS}
      WHERE list_id = "listId" AND title_id = "titleId" AND is_present
        AND "watchedOn" > coalesce(watched_on, '-infinity') AND watched_on_edited_at <= "editedAt"`,
    [itemsJson],
  );
  await executeStatement(
    db,
    `UPDATE list_items SET note = items.note, note_edited_at = "editedAt"
       FROM ${ITEM_RECORDS}
      WHERE list_id = "listId" AND title_id = "titleId" AND is_present
        AND items.note IS NOT NULL AND list_items.note = '' AND note_edited_at <= "editedAt"`,
    [itemsJson],
  );
  return queryRows(
    db,
    `SELECT CASE WHEN is_present IS NULL THEN 'list_full' ELSE 'removal_kept' END AS code,
            (is_present IS NULL)::int AS "skippedRowCount", items.name AS subject, lists.name AS value
       FROM ${ITEM_RECORDS}
       JOIN lists ON lists.id = "listId"
       LEFT JOIN list_items ON list_id = "listId" AND title_id = "titleId"
      WHERE is_present IS NOT TRUE`,
    [itemsJson],
  );
}

/** Returns a notice for each rating that loses to a later one. */
export async function writeRatings(
  db: Queryable,
  userId: string,
  ratings: (TitleWrite & { halfStars: number })[],
): Promise<NewNotice[]> {
  // The trigger on ratings updates each title. One lock order keeps two imports from deadlocking.
  await executeStatement(
    db,
    'SELECT FROM titles WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [ratings.map((rating) => rating.titleId)],
  );
  return queryRows(
    db,
    `WITH imported AS (
       SELECT DISTINCT ON ("titleId") *
         FROM json_to_recordset($2) AS records ("titleId" uuid, name text, "editedAt" timestamptz, "halfStars" int)
        ORDER BY "titleId", "editedAt" DESC
     ), ratings_upsert AS (
       INSERT INTO ratings (user_id, title_id, half_stars, edited_at, is_imported)
       SELECT $1, "titleId", "halfStars", "editedAt", true FROM imported
       ON CONFLICT (user_id, title_id) DO UPDATE
          SET half_stars = excluded.half_stars, edited_at = excluded.edited_at, is_imported = true
        WHERE ratings.edited_at <= excluded.edited_at
          AND (ratings.half_stars, ratings.edited_at) IS DISTINCT FROM (excluded.half_stars, excluded.edited_at)
     )
     SELECT 'rating_kept' AS code, name AS subject FROM imported
      WHERE (SELECT edited_at > "editedAt" AND half_stars IS DISTINCT FROM "halfStars"
               FROM ratings WHERE user_id = $1 AND title_id = "titleId")`,
    [userId, JSON.stringify(ratings)],
  );
}

/** Never replaces a review or a draft's text. Returns a notice for each review that differs. */
export function writeReviewDrafts(
  db: Queryable,
  userId: string,
  reviews: (TitleWrite & { body: string; spoiler: boolean })[],
): Promise<NewNotice[]> {
  return queryRows(
    db,
    `WITH imported AS (
       SELECT DISTINCT ON ("titleId") *
         FROM json_to_recordset($2) AS records
              ("titleId" uuid, "editedAt" timestamptz, body text, spoiler boolean)
        WHERE NOT EXISTS (SELECT FROM reviews WHERE user_id = $1 AND title_id = "titleId")
        ORDER BY "titleId", "editedAt" DESC
     ), written AS (
       INSERT INTO review_drafts AS stored (user_id, title_id, body, body_edited_at, spoiler)
       SELECT $1, "titleId", body, "editedAt", nullif(spoiler, false) FROM imported
       ON CONFLICT (user_id, title_id) DO UPDATE
          SET body = excluded.body, body_edited_at = excluded.body_edited_at,
              spoiler = coalesce(excluded.spoiler, stored.spoiler)
        WHERE coalesce(stored.body, '') = '' AND stored.body_edited_at <= excluded.body_edited_at
       RETURNING title_id, body
     )
     SELECT 'review_kept' AS code, name AS subject
       FROM json_to_recordset($2) AS records ("titleId" uuid, name text, body text)
      WHERE body NOT IN (
              SELECT body FROM written WHERE title_id = "titleId"
               UNION ALL
              SELECT body FROM reviews WHERE user_id = $1 AND title_id = "titleId"
               UNION ALL
              SELECT coalesce(body, '') FROM review_drafts WHERE user_id = $1 AND title_id = "titleId")`,
    [userId, JSON.stringify(reviews)],
  );
}

/**
 * Publishes each draft under its original date. Unlike `publishReview`, this does not rate the title
 * again, which would take it off the watchlist and count toward trends.
 */
export async function publishImportedDrafts(
  db: Queryable,
  importId: string,
  language: Locale,
): Promise<void> {
  await executeStatement(
    db,
    `WITH drafts AS MATERIALIZED (
       SELECT *, gen_random_uuid() AS id, least(written_on + time '12:00', now()) AS published_at
         FROM publishable_import_reviews WHERE import_id = $1
     ), contents_insert AS (
       INSERT INTO contents (id, type, user_id, language, is_public, is_imported, published_at)
       SELECT id, 'review', user_id, $2, true, true, published_at FROM drafts
     ), titles_insert AS (
       INSERT INTO content_titles (content_id, title_id, position) SELECT id, title_id, 1 FROM drafts
     ), reviews_insert AS (
       INSERT INTO reviews (id, user_id, title_id, half_stars, body, spoiler, published_at)
       SELECT id, user_id, title_id, half_stars, body, spoiler IS TRUE, published_at FROM drafts
     )
     UPDATE review_drafts
        SET body = NULL, spoiler = NULL,
            body_edited_at = now(), spoiler_edited_at = now(), half_stars_edited_at = now()
      WHERE (user_id, title_id) IN (SELECT user_id, title_id FROM drafts)`,
    [importId, language],
  );
}
