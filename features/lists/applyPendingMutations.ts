import type { Schemas } from '@/lib/api/types';
import { isMutationOfKind, type QueuedMutation } from '@/lib/offline/mutationDefinition';

import {
  clearRatingMutation,
  removeListItemMutation,
  saveListItemMutation,
  setRatingMutation,
  titleMutations,
  updateListMutation,
  type TitlePayload,
} from './mutations';

type ListItem = Schemas['ListItem'];

/** The list being drawn, and the system lists whose rules affect it. */
interface ListContext {
  listId: string;
  user: Pick<Schemas['CurrentUser'], 'watchedListId' | 'watchlistId'>;
}

export function isTitleMutation(
  mutation: QueuedMutation,
): mutation is QueuedMutation<TitlePayload> {
  return titleMutations.some((definition) => definition.kind === mutation.kind);
}

export function isMutationOfTitle(mutation: QueuedMutation, titleId: string): boolean {
  return isTitleMutation(mutation) && mutation.payload.title.id === titleId;
}

function createPendingItem({ payload, createdAt }: QueuedMutation<TitlePayload>): ListItem {
  const { title } = payload;
  const addedAt = new Date(createdAt).toISOString();
  return { titleId: title.id, title, addedAt, position: 1, note: '', watchedOn: null, score: null };
}

/** Mirrors the server's rules for one title in one list. Null means that the title is absent. */
export function applyMutationToItem(
  item: ListItem | null,
  mutation: QueuedMutation,
  { listId, user }: ListContext,
): ListItem | null {
  if (isMutationOfKind(mutation, setRatingMutation)) {
    const { score } = mutation.payload;
    if (listId === user.watchlistId) return null;
    if (listId === user.watchedListId) return { ...(item ?? createPendingItem(mutation)), score };
    return item && { ...item, score };
  }

  if (isMutationOfKind(mutation, saveListItemMutation)) {
    const { listId: editedListId, changes } = mutation.payload;
    if (editedListId === listId) return { ...(item ?? createPendingItem(mutation)), ...changes };
    return editedListId === user.watchedListId && listId === user.watchlistId ? null : item;
  }

  if (isMutationOfKind(mutation, removeListItemMutation)) {
    const { listId: editedListId } = mutation.payload;
    if (editedListId === listId) return null;
    return item && editedListId === user.watchedListId ? { ...item, score: null } : item;
  }

  if (isMutationOfKind(mutation, clearRatingMutation)) return item && { ...item, score: null };
  return item;
}

/** Overlays `mutations` on a system list, whose newest item is first. Pure and idempotent. */
export function applyPendingMutations(
  items: ListItem[],
  mutations: QueuedMutation[],
  context: ListContext,
): ListItem[] {
  if (mutations.length === 0) return items;

  // A Map appends new keys, so it holds the items oldest first.
  const itemsByTitleId = new Map([...items].reverse().map((item) => [item.titleId, item]));
  for (const mutation of mutations.filter(isTitleMutation)) {
    const titleId = mutation.payload.title.id;
    const item = applyMutationToItem(itemsByTitleId.get(titleId) ?? null, mutation, context);
    if (item) itemsByTitleId.set(titleId, item);
    else itemsByTitleId.delete(titleId);
  }
  return [...itemsByTitleId.values()].reverse();
}

export function applyPendingListChanges(
  list: Schemas['List'],
  mutations: QueuedMutation[],
): Schemas['List'] {
  return mutations
    .filter((mutation) => isMutationOfKind(mutation, updateListMutation))
    .filter(({ payload }) => payload.listId === list.id)
    .reduce((changedList, { payload }) => ({ ...changedList, ...payload.changes }), list);
}
