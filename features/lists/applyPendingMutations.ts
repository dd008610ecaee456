import type { Schemas } from '@/lib/api/types';
import { isMutationOfKind, type QueuedMutation } from '@/lib/offline/mutationDefinition';

import {
  clearRatingMutation,
  removeListItemMutation,
  reorderListMutation,
  saveListItemMutation,
  setRatingMutation,
  titleMutations,
  type TitlePayload,
} from './mutations';
import { orderItems } from './orderItems';
import { isSystemListId } from './systemLists';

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

/** Matches the additions, removals and field changes of the items of `listId`. */
export function isItemMutation(mutation: QueuedMutation, listId: string): boolean {
  const isItemEdit =
    isMutationOfKind(mutation, saveListItemMutation) ||
    isMutationOfKind(mutation, removeListItemMutation);
  return isItemEdit && mutation.payload.listId === listId;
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

function indexItems(items: ListItem[]): Map<string, ListItem> {
  return new Map(items.map((item) => [item.titleId, item]));
}

/** Appends each new item. */
function applyMutationsInOrder(
  items: ListItem[],
  mutations: QueuedMutation[],
  context: ListContext,
): ListItem[] {
  let itemsByTitleId = indexItems(items);
  for (const mutation of mutations) {
    if (isTitleMutation(mutation)) {
      const titleId = mutation.payload.title.id;
      const item = applyMutationToItem(itemsByTitleId.get(titleId) ?? null, mutation, context);
      if (item) itemsByTitleId.set(titleId, item);
      else itemsByTitleId.delete(titleId);
    } else if (
      isMutationOfKind(mutation, reorderListMutation) &&
      mutation.payload.listId === context.listId
    ) {
      itemsByTitleId = indexItems(
        orderItems([...itemsByTitleId.values()], mutation.payload.titleIds),
      );
    }
  }
  return [...itemsByTitleId.values()];
}

/**
 * Overlays `mutations` on the items of a list. Pure and idempotent. It leaves `position` as it is,
 * so screens number the items by index.
 */
export function applyPendingMutations(
  items: ListItem[],
  mutations: QueuedMutation[],
  context: ListContext,
): ListItem[] {
  if (mutations.length === 0) return items;
  if (!isSystemListId(context.listId, context.user))
    return applyMutationsInOrder(items, mutations, context);

  // A system list starts with its newest item.
  return applyMutationsInOrder([...items].reverse(), mutations, context).reverse();
}
