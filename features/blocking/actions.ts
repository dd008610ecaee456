import type { Query } from '@tanstack/react-query';

import { followeeIdsQueryOptions } from '@/features/follows/queries';
import { refetchNotifications } from '@/features/notifications/queries';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { discardQueries } from '@/lib/offline/persistedCache';

import { blocksQueryOptions } from './queries';

/** Every response that shows a user or their content contains their id. */
function containsUserId(query: Query, userId: string): boolean {
  return JSON.stringify(query.state.data ?? null).includes(userId);
}

async function removeUserFromCache(userId: string): Promise<void> {
  queryClient.setQueryData(followeeIdsQueryOptions.queryKey, (followeeIds) =>
    followeeIds?.filter((id) => id !== userId),
  );
  // Mounted queries are refetched first, so that their lists keep the scroll offset.
  await queryClient.invalidateQueries({ predicate: (query) => containsUserId(query, userId) });
  await discardQueries((query) => query.state.isInvalidated && containsUserId(query, userId));
}

export async function blockUser(id: string): Promise<void> {
  await unwrapResponse(api.PUT('/users/{id}/block', { params: { path: { id } } }));
  await removeUserFromCache(id);
  void queryClient.invalidateQueries({ queryKey: blocksQueryOptions.queryKey });
  refetchNotifications();
}

export async function unblockUser(id: string): Promise<void> {
  await unwrapResponse(api.DELETE('/users/{id}/block', { params: { path: { id } } }));
  // Any cached response may lack this user's content. Only the list on screen is awaited.
  void queryClient.invalidateQueries();
  await queryClient.refetchQueries(
    { queryKey: blocksQueryOptions.queryKey },
    { cancelRefetch: false },
  );
}
