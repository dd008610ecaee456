import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '@/components/QueryView';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { isConnectionError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/lib/api/useIsOnline';

import { createCachedTitleSearch } from './cachedTitleSearch';
import { getTitleSearchQueryOptions } from './queries';

export const SEARCH_DEBOUNCE_MS = 200;

export type TitleSearch = QueryState<Schemas['TitleSummary'][]> & {
  /** True when `data` comes from cached titles instead of the whole catalog. */
  isLocal: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
};

/** Searches the catalog as `text` is typed, or the cached titles when the server is unreachable. */
export function useTitleSearch(text: string): TitleSearch {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const hasQuery = query !== '';
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(
    {
      ...getTitleSearchQueryOptions(query),
      enabled: hasQuery && isOnline,
    },
  );

  const isLocal = hasQuery && (!isOnline || isConnectionError(error));
  const searchCachedTitles = useMemo(() => {
    if (!isLocal) {
      return undefined;
    }
    const cachedQueries = queryClient.getQueryCache().getAll();
    return createCachedTitleSearch(cachedQueries.map(({ state }) => state.data));
  }, [isLocal, queryClient]);
  const localTitles = useMemo(() => searchCachedTitles?.(query), [searchCachedTitles, query]);

  return {
    data: localTitles ?? data,
    error,
    refetch,
    isLocal,
    hasNextPage: hasNextPage && !isLocal,
    isFetchingNextPage,
    fetchNextPage,
  };
}
