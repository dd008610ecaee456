import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { prefetchCustomLists } from './prefetchCustomLists';
import { getOwnItemsQueryOptions, ownListsQueryOptions } from './queries';

/** Loads the user's lists at sign-in and keeps them fresh, so that they are there offline. */
export function useOwnListPrefetch(): void {
  const user = useCurrentUser();
  const { data: lists, dataUpdatedAt } = useQuery({
    ...ownListsQueryOptions,
    enabled: user !== null,
  });
  useQuery({ ...getOwnItemsQueryOptions(user?.watchedListId), notifyOnChangeProps: [] });
  useQuery({ ...getOwnItemsQueryOptions(user?.watchlistId), notifyOnChangeProps: [] });

  // `dataUpdatedAt` repeats a failed prefetch after a refetch that returns equal `lists`.
  useEffect(() => {
    const controller = new AbortController();
    if (lists) void prefetchCustomLists(lists, controller.signal);
    return () => controller.abort();
  }, [lists, dataUpdatedAt]);
}
