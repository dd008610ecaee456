import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';

export function getCommentsKey(contentId: string) {
  return ['comments', contentId];
}

export function getThreadsQueryOptions(contentId: string) {
  return createPagedQueryOptions([...getCommentsKey(contentId), 'threads'], (cursor, signal) =>
    unwrapResponse(
      api.GET('/contents/{id}/comments', {
        params: { path: { id: contentId }, query: { cursor } },
        signal,
      }),
    ),
  );
}

export function getEngagementQueryOptions(contentId: string) {
  return queryOptions({
    queryKey: [...getCommentsKey(contentId), 'engagement'],
    // Without the abort signal, leaving the screen does not cancel a count that other screens need.
    queryFn: () =>
      unwrapResponse(api.GET('/contents/{id}/engagement', { params: { path: { id: contentId } } })),
  });
}
