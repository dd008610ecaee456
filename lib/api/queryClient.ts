import { QueryClient } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { isTransientError, isUnauthorizedError } from './ApiError';

const DEFAULT_STALE_TIME_MS = minutesToMilliseconds(1);
const MAX_READ_RETRIES = 1;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** How long the persisted cache keeps this query. See `lib/offline/persistedCache.ts`. */
      persistence?: 'none' | 'default' | 'priority';
    };
  }
}

function shouldRetryRead(failureCount: number, error: Error): boolean {
  // A 401 clears the token, so public content loads on the retry.
  return failureCount < MAX_READ_RETRIES && (isTransientError(error) || isUnauthorizedError(error));
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: DEFAULT_STALE_TIME_MS,
      // The persisted cache evicts by size; a time limit would drop pages that are needed offline.
      gcTime: Infinity,
      retry: shouldRetryRead,
    },
    // Online-only writes fail at once instead of pausing until the connection returns.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Spread into the options of a query that is useless offline, such as search results. */
export const transientQueryOptions = {
  gcTime: DEFAULT_STALE_TIME_MS,
  meta: { persistence: 'none' },
} as const;

/** Unlike `queryClient.clear()`, this also removes the data from mounted screens. */
export function clearQueryCache(): void {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.getAll()) {
    query.reset();
    if (query.getObserversCount() === 0) queryCache.remove(query);
  }
}
