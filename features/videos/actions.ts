import { router } from 'expo-router';

import { removeOwnFeedItem } from '@/features/feed/queries';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { requireSignIn } from '@/lib/auth/requireSignIn';

import { refetchVideoLists, videoKeys, type Video } from './queries';

/** Seeds the detail query with stale data, so that the video plays while it is refetched. */
export function openVideo(video: Video): void {
  queryClient.setQueryData(videoKeys.detail(video.id), video, { updatedAt: 0 });
  router.push(`/videos/${video.id}`);
}

export function startVideo(): void {
  requireSignIn(() => router.push('/videos/new'));
}

export async function deleteVideo(id: string): Promise<void> {
  await unwrapResponse(api.DELETE('/videos/{id}', { params: { path: { id } } }));
  removeOwnFeedItem(id);
  await queryClient.invalidateQueries({ queryKey: videoKeys.detail(id), refetchType: 'none' });
  await refetchVideoLists();
}
