import { executeStatement, queryRows, querySingleRow, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import type { Edit } from '../sync/schemas.ts';
import type { ReviewDraft } from './schemas.ts';

type DraftFields = Pick<ReviewDraft, 'ratingScore' | 'body' | 'spoiler'>;

/** Selects `reviewDraftSchema` from `review_drafts`, for the locale in $2. */
const DRAFT_COLUMNS = `
  title_id AS "titleId",
  'draft' AS status,
  half_stars / 2.0 AS "ratingScore",
  body,
  spoiler,
  coalesce(updated_at, 'epoch') AS "updatedAt",
  (SELECT summary FROM localized_titles($2) WHERE id = title_id) AS title`;

/** Returns a draft whose fields are all null if the viewer has saved none. */
export function getReviewDraft(
  db: Queryable,
  viewer: Viewer,
  titleId: string,
): Promise<ReviewDraft> {
  return querySingleRow(
    db,
    `SELECT ${DRAFT_COLUMNS}
       FROM (VALUES ($1::uuid, $3::uuid)) AS requested (user_id, title_id)
       LEFT JOIN review_drafts USING (user_id, title_id)`,
    [viewer.id, viewer.locale, titleId],
  );
}

/** Returns the viewer's drafts that have content, most recently edited first. */
export async function listReviewDrafts(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<ReviewDraft>> {
  const rows = await queryRows<ReviewDraft>(
    db,
    `SELECT ${DRAFT_COLUMNS}
       FROM review_drafts
      WHERE user_id = $1
        AND (half_stars IS NOT NULL OR body <> '' OR spoiler IS NOT NULL)
        AND (updated_at, title_id) < ($3, $4)
      ORDER BY updated_at DESC, title_id DESC
      LIMIT $5`,
    [viewer.id, viewer.locale, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, (draft) => ({ time: draft.updatedAt, id: draft.titleId }));
}

/** Writes each field that `changes` has, unless a later edit has written it. */
export async function saveReviewDraft(
  db: Queryable,
  { userId, editedAt }: Edit,
  titleId: string,
  changes: Partial<DraftFields>,
): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO review_drafts (user_id, title_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, titleId],
  );
  if (changes.ratingScore !== undefined) {
    await executeStatement(
      db,
      `UPDATE review_drafts SET half_stars = $4::real * 2, half_stars_edited_at = $3
        WHERE user_id = $1 AND title_id = $2 AND half_stars_edited_at <= $3`,
      [userId, titleId, editedAt, changes.ratingScore],
    );
  }
  if (changes.body !== undefined) {
    await executeStatement(
      db,
      `UPDATE review_drafts SET body = $4, body_edited_at = $3
        WHERE user_id = $1 AND title_id = $2 AND body_edited_at <= $3`,
      [userId, titleId, editedAt, changes.body],
    );
  }
  if (changes.spoiler !== undefined) {
    await executeStatement(
      db,
      `UPDATE review_drafts SET spoiler = $4, spoiler_edited_at = $3
        WHERE user_id = $1 AND title_id = $2 AND spoiler_edited_at <= $3`,
      [userId, titleId, editedAt, changes.spoiler],
    );
  }
}

export function clearReviewDraft(db: Queryable, edit: Edit, titleId: string): Promise<void> {
  return saveReviewDraft(db, edit, titleId, { ratingScore: null, body: null, spoiler: null });
}
