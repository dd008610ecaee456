import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

import { getOwnItemsQueryOptions } from './queries';

type List = Schemas['List'];

/** An item takes about 570 bytes, so this many fill 3.4 MB of the 4 MB persisted cache. */
export const MAX_PREFETCHED_ITEM_COUNT = 6000;

/** Returns the custom lists that fit beside the system lists, most recently changed first. */
export function selectPrefetchedLists(lists: List[]): List[] {
  const listsByPriority = [...lists].sort(
    (left, right) =>
      Number(right.isSystem) - Number(left.isSystem) ||
      Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  );
  const selectedLists: List[] = [];
  let remainingItemCount = MAX_PREFETCHED_ITEM_COUNT;
  for (const list of listsByPriority) {
    if (list.isSystem || list.itemCount <= remainingItemCount) {
      remainingItemCount -= list.itemCount;
      selectedLists.push(list);
    }
  }
  return selectedLists.filter((list) => !list.isSystem);
}

function shouldFetchItems(list: List, isPrefetched: boolean): boolean {
  const state = queryClient.getQueryState(getOwnItemsQueryOptions(list.id).queryKey);
  if (!state?.data) return isPrefetched;
  return state.data.length !== list.itemCount || state.dataUpdatedAt < Date.parse(list.updatedAt);
}

/** Loads missing and outdated items one list at a time, so that screens' requests are not delayed. */
export async function prefetchCustomLists(lists: List[], signal: AbortSignal): Promise<void> {
  const prefetchedLists = selectPrefetchedLists(lists);
  for (const list of lists) {
    if (signal.aborted) return;
    if (!list.isSystem && shouldFetchItems(list, prefetchedLists.includes(list))) {
      await queryClient.prefetchQuery({ ...getOwnItemsQueryOptions(list.id), staleTime: 0 });
    }
  }
}
