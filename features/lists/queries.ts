import { queryOptions, replaceEqualDeep, skipToken } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { api, unwrapResponse } from '@/lib/api/client';
import { LIMITS } from '@/lib/api/generated/limits';
import { createPagedQueryOptions, fetchAllPages } from '@/lib/api/pagination';
import { queryClient, transientQueryOptions } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

type ListItem = Schemas['ListItem'];

/** Local edits update the cache, so a refetch only brings edits from other devices. */
const OWN_ITEMS_STALE_TIME_MS = minutesToMilliseconds(5);

export const listKeys = {
  all: ['lists'] as const,
  own: ['lists', 'own'] as const,
  ownItems: (listId: string | undefined) => ['lists', 'ownItems', listId] as const,
  containing: (titleId: string) => ['lists', 'containing', titleId] as const,
  public: ['lists', 'public'] as const,
  details: ['lists', 'detail'] as const,
  detail: (listId: string) => ['lists', 'detail', listId] as const,
  pagedItems: (listId: string) => ['lists', 'pagedItems', listId] as const,
};

export const ownListsQueryOptions = queryOptions({
  queryKey: listKeys.own,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/lists', { signal }))).items,
  meta: { persistence: 'priority' },
});

/** The ids of the user's lists that contain `titleId`. */
export function getContainingListIdsQueryOptions(titleId: string) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: listKeys.containing(titleId),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/lists', { params: { query: { titleId } }, signal })),
    select: (page) => page.items.map((list) => list.id),
  });
}

function fetchItemPage(
  id: string,
  query: { cursor?: string; limit?: number },
  signal: AbortSignal,
) {
  return unwrapResponse(api.GET('/lists/{id}/items', { params: { path: { id }, query }, signal }));
}

async function fetchOwnItems(listId: string, signal: AbortSignal): Promise<ListItem[]> {
  const limit = LIMITS.listItems.maxPageSize;
  const items = await fetchAllPages((cursor) => fetchItemPage(listId, { cursor, limit }, signal));

  const cachedItems = queryClient.getQueryData<ListItem[]>(listKeys.ownItems(listId)) ?? [];
  const cachedItemsByTitleId = new Map(cachedItems.map((item) => [item.titleId, item]));
  return items.map((item) => replaceEqualDeep(cachedItemsByTitleId.get(item.titleId), item));
}

/** Every item of one of the user's lists. `listId` is undefined for a visitor. */
export function getOwnItemsQueryOptions(listId: string | undefined) {
  return queryOptions({
    queryKey: listKeys.ownItems(listId),
    queryFn: listId === undefined ? skipToken : ({ signal }) => fetchOwnItems(listId, signal),
    staleTime: OWN_ITEMS_STALE_TIME_MS,
    // The default matches items by index, so one insertion would copy, re-render and persist all
    // later items. `fetchOwnItems` matches them by id instead.
    structuralSharing: false,
    meta: { persistence: 'priority' },
  });
}

export function getListQueryOptions(id: string) {
  return queryOptions({
    queryKey: listKeys.detail(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/lists/{id}', { params: { path: { id } }, signal })),
  });
}

export function getPagedItemsQueryOptions(listId: string) {
  return createPagedQueryOptions(listKeys.pagedItems(listId), (cursor, signal) =>
    fetchItemPage(listId, { cursor }, signal),
  );
}
