import { router } from 'expo-router';

import { queryClient } from '@/lib/api/queryClient';
import { requireSignIn } from '@/lib/auth/requireSignIn';

import { getCommunityQueryOptions, type Community } from './queries';

/** Seeds the detail query with stale data, so that the header shows while it is refetched. */
export function openCommunity(community: Community): void {
  const { queryKey } = getCommunityQueryOptions(community.id);
  queryClient.setQueryData(queryKey, (cachedCommunity) => cachedCommunity ?? community, {
    updatedAt: 0,
  });
  router.push(`/communities/${community.id}`);
}

export function openNewCommunity(): void {
  requireSignIn(() => router.push('/communities/new'));
}
