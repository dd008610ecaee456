import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { transientQueryOptions } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

export type Community = Schemas['Community'];

export const communityKeys = {
  all: ['communities'] as const,
  lists: ['communities', 'list'] as const,
  joined: ['communities', 'list', 'joined'] as const,
  members: (communityId: string) => ['communities', 'members', communityId] as const,
};

function fetchCommunities(query: { query?: string; cursor?: string }, signal: AbortSignal) {
  return unwrapResponse(api.GET('/communities', { params: { query }, signal }));
}

export const allCommunitiesQueryOptions = createPagedQueryOptions(
  [...communityKeys.lists, 'all'],
  (cursor, signal) => fetchCommunities({ cursor }, signal),
);

export const joinedCommunitiesQueryOptions = createPagedQueryOptions(
  communityKeys.joined,
  (cursor, signal) =>
    unwrapResponse(api.GET('/me/communities', { params: { query: { cursor } }, signal })),
);

export function getCommunitySearchQueryOptions(query: string) {
  return infiniteQueryOptions({
    ...createPagedQueryOptions([...communityKeys.lists, 'search', query], (cursor, signal) =>
      fetchCommunities({ query, cursor }, signal),
    ),
    ...transientQueryOptions,
    placeholderData: keepPreviousData,
  });
}

export function getCommunityQueryOptions(id: string) {
  return queryOptions({
    queryKey: [...communityKeys.all, 'detail', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/communities/{id}', { params: { path: { id } }, signal })),
  });
}

export function getMembersQueryOptions(id: string) {
  return createPagedQueryOptions(communityKeys.members(id), (cursor, signal) =>
    unwrapResponse(
      api.GET('/communities/{id}/members', { params: { path: { id }, query: { cursor } }, signal }),
    ),
  );
}

export function getBannedUsersQueryOptions(id: string) {
  return createPagedQueryOptions([...communityKeys.all, 'bans', id], (cursor, signal) =>
    unwrapResponse(
      api.GET('/communities/{id}/bans', { params: { path: { id }, query: { cursor } }, signal }),
    ),
  );
}
