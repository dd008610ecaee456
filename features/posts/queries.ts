import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';

export type Post = Schemas['Post'];

export const postKeys = {
  all: ['posts'] as const,
  joined: ['posts', 'joined'] as const,
  community: (communityId: string) => ['posts', 'community', communityId] as const,
  detail: (postId: string) => ['posts', 'detail', postId] as const,
};

export const joinedPostsQueryOptions = createPagedQueryOptions(postKeys.joined, (cursor, signal) =>
  unwrapResponse(api.GET('/me/community-posts', { params: { query: { cursor } }, signal })),
);

export function getCommunityPostsQueryOptions(id: string) {
  return createPagedQueryOptions(postKeys.community(id), (cursor, signal) =>
    unwrapResponse(
      api.GET('/communities/{id}/posts', { params: { path: { id }, query: { cursor } }, signal }),
    ),
  );
}

export function getPostQueryOptions(id: string) {
  return queryOptions({
    queryKey: postKeys.detail(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/posts/{id}', { params: { path: { id } }, signal })),
  });
}
