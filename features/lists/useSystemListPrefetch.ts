import { useQuery } from '@tanstack/react-query';

import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { getOwnItemsQueryOptions, ownListsQueryOptions } from './queries';

/** Loads both system lists at sign-in and keeps them fresh, so that they are there offline. */
export function useSystemListPrefetch(): void {
  const user = useCurrentUser();
  useQuery({ ...ownListsQueryOptions, enabled: user !== null, notifyOnChangeProps: [] });
  useQuery({ ...getOwnItemsQueryOptions(user?.watchedListId), notifyOnChangeProps: [] });
  useQuery({ ...getOwnItemsQueryOptions(user?.watchlistId), notifyOnChangeProps: [] });
}
