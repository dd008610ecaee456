import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type { ContentType } from './schemas.ts';

/** Names content of one type that one user means to write. */
export interface ContentKey {
  id: string;
  type: ContentType;
  userId: string;
}

export interface NewContent extends ContentKey {
  language: Locale;
  communityId?: string | null;
}

export interface ContentRecord {
  id: string;
  type: ContentType;
  userId: string | null;
  communityId: string | null;
  isPublic: boolean;
  isHidden: boolean;
}

/** Selects the fields of `contentSchema` from a relation named `contents`, for the viewer in $1. */
export const CONTENT_COLUMNS = `
  contents.id,
  contents.language,
  contents.user_id AS "userId",
  contents.hidden_at IS NOT NULL AS "isHidden",
  contents.like_count AS "likeCount",
  contents.comment_count AS "commentCount",
  contents.created_at AS "createdAt",
  contents.published_at AS "publishedAt",
  (SELECT summary FROM user_summaries WHERE id = contents.user_id) AS author,
  EXISTS (SELECT FROM likes WHERE content_id = contents.id AND user_id = $1) AS "isLiked"`;

/** Selects the summaries of the titles linked to `contents` as `titles`, for the locale in $2. */
export const LINKED_TITLES_COLUMN = `
  to_json(ARRAY(
    SELECT (SELECT summary FROM localized_titles($2) WHERE id = title_id)
      FROM content_titles
     WHERE content_id = contents.id
     ORDER BY position
  )) AS titles`;

/** The `contents` with the ids in $3 that feeds may list for viewer $1; `requested.rank` is their order. */
export const REQUESTED_CONTENTS = `
  unnest((SELECT $3::uuid[])) WITH ORDINALITY AS requested (id, rank)
  JOIN published_contents($1) AS contents USING (id)`;

/** Inserts private content. Returns false, changing nothing, if `content.id` is taken. */
export async function insertContent(db: Queryable, content: NewContent): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `INSERT INTO contents (id, type, user_id, language, community_id) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [content.id, content.type, content.userId, content.language, content.communityId],
  );
  return rowCount === 1;
}

export function findVisibleContent(
  db: Queryable,
  viewerId: string | null,
  contentId: string,
): Promise<ContentRecord | null> {
  return queryOptionalRow(
    db,
    `SELECT id, type,
            user_id AS "userId",
            community_id AS "communityId",
            is_public AS "isPublic",
            hidden_at IS NOT NULL AS "isHidden"
       FROM visible_contents($1)
      WHERE id = $2`,
    [viewerId, contentId],
  );
}

/** Also true for a tombstone and for another user's content. */
export async function isContentIdTaken(db: Queryable, contentId: string): Promise<boolean> {
  const row = await queryOptionalRow(db, 'SELECT FROM contents WHERE id = $1', [contentId]);
  return row !== null;
}

export async function isContentDeleted(db: Queryable, key: ContentKey): Promise<boolean> {
  const tombstone = await queryOptionalRow(
    db,
    'SELECT id FROM contents WHERE id = $1 AND type = $2 AND user_id = $3 AND deleted_at IS NOT NULL',
    [key.id, key.type, key.userId],
  );
  return tombstone !== null;
}

/** Keeps the first occurrence of each title and ignores ids that are not in the catalog. */
export async function replaceLinkedTitles(
  db: Queryable,
  contentId: string,
  titleIds: string[],
): Promise<void> {
  await executeStatement(db, 'DELETE FROM content_titles WHERE content_id = $1', [contentId]);
  await executeStatement(
    db,
    `INSERT INTO content_titles (content_id, title_id, position)
     SELECT $1, title_id, min(position)
       FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position),
            resolve_title_id(requested.id) AS title_id
      WHERE title_id IS NOT NULL
      GROUP BY title_id`,
    [contentId, titleIds],
  );
}

/** Leaves the tombstone. The caller deletes the row of the type's own table, which holds the text. */
export async function markContentDeleted(db: Queryable, contentId: string): Promise<void> {
  await executeStatement(
    db,
    'UPDATE contents SET deleted_at = now(), is_public = false WHERE id = $1 AND deleted_at IS NULL',
    [contentId],
  );
}

export async function setContentPublic(
  db: Queryable,
  contentId: string,
  isPublic: boolean,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE contents
        SET is_public = $2, published_at = coalesce(published_at, CASE WHEN $2 THEN now() END)
      WHERE id = $1`,
    [contentId, isPublic],
  );
}
