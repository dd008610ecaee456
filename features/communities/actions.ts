import type { InfiniteData } from '@tanstack/react-query';

import { ignoreUnavailableError } from '@/features/contents/ignoreUnavailableError';
import { postKeys } from '@/features/posts/queries';
import { api, unwrapResponse } from '@/lib/api/client';
import type { Page } from '@/lib/api/pagination';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { waitForActiveReads } from '@/lib/api/waitForActiveReads';

import { communityKeys, getCommunityQueryOptions, type Community } from './queries';

/** Updates open lists in place, because a refetch would reorder their rows by member count. */
async function cacheCommunity(community: Community): Promise<void> {
  await waitForActiveReads(communityKeys.all);
  queryClient.setQueryData(getCommunityQueryOptions(community.id).queryKey, community);
  queryClient.setQueriesData<InfiniteData<Page<Community>>>(
    { queryKey: communityKeys.lists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === community.id ? community : item)),
        })),
      },
  );
}

async function refetchCommunities(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: communityKeys.all }),
    // Each post holds its community's name and owner.
    queryClient.invalidateQueries({ queryKey: postKeys.all }),
  ]);
}

export async function saveMembership(id: string, shouldJoin: boolean): Promise<void> {
  const options = { params: { path: { id } } };
  const request = shouldJoin
    ? api.PUT('/communities/{id}/membership', options)
    : api.DELETE('/communities/{id}/membership', options);
  await cacheCommunity(await unwrapResponse(request));
  for (const queryKey of [communityKeys.joined, communityKeys.members(id), postKeys.joined]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export async function createCommunity(id: string, body: Schemas['CommunityFields']): Promise<void> {
  const request = api.PUT('/communities/{id}', { params: { path: { id } }, body });
  await cacheCommunity(await unwrapResponse(request));
  void refetchCommunities();
}

export async function editCommunity(id: string, body: Schemas['CommunityChanges']): Promise<void> {
  const request = api.PATCH('/communities/{id}', { params: { path: { id } }, body });
  await cacheCommunity(await unwrapResponse(request));
  void refetchCommunities();
}

export async function deleteCommunity(id: string): Promise<void> {
  const request = api.DELETE('/communities/{id}', { params: { path: { id } } });
  await unwrapResponse(request).catch(ignoreUnavailableError);
  void refetchCommunities();
}

export async function transferCommunity(id: string, userId: string): Promise<void> {
  await unwrapResponse(
    api.PUT('/communities/{id}/owner', { params: { path: { id } }, body: { userId } }),
  );
  void refetchCommunities();
}

export async function saveBan(id: string, userId: string, shouldBan: boolean): Promise<void> {
  const options = { params: { path: { id, userId } } };
  await unwrapResponse(
    shouldBan
      ? api.PUT('/communities/{id}/bans/{userId}', options)
      : api.DELETE('/communities/{id}/bans/{userId}', options),
  );
  await queryClient.invalidateQueries({ queryKey: communityKeys.all });
}
