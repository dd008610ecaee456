import type { Page } from '@/lib/api/pagination';
import { queryClient } from '@/lib/api/queryClient';
import { waitForActiveReads } from '@/lib/api/waitForActiveReads';

import { updateCachedEngagement } from './engagementCache';
import { getEngagementQueryOptions, getThreadsQueryOptions } from './queries';
import {
  addReply,
  createThread,
  mergeReplies,
  removeComment,
  type Comment,
  type Thread,
} from './threads';

async function updatePages(
  contentId: string,
  getUpdatedPages: (pages: Page<Thread>[]) => Page<Thread>[],
): Promise<void> {
  const { queryKey } = getThreadsQueryOptions(contentId);
  await waitForActiveReads(queryKey);
  queryClient.setQueryData(
    queryKey,
    (data) => data && { ...data, pages: getUpdatedPages(data.pages) },
  );
}

function updateThread(
  contentId: string,
  threadId: string,
  getUpdatedThread: (thread: Thread) => Thread,
): Promise<void> {
  return updatePages(contentId, (pages) =>
    pages.map((page) => ({
      ...page,
      items: page.items.map((thread) =>
        thread.id === threadId ? getUpdatedThread(thread) : thread,
      ),
    })),
  );
}

function prependThread(pages: Page<Thread>[], thread: Thread): Page<Thread>[] {
  if (pages.some((page) => page.items.some(({ id }) => id === thread.id))) return pages;
  return pages.map((page, index) =>
    index === 0 ? { ...page, items: [thread, ...page.items] } : page,
  );
}

/** Completes even if the comments have been closed meanwhile. */
async function refetchCommentCount(contentId: string): Promise<void> {
  const { queryKey } = getEngagementQueryOptions(contentId);
  await queryClient.refetchQueries({ queryKey });
  const engagement = queryClient.getQueryData(queryKey);
  if (engagement) updateCachedEngagement(contentId, { commentCount: engagement.commentCount });
}

/** Adding the same comment again changes nothing. */
export async function addCachedComment(comment: Comment): Promise<void> {
  const { parentId, replyToId } = comment;
  if (replyToId) await updateThread(parentId, replyToId, (thread) => addReply(thread, comment));
  else await updatePages(parentId, (pages) => prependThread(pages, createThread(comment)));
  void refetchCommentCount(parentId);
}

export async function removeCachedComment({ id, parentId, replyToId }: Comment): Promise<void> {
  await updateThread(parentId, replyToId ?? id, (thread) => removeComment(thread, id));
  void refetchCommentCount(parentId);
}

export function addCachedReplyPage(
  contentId: string,
  threadId: string,
  page: Page<Comment>,
): Promise<void> {
  return updateThread(contentId, threadId, (thread) => ({
    ...thread,
    replies: { items: mergeReplies(thread, page.items), nextCursor: page.nextCursor },
  }));
}
