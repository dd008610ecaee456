import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';

export type FollowListName = 'followers' | 'following';

export const followKeys = {
  followeeIds: ['follows', 'followeeIds'] as const,
  lists: ['follows', 'list'] as const,
};

/** The only source of follow state, so that every button for one user agrees. */
export const followeeIdsQueryOptions = queryOptions({
  queryKey: followKeys.followeeIds,
  queryFn: async ({ signal }) =>
    (await unwrapResponse(api.GET('/me/followee-ids', { signal }))).items,
  meta: { persistence: 'priority' },
});

export const suggestedUsersQueryOptions = queryOptions({
  queryKey: [...followKeys.lists, 'suggested'],
  queryFn: async ({ signal }) =>
    (await unwrapResponse(api.GET('/suggested-users', { signal }))).items,
});

export function getFollowListQueryOptions(id: string, listName: FollowListName) {
  return createPagedQueryOptions([...followKeys.lists, listName, id], (cursor, signal) =>
    unwrapResponse(
      api.GET(`/users/{id}/${listName}`, { params: { path: { id }, query: { cursor } }, signal }),
    ),
  );
}
