// Call these functions in the transaction of the action itself; nothing is sent unless it commits.
import type { Queryable } from '../../db/query.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { publishRealtimeEvent } from '../realtime/queries.ts';
import { insertNotificationEvents } from './queries.ts';
import type { NotificationEvent, PushDelivery } from './schemas.ts';

export const FAN_OUT_JOB_NAME = 'fanOutNotification';
export const PUSH_JOB_NAME = 'sendPush';

const FAN_OUT_BATCH_SIZE = 500;

interface CommentAction {
  commentId: string;
  authorId: string;
  parentId: string;
  parentAuthorId: string | null;
  /** The author of the comment that this one answers. */
  addresseeId: string | null;
}

export async function notifyRecipients(db: Queryable, event: NotificationEvent): Promise<void> {
  for (const { pushSessionIds, ...update } of await insertNotificationEvents(db, event)) {
    await publishRealtimeEvent(db, { type: 'notificationUpdated', ...update });
    // One job per device, so that retrying one does not repeat the others.
    for (const sessionId of pushSessionIds) {
      const delivery: PushDelivery = { notificationId: update.notificationId, sessionId };
      const jobKey = `${PUSH_JOB_NAME}:${update.notificationId}:${sessionId}`;
      await enqueueJob(db, PUSH_JOB_NAME, delivery, { jobKey });
    }
  }
}

export async function notifyLike(
  db: Queryable,
  actorId: string,
  content: { id: string; author: { id: string } | null },
): Promise<void> {
  if (!content.author) return;
  await notifyRecipients(db, {
    type: 'like',
    actorId,
    contentId: content.id,
    groupKey: content.id,
    recipientIds: [content.author.id],
  });
}

/** A parent's author who is also the addressee is notified once, of the reply. */
export async function notifyComment(db: Queryable, action: CommentAction): Promise<void> {
  const { parentAuthorId, addresseeId } = action;
  const event = {
    actorId: action.authorId,
    contentId: action.commentId,
    groupKey: action.parentId,
  };
  if (addresseeId) {
    await notifyRecipients(db, { ...event, type: 'reply', recipientIds: [addresseeId] });
  }
  if (parentAuthorId && parentAuthorId !== addresseeId) {
    await notifyRecipients(db, { ...event, type: 'comment', recipientIds: [parentAuthorId] });
  }
}

export function notifyFollow(
  db: Queryable,
  { followerId, followeeId }: { followerId: string; followeeId: string },
): Promise<void> {
  return notifyRecipients(db, {
    type: 'follow',
    actorId: followerId,
    contentId: null,
    groupKey: followeeId,
    recipientIds: [followeeId],
  });
}

/** Queues jobs that notify `recipientIds` in batches. The list may include the post's author. */
export async function notifyCommunityPost(
  db: Queryable,
  post: { id: string; userId: string; communityId: string },
  recipientIds: string[],
): Promise<void> {
  for (let start = 0; start < recipientIds.length; start += FAN_OUT_BATCH_SIZE) {
    const event: NotificationEvent = {
      type: 'communityPost',
      actorId: post.userId,
      contentId: post.id,
      groupKey: post.communityId,
      recipientIds: recipientIds.slice(start, start + FAN_OUT_BATCH_SIZE),
    };
    await enqueueJob(db, FAN_OUT_JOB_NAME, event);
  }
}
