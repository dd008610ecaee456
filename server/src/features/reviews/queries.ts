import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page } from '../../http/pagination.ts';
import { CONTENT_COLUMNS } from '../contents/queries.ts';
import type {
  Review,
  ReviewContent,
  ReviewCursor,
  ReviewReference,
  ReviewsQuery,
  ReviewSummary,
  TitleReviewsQuery,
} from './schemas.ts';

/** Selects `reviewSummarySchema` from `contents` and `reviews`, for viewer $1 and locale $2. */
export const REVIEW_SUMMARY_COLUMNS = `${CONTENT_COLUMNS},
  reviews.title_id AS "titleId",
  reviews.half_stars / 2.0 AS "ratingScore",
  reviews.spoiler,
  reviews.edited_at AS "editedAt",
  reviews.excerpt,
  CASE WHEN contents.hidden_at IS NULL THEN 'published' ELSE 'hidden' END AS status,
  (SELECT summary FROM localized_titles($2) WHERE id = reviews.title_id) AS title`;

const MAX_INT32 = 2 ** 31 - 1;

function getReviewCursor({ likeCount, publishedAt, id }: ReviewSummary): ReviewCursor {
  return { likeCount, time: publishedAt, id };
}

export function findReview(
  db: Queryable,
  viewer: Viewer,
  reviewId: string,
): Promise<Review | null> {
  return queryOptionalRow(
    db,
    `SELECT ${REVIEW_SUMMARY_COLUMNS}, reviews.body
       FROM reviews JOIN visible_contents($1) AS contents USING (id)
      WHERE id = $3`,
    [viewer.id, viewer.locale, reviewId],
  );
}

export function findOwnReview(
  db: Queryable,
  viewer: Viewer,
  titleId: string,
): Promise<ReviewSummary | null> {
  return queryOptionalRow(
    db,
    `SELECT ${REVIEW_SUMMARY_COLUMNS}
       FROM reviews JOIN visible_contents($1) AS contents USING (id)
      WHERE reviews.user_id = $1 AND reviews.title_id = $3`,
    [viewer.id, viewer.locale, titleId],
  );
}

export function listOwnReviewReferences(db: Queryable, userId: string): Promise<ReviewReference[]> {
  return queryRows(
    db,
    'SELECT id, title_id AS "titleId" FROM reviews WHERE user_id = $1 ORDER BY title_id',
    [userId],
  );
}

/** Newest first. A hidden review is listed only when its author asks for their own reviews. */
export async function listReviews(
  db: Queryable,
  viewer: Viewer,
  { userId, cursor, limit }: ReviewsQuery,
): Promise<Page<ReviewSummary>> {
  // Not prepared, because the best index depends on whether `userId` is set.
  const { rows } = await db.query<ReviewSummary>(
    `SELECT ${REVIEW_SUMMARY_COLUMNS}
       FROM visible_contents($1) AS contents JOIN reviews USING (id)
      WHERE contents.type = 'review' AND contents.is_public
        AND (contents.user_id = $3 OR ($3 IS NULL AND contents.hidden_at IS NULL))
        AND (contents.published_at, contents.id) < ($4, $5)
      ORDER BY contents.published_at DESC, contents.id DESC
      LIMIT $6`,
    [viewer.id, viewer.locale, userId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getReviewCursor);
}

/** Leaves out the viewer's own review. */
export async function listNewestTitleReviews(
  db: Queryable,
  viewer: Viewer,
  titleId: string,
  { cursor, limit }: TitleReviewsQuery,
): Promise<Page<ReviewSummary>> {
  const rows = await queryRows<ReviewSummary>(
    db,
    `SELECT ${REVIEW_SUMMARY_COLUMNS}
       FROM reviews JOIN published_contents($1) AS contents USING (id)
      WHERE reviews.title_id = $3 AND reviews.user_id IS DISTINCT FROM $1
        AND (reviews.published_at, reviews.id) < ($4, $5)
      ORDER BY reviews.published_at DESC, reviews.id DESC
      LIMIT $6`,
    [viewer.id, viewer.locale, titleId, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getReviewCursor);
}

/** Leaves out the viewer's own review. Reviews with equal like counts are listed newest first. */
export async function listMostLikedTitleReviews(
  db: Queryable,
  viewer: Viewer,
  titleId: string,
  { cursor, limit }: TitleReviewsQuery,
): Promise<Page<ReviewSummary>> {
  const maxLikeCount = cursor?.likeCount ?? MAX_INT32;
  const rows = await queryRows<ReviewSummary>(
    db,
    `SELECT ${REVIEW_SUMMARY_COLUMNS}
       FROM reviews JOIN published_contents($1) AS contents USING (id)
      WHERE reviews.title_id = $3 AND reviews.user_id IS DISTINCT FROM $1
        AND (reviews.like_count, reviews.published_at, reviews.id) < ($4, $5, $6)
      ORDER BY reviews.like_count DESC, reviews.published_at DESC, reviews.id DESC
      LIMIT $7`,
    [viewer.id, viewer.locale, titleId, maxLikeCount, cursor?.time, cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getReviewCursor);
}

/** Requires the row in `contents` and the user's rating, from which the review takes its stars. */
export async function upsertReview(
  db: Queryable,
  userId: string,
  { id, titleId }: ReviewReference,
  { body, spoiler }: ReviewContent,
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO reviews (id, user_id, title_id, body, spoiler, published_at, like_count, half_stars)
     SELECT id, $2, $3, $4, $5, published_at, like_count,
            (SELECT half_stars FROM ratings WHERE user_id = $2 AND title_id = $3)
       FROM contents WHERE id = $1
     ON CONFLICT (id) DO UPDATE
        SET body = $4,
            spoiler = $5,
            edited_at = CASE WHEN reviews.body = $4 THEN reviews.edited_at ELSE now() END`,
    [id, userId, titleId, body, spoiler],
  );
}

/** Returns null unless the user has deleted a hidden review of the title. */
export function restoreHiddenReview(
  db: Queryable,
  userId: string,
  titleId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    db,
    `UPDATE contents SET deleted_at = NULL, is_public = true
      WHERE id = (SELECT id FROM deleted_hidden_reviews WHERE user_id = $1 AND title_id = $2 LIMIT 1)
      RETURNING id`,
    [userId, titleId],
  );
}

export function deleteReviewRow(db: Queryable, reviewId: string): Promise<ReviewReference> {
  return querySingleRow(
    db,
    'DELETE FROM reviews WHERE id = $1 RETURNING id, title_id AS "titleId"',
    [reviewId],
  );
}
