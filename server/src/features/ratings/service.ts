import { isConstraintViolation, type Queryable } from '../../db/query.ts';
import { HttpError } from '../../http/HttpError.ts';
import { setItemAbsent, setItemPresent } from '../lists/itemQueries.ts';
import { getSystemListIds } from '../lists/queries.ts';
import type { Edit } from '../sync/schemas.ts';
import { upsertRating } from './queries.ts';

/**
 * Rates a title, adds it to Watched and takes it off Want to Watch. The list writes run even if the
 * score loses to a later one, so the result does not depend on the order in which edits arrive.
 */
export async function rateTitle(
  db: Queryable,
  edit: Edit,
  titleId: string,
  score: number,
): Promise<void> {
  const { watchedListId, watchlistId } = await getSystemListIds(db, edit.userId);
  await setItemPresent(db, { listId: watchedListId, titleId, editedAt: edit.editedAt });
  await setItemAbsent(db, { listId: watchlistId, titleId, editedAt: edit.editedAt });
  await upsertRating(db, edit, titleId, score);
}

/** The title stays in Watched. Throws a 409 if a published review depends on the rating. */
export async function clearRating(db: Queryable, edit: Edit, titleId: string): Promise<void> {
  try {
    await upsertRating(db, edit, titleId, null);
  } catch (error) {
    if (!isConstraintViolation(error, 'review_requires_rating')) throw error;
    throw new HttpError(409, 'review_requires_rating', `titleId=${titleId} has a published review`);
  }
}
