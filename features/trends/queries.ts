import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';

/** Without `weekOf`, reads the latest recap. */
export function getTrendsQueryOptions(weekOf?: string) {
  return queryOptions({
    queryKey: ['trends', weekOf ?? 'latest'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/trends', { params: { query: { weekOf } }, signal })),
  });
}
