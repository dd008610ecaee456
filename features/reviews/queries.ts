import { queryOptions, skipToken } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions, fetchAllPages } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';

export const reviewKeys = {
  own: ['reviews', 'own'] as const,
  drafts: ['reviews', 'drafts'] as const,
  detail: (reviewId: string | undefined) => ['reviews', 'detail', reviewId] as const,
  lists: ['reviews', 'list'] as const,
  titleList: (titleId: string, sort: Schemas['ReviewSort']) =>
    ['reviews', 'list', 'title', titleId, sort] as const,
};

export function getReviewQueryOptions(id: string | undefined) {
  return queryOptions({
    queryKey: reviewKeys.detail(id),
    queryFn:
      id === undefined
        ? skipToken
        : ({ signal }) =>
            unwrapResponse(api.GET('/reviews/{id}', { params: { path: { id } }, signal })),
  });
}

export function getTitleReviewsQueryOptions(id: string, sort: Schemas['ReviewSort']) {
  return createPagedQueryOptions(reviewKeys.titleList(id, sort), (cursor, signal) =>
    unwrapResponse(
      api.GET('/titles/{id}/reviews', {
        params: { path: { id }, query: { sort, cursor } },
        signal,
      }),
    ),
  );
}

/** Tells which titles the user has reviewed, offline too. */
export const ownReviewsQueryOptions = queryOptions({
  queryKey: reviewKeys.own,
  queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/me/reviews', { signal }))).items,
  meta: { persistence: 'priority' },
});

export const reviewDraftsQueryOptions = queryOptions({
  queryKey: reviewKeys.drafts,
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) =>
      unwrapResponse(api.GET('/me/review-drafts', { params: { query: { cursor } }, signal })),
    ),
  meta: { persistence: 'priority' },
});
