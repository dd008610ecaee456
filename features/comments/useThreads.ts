import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Page } from '@/lib/api/pagination';
import { refetchQueries } from '@/lib/realtime/refetchQueries';
import { subscribeToComments, useSocket } from '@/lib/realtime/socket';

import { updateCachedEngagement } from './engagementCache';
import { getCommentsKey, getEngagementQueryOptions, getThreadsQueryOptions } from './queries';
import { addCachedComment } from './threadCache';
import { listThreadRows, type Comment, type Thread, type ThreadRow } from './threads';

function selectRows(data: InfiniteData<Page<Thread>>): ThreadRow[] {
  return data.pages.flatMap((page) => page.items.flatMap(listThreadRows));
}

function useLiveComments(contentId: string): void {
  const socket = useSocket();

  useEffect(() => subscribeToComments(contentId), [contentId]);

  useEffect(() => {
    const refetchComments = () => void refetchQueries(getCommentsKey(contentId));
    const addComment = (comment: Comment) => {
      if (comment.parentId === contentId) void addCachedComment(comment);
    };
    socket?.on('comment:new', addComment).on('connect', refetchComments);
    return () => {
      socket?.off('comment:new', addComment).off('connect', refetchComments);
    };
  }, [socket, contentId]);
}

/** Loads the comments of the content, and passes its comment count on to every other screen. */
export function useThreads(contentId: string) {
  const threadsQuery = useInfiniteQuery({
    ...getThreadsQueryOptions(contentId),
    select: selectRows,
    refetchOnMount: 'always',
  });
  const { data: engagement, isFetchedAfterMount } = useQuery({
    ...getEngagementQueryOptions(contentId),
    refetchOnMount: 'always',
  });
  const commentCount = isFetchedAfterMount ? engagement?.commentCount : undefined;
  useLiveComments(contentId);

  useEffect(() => {
    if (commentCount !== undefined) updateCachedEngagement(contentId, { commentCount });
  }, [contentId, commentCount]);

  return { threadsQuery, engagement };
}
