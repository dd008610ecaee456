import type { QueryKey } from '@tanstack/react-query';

import { getTitleQueryOptions, titleKeys } from '@/features/titles/queries';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { getCurrentUser } from '@/lib/auth/session';

import { getOwnItemsQueryOptions, listKeys, ownListsQueryOptions } from './queries';

/** Leaves every other item's identity unchanged, so that only this one is rendered and persisted. */
function writeSystemListItem(
  listId: string | undefined,
  titleId: string,
  newItem: Schemas['ListItem'] | null,
): void {
  queryClient.setQueryData(getOwnItemsQueryOptions(listId).queryKey, (items) => {
    if (!items) return undefined;

    const oldItem = items.find((item) => item.titleId === titleId);
    if (oldItem && newItem) return items.map((item) => (item === oldItem ? newItem : item));
    if (oldItem) return items.filter((item) => item !== oldItem);
    return newItem ? [newItem, ...items] : undefined;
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
  writeSystemListItem(user?.watchedListId, titleId, state.watchedItem);
  writeSystemListItem(user?.watchlistId, titleId, state.watchlistItem);
  queryClient.setQueryData(
    getTitleQueryOptions(titleId).queryKey,
    (title) =>
      title && { ...title, viewerScore: score, avgRating, ratingCount, ratingDistribution },
  );
}

export function writeOwnList(newList: Schemas['List']): void {
  queryClient.setQueryData(ownListsQueryOptions.queryKey, (lists) =>
    lists?.map((list) => (list.id === newList.id ? newList : list)),
  );
}
