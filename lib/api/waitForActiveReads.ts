import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/**
 * Resolves once the reads in flight under `queryKey` have settled. Such a read may predate a write,
 * and would erase that write from the cache on arrival.
 */
export async function waitForActiveReads(queryKey?: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled(queries.map((query) => query.promise));
}
