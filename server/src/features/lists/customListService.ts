import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { LIMITS } from '../../limits.ts';
import type { Locale } from '../../locales.ts';
import { insertContent, isContentDeleted, markContentDeleted } from '../contents/queries.ts';
import type { Edit } from '../sync/schemas.ts';
import {
  copyItems,
  countCustomLists,
  deleteListRow,
  insertList,
  recordOrderEdit,
  setItemOrder,
} from './customListQueries.ts';
import { findList } from './queries.ts';
import type { List, ListCopy, NewList } from './schemas.ts';
import { enforceItemLimit, requireOwnCustomList, updateList } from './service.ts';

interface ListIdentity {
  id: string;
  language: Locale;
}

/** Returns false, changing nothing, if `id` is taken. The user's lock keeps the count exact. */
async function createList(
  db: Queryable,
  edit: Edit,
  { id, language }: ListIdentity,
  fields: NewList,
): Promise<boolean> {
  const { userId } = edit;
  if (!(await insertContent(db, { id, type: 'list', userId, language }))) return false;

  const { maxCount } = LIMITS.customLists;
  const listCount = await countCustomLists(db, userId);
  if (listCount >= maxCount) {
    throw new HttpError(
      409,
      'list_limit_reached',
      `listCount=${listCount} has reached maxCount=${maxCount}`,
    );
  }
  await insertList(db, userId, id, fields);
  await updateList(db, edit, id, fields);
  return true;
}

export async function saveList(
  db: Queryable,
  edit: Edit,
  identity: ListIdentity,
  fields: NewList,
): Promise<void> {
  const isCreated = await createList(db, edit, identity, fields);
  if (!isCreated) await updateList(db, edit, identity.id, fields);
}

/** The description and notes are the source author's text, so the copy has neither. */
export async function copyList(
  db: Queryable,
  edit: Edit,
  sourceListId: string,
  copy: ListCopy & ListIdentity,
): Promise<void> {
  const viewer = { id: edit.userId, locale: copy.language };
  const source = requireFound(await findList(db, viewer, sourceListId), `listId=${sourceListId}`);
  const { targetCount, genre, year } = source;
  const template =
    source.template === 'watched' || source.template === 'want' ? 'blank' : source.template;

  if (await createList(db, edit, copy, { name: copy.name, template, targetCount, genre, year })) {
    await enforceItemLimit(copy.id, () => copyItems(db, sourceListId, copy.id));
  }
}

/** Succeeds for a list that the user has already deleted. */
export async function deleteList(db: Queryable, userId: string, listId: string): Promise<void> {
  if (await isContentDeleted(db, { id: listId, type: 'list', userId })) return;

  await requireOwnCustomList(db, userId, listId);
  await markContentDeleted(db, listId);
  await deleteListRow(db, listId);
}

export async function reorderList(
  db: Queryable,
  { userId, editedAt }: Edit,
  listId: string,
  titleIds: string[],
): Promise<void> {
  await requireOwnCustomList(db, userId, listId);
  if (await recordOrderEdit(db, listId, editedAt)) await setItemOrder(db, listId, titleIds);
}

/** Checks ownership again, because a repeated idempotency key skips the write and its checks. */
export async function getOwnCustomList(
  db: Queryable,
  userId: string,
  viewer: Viewer,
  listId: string,
): Promise<List> {
  await requireOwnCustomList(db, userId, listId);
  return requireFound(await findList(db, viewer, listId), `listId=${listId}`);
}
