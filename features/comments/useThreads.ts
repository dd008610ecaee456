import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Page } from '@/lib/api/pagination';

import { updateCachedEngagement } from './engagementCache';
import { getEngagementQueryOptions, getThreadsQueryOptions } from './queries';
import { listThreadRows, type Thread, type ThreadRow } from './threads';

function selectRows(data: InfiniteData<Page<Thread>>): ThreadRow[] {
  return data.pages.flatMap((page) => page.items.flatMap(listThreadRows));
}

/** Loads the comments of the content, and passes its comment count on to every other screen. */
export function useThreads(contentId: string) {
  const threadsQuery = useInfiniteQuery({
    ...getThreadsQueryOptions(contentId),
    select: selectRows,
  });
  const { data: engagement } = useQuery(getEngagementQueryOptions(contentId));
  const commentCount = engagement?.commentCount;

  useEffect(() => {
    if (commentCount !== undefined) updateCachedEngagement(contentId, { commentCount });
  }, [contentId, commentCount]);

  return { threadsQuery, engagement };
}
