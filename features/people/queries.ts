import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';

export function getPersonQueryOptions(personId: string) {
  return queryOptions({
    queryKey: ['people', 'detail', personId],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/people/{id}', { params: { path: { id: personId } }, signal })),
  });
}
