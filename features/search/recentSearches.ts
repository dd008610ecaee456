import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getCurrentUser, subscribeToSignOut } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

export const MAX_RECENT_SEARCH_COUNT = 10;
const VISITOR_KEY = 'visitor';

/** The queries of each user id, or of `VISITOR_KEY`, the latest first. */
const useRecentSearchStore = create<Partial<Record<string, string[]>>>()(
  persist(() => ({}), {
    name: 'platea:recentSearches',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function updateOwnQueries(getQueries: (previousQueries: string[]) => string[]): void {
  const userKey = getCurrentUser()?.id ?? VISITOR_KEY;
  useRecentSearchStore.setState((state) => ({ [userKey]: getQueries(state[userKey] ?? []) }));
}

function excludeQuery(queries: string[], excludedQuery: string): string[] {
  return queries.filter((query) => query.toLowerCase() !== excludedQuery.toLowerCase());
}

export function useRecentSearches(): string[] {
  const userKey = useCurrentUser()?.id ?? VISITOR_KEY;
  return useRecentSearchStore((state) => state[userKey]) ?? [];
}

export function saveRecentSearch(searchText: string): void {
  const query = searchText.trim();
  if (query === '') return;
  updateOwnQueries((queries) =>
    [query, ...excludeQuery(queries, query)].slice(0, MAX_RECENT_SEARCH_COUNT),
  );
}

export function removeRecentSearch(query: string): void {
  updateOwnQueries((queries) => excludeQuery(queries, query));
}

export function clearRecentSearches(): void {
  updateOwnQueries(() => []);
}

/** Erases all stored searches at sign-out, whether or not Explore has been opened. */
export function useRecentSearchesCleanup(): void {
  useEffect(() => subscribeToSignOut(() => void useRecentSearchStore.setState({}, true)), []);
}
