import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import type { Locale } from '../../locales.ts';
import { requireNoBan } from '../communities/memberService.ts';
import { requireNoBlock } from '../blocks/service.ts';
import {
  findVisibleContent,
  insertContent,
  isContentDeleted,
  markContentDeleted,
  setContentPublic,
  type ContentKey,
} from '../contents/queries.ts';
import { requireOwnContent } from '../contents/service.ts';
import { notifyComment } from '../notifications/notifyService.ts';
import { publishRealtimeEvent } from '../realtime/queries.ts';
import { eraseCommentBody, findComment, findEngagement, insertComment } from './queries.ts';
import { parentTypeSchema, type Comment, type Engagement, type NewComment } from './schemas.ts';

export async function requireEngagement(
  db: Queryable,
  viewerId: string | null,
  contentId: string,
): Promise<Engagement> {
  return requireFound(await findEngagement(db, viewerId, contentId), `contentId=${contentId}`);
}

async function requireOpenParent(db: Queryable, userId: string, parentId: string) {
  const parent = requireFound(
    await findVisibleContent(db, userId, parentId),
    `parentId=${parentId}`,
  );
  if (!parentTypeSchema.safeParse(parent.type).success) {
    throw new HttpError(400, 'invalid_request', `Content of type=${parent.type} takes no comments`);
  }
  if (!parent.isPublic || parent.isHidden) {
    throw new HttpError(409, 'content_not_published', `parentId=${parentId} is private or hidden`);
  }
  if (parent.communityId) await requireNoBan(db, { communityId: parent.communityId, userId });
  await requireNoBlock(db, userId, parent.userId);
  return parent;
}

async function findReplyTarget(
  db: Queryable,
  userId: string,
  { parentId, replyToId }: NewComment,
): Promise<Comment | null> {
  if (!replyToId) return null;
  const target = await findComment(db, userId, replyToId);
  if (target?.parentId !== parentId || target.isHidden) {
    throw new HttpError(
      404,
      'reply_target_not_found',
      `replyToId=${replyToId} is not a visible comment of parentId=${parentId}`,
    );
  }
  await requireNoBlock(db, userId, target.userId);
  return target;
}

/** Repeating a call with the same `comment.id` changes nothing and returns the stored comment. */
export async function createComment(
  db: Queryable,
  author: { id: string; locale: Locale },
  comment: NewComment,
): Promise<Comment> {
  const key: ContentKey = { id: comment.id, type: 'comment', userId: author.id };
  const parent = await requireOpenParent(db, author.id, comment.parentId);
  const isNew = await insertContent(db, {
    ...key,
    language: author.locale,
    communityId: parent.communityId,
  });

  if (isNew) {
    const target = await findReplyTarget(db, author.id, comment);
    await setContentPublic(db, comment.id, true);
    await insertComment(db, { ...comment, replyToId: target?.replyToId ?? target?.id });
    await publishRealtimeEvent(db, {
      type: 'commentCreated',
      commentId: comment.id,
      parentId: parent.id,
    });
    await notifyComment(db, {
      commentId: comment.id,
      authorId: author.id,
      parentId: parent.id,
      parentAuthorId: parent.userId,
      addresseeId: target?.userId ?? null,
    });
  } else {
    await requireOwnContent(db, key);
  }
  return requireFound(await findComment(db, author.id, comment.id), `commentId=${comment.id}`);
}

export async function deleteOwnComment(
  db: Queryable,
  userId: string,
  commentId: string,
): Promise<void> {
  const key: ContentKey = { id: commentId, type: 'comment', userId };
  if (await isContentDeleted(db, key)) return;

  await requireOwnContent(db, key);
  await markContentDeleted(db, commentId);
  await eraseCommentBody(db, commentId);
}
