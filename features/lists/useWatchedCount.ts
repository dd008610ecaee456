import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { useOwnListItems } from './useOwnLists';

/** Counts the `titleIds` in Watched. Returns null for a visitor and until both have loaded. */
export function useWatchedCount(titleIds: string[] | undefined): number | null {
  const { data: watchedItems } = useOwnListItems(useCurrentUser()?.watchedListId);
  if (!titleIds || !watchedItems) return null;

  const titleIdSet = new Set(titleIds);
  return watchedItems.filter((item) => titleIdSet.has(item.titleId)).length;
}
