import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { setContentPublic } from '../contents/queries.ts';
import { clearRating } from '../ratings/service.ts';
import type { Edit } from '../sync/schemas.ts';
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
  const list = requireFound(await findListRecord(db, userId, listId), `listId=${listId}`);
  if (list.userId !== userId) {
    throw new HttpError(403, 'forbidden', `listId=${listId} belongs to another user`);
  }
  return list;
}

export async function updateList(
  db: Queryable,
  { userId, editedAt }: Edit,
  listId: string,
  changes: ListChanges,
): Promise<void> {
  const list = await requireOwnList(db, userId, listId);
  if (list.isSystem && changes.name !== undefined) {
    throw new HttpError(409, 'system_list_locked', `listId=${listId} is a system list`);
  }
  if (changes.isPublic !== undefined && (await recordVisibilityEdit(db, listId, editedAt))) {
    await setContentPublic(db, listId, changes.isPublic);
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

  await setItemPresent(db, itemEdit, changes.addedAt);
  if (changes.note !== undefined) await setItemNote(db, itemEdit, changes.note);
  if (changes.watchedOn !== undefined) await setItemWatchedOn(db, itemEdit, changes.watchedOn);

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
}
