import { ignoreUnavailableError } from '@/features/contents/ignoreUnavailableError';
import { api, unwrapResponse } from '@/lib/api/client';

import type { CommentDraft } from './commentDrafts';
import { addCachedReplyPage, removeCachedComment } from './threadCache';
import type { Comment, Thread } from './threads';

export function sendComment(
  parentId: string,
  { id, body, replyTarget }: CommentDraft,
): Promise<Comment> {
  return unwrapResponse(
    api.PUT('/comments/{id}', {
      params: { path: { id } },
      body: { parentId, body, replyToId: replyTarget?.id },
    }),
  );
}

export async function deleteComment(comment: Comment): Promise<void> {
  const request = api.DELETE('/comments/{id}', { params: { path: { id: comment.id } } });
  await unwrapResponse(request).catch(ignoreUnavailableError);
  await removeCachedComment(comment);
}

export async function loadNextReplies(contentId: string, thread: Thread): Promise<void> {
  const params = {
    path: { id: contentId, threadId: thread.id },
    query: { cursor: thread.replies.nextCursor ?? undefined },
  };
  const page = await unwrapResponse(
    api.GET('/contents/{id}/comments/{threadId}/replies', { params }),
  );
  await addCachedReplyPage(contentId, thread.id, page);
}
