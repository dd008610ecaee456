import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import {
  findNotificationRecord,
  listNotificationRecords,
  type NotificationRecord,
} from './queries.ts';
import type { Notification } from './schemas.ts';

function getNotificationPath({
  type,
  actor,
  subject,
  contentType,
  eventCount,
  recipientId,
}: NotificationRecord): string {
  if (!subject) return eventCount > 1 ? `/users/${recipientId}/followers` : `/users/${actor.id}`;
  if (type === 'communityPost' && eventCount > 1 && subject.communityId) {
    return `/communities/${subject.communityId}`;
  }

  const isAboutComment = type === 'comment' || contentType === 'comment';
  const hasCommentsScreen = subject.type === 'article' || subject.type === 'video';
  return isAboutComment && hasCommentsScreen
    ? `/comments/${subject.id}`
    : `/${subject.type}s/${subject.id}`;
}

function createNotification(record: NotificationRecord): Notification {
  return { ...record, path: getNotificationPath(record) };
}

export async function listNotifications(
  db: Queryable,
  viewer: Viewer,
  pageRequest: PageRequest<TimeCursor>,
): Promise<Page<Notification>> {
  const records = await listNotificationRecords(db, viewer, pageRequest);
  return createPage(records.map(createNotification), pageRequest.limit, ({ id, updatedAt }) => ({
    time: updatedAt,
    id,
  }));
}

export async function findNotification(
  db: Queryable,
  viewer: Viewer,
  notificationId: string,
): Promise<Notification | null> {
  const record = await findNotificationRecord(db, viewer, notificationId);
  return record && createNotification(record);
}
