import type { QueryKey } from '@tanstack/react-query';

import { removeOwnFeedItem } from '@/features/feed/queries';
import { getTitleQueryOptions, titleKeys } from '@/features/titles/queries';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { getCurrentUser } from '@/lib/auth/session';

import { orderItems } from './orderItems';
import { getOwnItemsQueryOptions, listKeys, ownListsQueryOptions } from './queries';

/** The sync loop refetches invalidated queries once the queue is empty. */
function scheduleRefetch(queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Leaves every other item's identity unchanged, so that only this one is rendered and persisted. */
function writeListItem(
  listId: string | undefined,
  titleId: string,
  newItem: Schemas['ListItem'] | null,
  insertionPoint: 'start' | 'end',
): void {
  queryClient.setQueryData(getOwnItemsQueryOptions(listId).queryKey, (items) => {
    if (!items) return undefined;

    const oldItem = items.find((item) => item.titleId === titleId);
    if (oldItem && newItem) return items.map((item) => (item === oldItem ? newItem : item));
    if (oldItem) return items.filter((item) => item !== oldItem);
    if (!newItem) return undefined;
    return insertionPoint === 'start' ? [newItem, ...items] : [...items, newItem];
  });
}

/** Returns the keys of the queries that `writeTitleState` updates. */
export function getTitleStateQueryKeys(titleId: string): QueryKey[] {
  const user = getCurrentUser();
  return [
    listKeys.ownItems(user?.watchedListId),
    listKeys.ownItems(user?.watchlistId),
    titleKeys.detail(titleId),
  ];
}

export function writeTitleState(state: Schemas['TitleState']): void {
  const { titleId, score, avgRating, ratingCount, ratingDistribution } = state;
  const user = getCurrentUser();
  writeListItem(user?.watchedListId, titleId, state.watchedItem, 'start');
  writeListItem(user?.watchlistId, titleId, state.watchlistItem, 'start');
  // Their `watchedCount` may have changed.
  scheduleRefetch(listKeys.details);
  queryClient.setQueryData(
    getTitleQueryOptions(titleId).queryKey,
    (title) =>
      title && { ...title, viewerScore: score, avgRating, ratingCount, ratingDistribution },
  );
}

export function writeCustomListItem(
  listId: string,
  { titleId, item }: Schemas['ListItemState'],
): void {
  if (queryClient.getQueryData(listKeys.ownItems(listId)))
    writeListItem(listId, titleId, item, 'end');
  // Without cached items, the count and posters come from the list's summary.
  else scheduleRefetch(listKeys.own);
  scheduleRefetch(listKeys.public);
}

export function writeItemOrder(listId: string, titleIds: string[]): void {
  const { queryKey } = getOwnItemsQueryOptions(listId);
  const items = queryClient.setQueryData(
    queryKey,
    (oldItems) => oldItems && orderItems(oldItems, titleIds),
  );
  // The ids differ when another device has added or removed items.
  if (items?.map((item) => item.titleId).join() !== titleIds.join()) scheduleRefetch(queryKey);
  scheduleRefetch(listKeys.public);
}

/** Replaces the list with the same id, or adds `newList`. */
export function writeOwnList(newList: Schemas['List']): void {
  queryClient.setQueryData(ownListsQueryOptions.queryKey, (lists) => {
    if (!lists) return undefined;
    if (!lists.some((list) => list.id === newList.id)) return [newList, ...lists];
    return lists.map((list) => (list.id === newList.id ? newList : list));
  });
  scheduleRefetch(listKeys.public);
  if (!newList.isPublic) removeOwnFeedItem(newList.id);
}

export function writeCreatedList(list: Schemas['List']): void {
  if (list.itemCount === 0) queryClient.setQueryData(listKeys.ownItems(list.id), []);
  writeOwnList(list);
}

export function removeOwnList(listId: string): void {
  queryClient.setQueryData(ownListsQueryOptions.queryKey, (lists) =>
    lists?.filter((list) => list.id !== listId),
  );
  // Unlike removing the query, this also frees its persisted items.
  queryClient.setQueryData(listKeys.ownItems(listId), []);
  queryClient.removeQueries({ queryKey: listKeys.detail(listId) });
  scheduleRefetch(listKeys.public);
  removeOwnFeedItem(listId);
}
