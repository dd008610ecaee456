import { router } from 'expo-router';

import { ignoreUnavailableError } from '@/features/contents/ignoreUnavailableError';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

import { postKeys, type Post } from './queries';

/** Seeds the detail query with stale data, so that the post shows while it is refetched. */
export function openPost(post: Post): void {
  queryClient.setQueryData(postKeys.detail(post.id), post, { updatedAt: 0 });
  router.push(`/posts/${post.id}`);
}

async function refetchFeeds(communityId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: postKeys.community(communityId) }),
    queryClient.invalidateQueries({ queryKey: postKeys.joined }),
  ]);
}

export async function savePost(id: string, body: Schemas['NewPost']): Promise<void> {
  await unwrapResponse(api.PUT('/posts/{id}', { params: { path: { id } }, body }));
  await refetchFeeds(body.communityId);
}

export async function deletePost({ id, communityId }: Post): Promise<void> {
  const request = api.DELETE('/posts/{id}', { params: { path: { id } } });
  await unwrapResponse(request).catch(ignoreUnavailableError);
  await queryClient.invalidateQueries({ queryKey: postKeys.detail(id), refetchType: 'none' });
  await refetchFeeds(communityId);
}
