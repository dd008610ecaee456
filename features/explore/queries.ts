import { queryOptions } from '@tanstack/react-query';

import type { BrowseFilters } from '@/features/titles/browseFilters';
import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';

export const titleFacetsQueryOptions = queryOptions({
  queryKey: ['titles', 'facets'],
  queryFn: ({ signal }) => unwrapResponse(api.GET('/catalog/facets', { signal })),
});

export function getBrowseQueryOptions(filters: BrowseFilters) {
  return createPagedQueryOptions(['titles', 'browse', filters], (cursor, signal) =>
    unwrapResponse(
      api.GET('/catalog/titles', { params: { query: { ...filters, cursor } }, signal }),
    ),
  );
}
