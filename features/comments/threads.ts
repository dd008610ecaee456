import type { Schemas } from '@/lib/api/types';

export type Comment = Schemas['Comment'];
export type Thread = Schemas['CommentThread'];

export type ThreadRow =
  | { type: 'comment'; key: string; comment: Comment }
  | { type: 'unavailable'; key: string }
  | { type: 'moreReplies'; key: string; thread: Thread };

/** Returns the thread's replies and `replies` without repeats, oldest first. */
export function mergeReplies(thread: Thread, replies: Comment[]): Comment[] {
  const repliesById = new Map(
    [...thread.replies.items, ...replies].map((reply) => [reply.id, reply]),
  );
  return [...repliesById.values()].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

export function createThread(comment: Comment): Thread {
  const { id, createdAt } = comment;
  return { id, createdAt, comment, replyCount: 0, replies: { items: [], nextCursor: null } };
}

function replaceReplies(thread: Thread, items: Comment[]): Thread {
  const replyCount = thread.replyCount + items.length - thread.replies.items.length;
  return { ...thread, replyCount, replies: { ...thread.replies, items } };
}

export function addReply(thread: Thread, reply: Comment): Thread {
  return replaceReplies(thread, mergeReplies(thread, [reply]));
}

export function removeComment(thread: Thread, commentId: string): Thread {
  if (thread.id === commentId) return { ...thread, comment: null };
  return replaceReplies(
    thread,
    thread.replies.items.filter(({ id }) => id !== commentId),
  );
}

function createCommentRow(comment: Comment): ThreadRow {
  return { type: 'comment', key: comment.id, comment };
}

/** Flattens a thread, so that the list virtualizes replies too. */
export function listThreadRows(thread: Thread): ThreadRow[] {
  if (!thread.comment && thread.replyCount === 0) return [];

  const rows: ThreadRow[] = [
    thread.comment ? createCommentRow(thread.comment) : { type: 'unavailable', key: thread.id },
    ...thread.replies.items.map(createCommentRow),
  ];
  if (thread.replies.nextCursor !== null && thread.replyCount > thread.replies.items.length) {
    rows.push({ type: 'moreReplies', key: `${thread.id}:more`, thread });
  }
  return rows;
}
