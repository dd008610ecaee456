import { differenceInHours } from 'date-fns/differenceInHours';

import type { Services } from '../../services.ts';
import { getPushText } from './pushText.ts';
import { countUnreadNotifications } from './queries.ts';
import type { PushDelivery } from './schemas.ts';
import { findNotification } from './service.ts';
import { deletePushToken, findPushTarget } from './settingsQueries.ts';

/** Ends the retries of a message that could not be sent while it was news. */
const MAX_PUSH_AGE_HOURS = 24;

/** Sends nothing if the notification has been read or withdrawn since the job was queued. */
export async function deliverPush(
  { db, pushSenders }: Services,
  { notificationId, sessionId }: PushDelivery,
): Promise<void> {
  const target = await findPushTarget(db, sessionId);
  const sender = target && pushSenders[target.platform];
  if (!sender) return;

  const { userId, locale, token } = target;
  const notification = await findNotification(db, { id: userId, locale }, notificationId);
  if (!notification || notification.isRead) return;
  if (differenceInHours(Date.now(), notification.updatedAt) >= MAX_PUSH_AGE_HOURS) return;

  const { unreadCount } = await countUnreadNotifications(db, userId);
  const result = await sender.sendPush(token, {
    ...getPushText(notification, locale),
    path: notification.path,
    collapseKey: notification.id,
    badgeCount: unreadCount,
  });
  if (result === 'invalidToken') await deletePushToken(db, token);
}
