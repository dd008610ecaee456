import { executeStatement, type Queryable } from '../../db/query.ts';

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
