import { useMutationState, useQuery } from '@tanstack/react-query';

import { feedKeys } from '@/features/feed/queries';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { profileKeys } from '@/features/profile/queries';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { waitForActiveReads } from '@/lib/api/waitForActiveReads';
import { getCurrentUser } from '@/lib/auth/session';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { followeeIdsQueryOptions, followKeys } from './queries';

export const FOLLOW_MUTATION_KEY = ['follow'];

async function saveFollow(userId: string, shouldFollow: boolean): Promise<void> {
  const viewerId = getCurrentUser()?.id;
  const options = { params: { path: { id: userId } } };
  await unwrapResponse(
    shouldFollow
      ? api.PUT('/users/{id}/follow', options)
      : api.DELETE('/users/{id}/follow', options),
  );
  await waitForActiveReads(followKeys.followeeIds);
  if (getCurrentUser()?.id !== viewerId) return;

  queryClient.setQueryData(followeeIdsQueryOptions.queryKey, (followeeIds) => {
    const otherIds = followeeIds?.filter((id) => id !== userId);
    return shouldFollow ? otherIds?.concat(userId) : otherIds;
  });
  void queryClient.invalidateQueries({ queryKey: profileKeys.all });
  void queryClient.invalidateQueries({ queryKey: feedKeys.following });
  // An open list keeps its rows, so that the tap can be undone.
  void queryClient.invalidateQueries({ queryKey: followKeys.lists, refetchType: 'none' });
}

/** Returns whether the viewer follows `userId`, with any unconfirmed tap applied. */
export function useFollow(userId: string) {
  const isSignedIn = useCurrentUser() !== null;
  const { data: followeeIds, isLoading } = useQuery({
    ...followeeIdsQueryOptions,
    enabled: isSignedIn,
  });

  const mutationKey = [...FOLLOW_MUTATION_KEY, userId];
  const { mutate } = useOnlineMutation({
    mutationKey,
    mutationFn: (shouldFollow: boolean) => saveFollow(userId, shouldFollow),
    // Mutations of one scope run in series, so the last tap is also the last write.
    scope: { id: `follow:${userId}` },
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables === true,
  });

  const isFollowing =
    isSignedIn && (pendingValues.at(-1) ?? followeeIds?.includes(userId) ?? false);
  return { isFollowing, isLoading, toggleFollow: () => mutate(!isFollowing) };
}
