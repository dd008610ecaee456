import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

const POLL_INTERVAL_MS = 700;
const BACKGROUND_POLL_INTERVAL_MS = 2000;

export const importKeys = {
  list: ['imports', 'list'] as const,
  detail: (importId: string) => ['imports', 'detail', importId] as const,
  notices: (importId: string) => ['imports', 'notices', importId] as const,
};

function isImportRunning(record?: Schemas['Import']): boolean {
  return record?.status === 'parsing' || record?.status === 'importing';
}

export const importsQueryOptions = queryOptions({
  queryKey: importKeys.list,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/imports', { signal }))).items,
  refetchInterval: ({ state }) =>
    state.data?.some(isImportRunning) ? BACKGROUND_POLL_INTERVAL_MS : false,
});

export function getImportQueryOptions(id: string) {
  return queryOptions({
    queryKey: importKeys.detail(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/imports/{id}', { params: { path: { id } }, signal })),
    staleTime: 0,
    refetchInterval: ({ state }) => (isImportRunning(state.data) ? POLL_INTERVAL_MS : false),
  });
}

export function getNoticesQueryOptions(id: string) {
  return createPagedQueryOptions(importKeys.notices(id), (cursor, signal) =>
    unwrapResponse(
      api.GET('/imports/{id}/notices', { params: { path: { id }, query: { cursor } }, signal }),
    ),
  );
}

export function getAmbiguousEntriesQueryOptions(id: string) {
  return createPagedQueryOptions(['imports', 'ambiguousEntries', id], (cursor, signal) =>
    unwrapResponse(
      api.GET('/imports/{id}/ambiguous-entries', {
        params: { path: { id }, query: { cursor } },
        signal,
      }),
    ),
  );
}

export function getDiaryEntriesQueryOptions(id: string) {
  return createPagedQueryOptions(['imports', 'diaryEntries', id], (cursor, signal) =>
    unwrapResponse(
      api.GET('/imports/{id}/diary-entries', {
        params: { path: { id }, query: { cursor } },
        signal,
      }),
    ),
  );
}

/** Puts `record` first in the cached list of imports. */
export function writeListedImport(record: Schemas['Import']): void {
  queryClient.setQueryData(importsQueryOptions.queryKey, (records = []) => [
    record,
    ...records.filter(({ id }) => id !== record.id),
  ]);
}
