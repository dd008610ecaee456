import { queryOptions } from '@tanstack/react-query';

import { feedKeys } from '@/features/feed/queries';
import { isUnavailableError } from '@/lib/api/ApiError';
import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

const POLL_INTERVAL_MS = 2000;

export type Video = Schemas['Video'];

export const videoKeys = {
  lists: ['videos', 'list'] as const,
  detail: (videoId: string) => ['videos', 'detail', videoId] as const,
};

export function refetchVideoLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: videoKeys.lists });
}

async function fetchVideo(id: string, signal: AbortSignal): Promise<Video> {
  const video = await unwrapResponse(api.GET('/videos/{id}', { params: { path: { id } }, signal }));
  const cachedVideo = queryClient.getQueryData<Video>(videoKeys.detail(id));
  if (cachedVideo && cachedVideo.status !== video.status) {
    void refetchVideoLists();
    if (video.status === 'ready') void queryClient.invalidateQueries({ queryKey: feedKeys.forYou });
  }
  return video;
}

/** Polls until the video is ready or has failed. */
export function getVideoQueryOptions(videoId: string) {
  return queryOptions({
    queryKey: videoKeys.detail(videoId),
    queryFn: ({ signal }) => fetchVideo(videoId, signal),
    refetchInterval: ({ state: { data, error } }) => {
      const isInProgress = data?.status === 'uploading' || data?.status === 'processing';
      return isInProgress && !isUnavailableError(error) && POLL_INTERVAL_MS;
    },
  });
}

export function getTitleVideosQueryOptions(titleId: string) {
  return createPagedQueryOptions([...videoKeys.lists, 'title', titleId], (cursor, signal) =>
    unwrapResponse(api.GET('/videos', { params: { query: { titleId, cursor } }, signal })),
  );
}
