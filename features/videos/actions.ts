import { router } from 'expo-router';

import { ignoreUnavailableError } from '@/features/contents/ignoreUnavailableError';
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

export function openNewVideo(): void {
  requireSignIn(() => router.push('/videos/new'));
}

export async function deleteVideo(id: string): Promise<void> {
  const request = api.DELETE('/videos/{id}', { params: { path: { id } } });
  await unwrapResponse(request).catch(ignoreUnavailableError);
  removeOwnFeedItem(id);
  await queryClient.invalidateQueries({ queryKey: videoKeys.detail(id), refetchType: 'none' });
  await refetchVideoLists();
}
