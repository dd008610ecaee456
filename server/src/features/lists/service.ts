import { isConstraintViolation, type Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { LIMITS } from '../../limits.ts';
import { setContentPublic } from '../contents/queries.ts';
import { requireOwnContent } from '../contents/service.ts';
import { clearRating } from '../ratings/service.ts';
import type { Edit } from '../sync/schemas.ts';
import { markListUpdated, updateListFields } from './customListQueries.ts';
import { setItemAbsent, setItemNote, setItemPresent, setItemWatchedOn } from './itemQueries.ts';
import {
  findListRecord,
  getSystemListIds,
  recordVisibilityEdit,
  type ListRecord,
} from './queries.ts';
import type { ListChanges, ListItemChanges } from './schemas.ts';

interface ItemKey {
  listId: string;
  titleId: string;
}

async function requireOwnList(db: Queryable, userId: string, listId: string): Promise<ListRecord> {
  await requireOwnContent(db, { id: listId, type: 'list', userId });
  return requireFound(await findListRecord(db, userId, listId), `listId=${listId}`);
}

export async function requireOwnCustomList(
  db: Queryable,
  userId: string,
  listId: string,
): Promise<void> {
  const list = await requireOwnList(db, userId, listId);
  if (list.isSystem) {
    throw new HttpError(409, 'system_list_locked', `listId=${listId} is a system list`);
  }
}

/** Runs `insertItems`, and throws a 409 if it takes a custom list over the item limit. */
export async function enforceItemLimit(
  listId: string,
  insertItems: () => Promise<void>,
): Promise<void> {
  try {
    await insertItems();
  } catch (error) {
    if (!isConstraintViolation(error, 'custom_list_item_limit')) throw error;
    const detail = `listId=${listId} would exceed maxCount=${LIMITS.listItems.maxCount} items`;
    throw new HttpError(409, 'list_item_limit_reached', detail);
  }
}

/** A system list accepts only `isPublic`. */
export async function updateList(
  db: Queryable,
  { userId, editedAt }: Edit,
  listId: string,
  { isPublic, ...fields }: ListChanges,
): Promise<void> {
  if (Object.keys(fields).length > 0) {
    await requireOwnCustomList(db, userId, listId);
    await updateListFields(db, listId, editedAt, fields);
  } else {
    await requireOwnList(db, userId, listId);
  }
  if (isPublic !== undefined && (await recordVisibilityEdit(db, listId, editedAt))) {
    await setContentPublic(db, listId, isPublic);
  }
}

/** Adds the item if it is absent. Any write to Watched takes the title off Want to Watch. */
export async function saveListItem(
  db: Queryable,
  { userId, editedAt }: Edit,
  { listId, titleId }: ItemKey,
  changes: ListItemChanges,
): Promise<void> {
  const list = await requireOwnList(db, userId, listId);
  const itemEdit = { listId, titleId, editedAt };

  await enforceItemLimit(listId, () => setItemPresent(db, itemEdit, changes.addedAt));
  if (changes.note !== undefined) await setItemNote(db, itemEdit, changes.note);
  if (changes.watchedOn !== undefined) await setItemWatchedOn(db, itemEdit, changes.watchedOn);
  if (!list.isSystem) await markListUpdated(db, listId);

  if (list.template === 'watched') {
    const { watchlistId } = await getSystemListIds(db, userId);
    await setItemAbsent(db, { listId: watchlistId, titleId, editedAt });
  }
}

/** Removing a title from Watched also clears its rating, so no title is rated but unwatched. */
export async function removeListItem(
  db: Queryable,
  edit: Edit,
  { listId, titleId }: ItemKey,
): Promise<void> {
  const list = await requireOwnList(db, edit.userId, listId);
  if (list.template === 'watched') await clearRating(db, edit, titleId);
  await setItemAbsent(db, { listId, titleId, editedAt: edit.editedAt });
  if (!list.isSystem) await markListUpdated(db, listId);
}
