import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { queryClient } from '@/lib/api/queryClient';
import { waitForActiveReads } from '@/lib/api/waitForActiveReads';

const MIN_AUTO_REFRESH_AGE_MS = minutesToMilliseconds(30);

export const feedKeys = {
  forYou: ['feed', 'forYou'] as const,
  following: ['feed', 'following'] as const,
};

/** A refetch moves the cards, so a short absence or a lost signal must not cause one. */
function shouldAutoRefresh({ state }: { state: { dataUpdatedAt: number } }): boolean {
  return Date.now() - state.dataUpdatedAt >= MIN_AUTO_REFRESH_AGE_MS;
}

function createFeedQueryOptions(queryKey: readonly string[], path: '/feed' | '/feed/following') {
  return {
    ...createPagedQueryOptions(queryKey, (cursor, signal) =>
      unwrapResponse(api.GET(path, { params: { query: { cursor } }, signal })),
    ),
    refetchOnWindowFocus: shouldAutoRefresh,
    refetchOnReconnect: shouldAutoRefresh,
  };
}

export const forYouQueryOptions = createFeedQueryOptions(feedKeys.forYou, '/feed');
export const followingQueryOptions = createFeedQueryOptions(feedKeys.following, '/feed/following');

/** Replaces the feed with a new first page. A refetch would request every loaded page in series. */
export function restartFeed(options: ReturnType<typeof createFeedQueryOptions>): Promise<unknown> {
  return queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 });
}

function removeCachedItem(contentId: string): void {
  const { queryKey } = forYouQueryOptions;
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => item.id !== contentId),
        })),
      },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

/** Removes the user's own content from For You, leaving the other cards in their order. */
export function removeOwnFeedItem(contentId: string): void {
  removeCachedItem(contentId);
  // A read that is in flight restores the item on arrival.
  void waitForActiveReads(feedKeys.forYou).then(() => removeCachedItem(contentId));
}
