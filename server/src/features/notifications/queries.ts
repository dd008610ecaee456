import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { PageRequest, TimeCursor } from '../../http/pagination.ts';
import type { ContentType } from '../contents/schemas.ts';
import type { Notification, NotificationEvent } from './schemas.ts';

const MAX_EXCERPT_LENGTH = 140;
/** The badge shows "99+", so counting further is wasted work. */
const MAX_UNREAD_COUNT = 100;
const RETENTION_DAYS = 180;

export interface NotificationRecord extends Omit<Notification, 'path'> {
  recipientId: string;
  eventCount: number;
  /** The content of the latest event, or its parent if that content is a comment. */
  subject: { id: string; type: ContentType; communityId: string | null } | null;
}

interface UpdatedNotification {
  notificationId: string;
  recipientId: string;
  /** The recipient's sessions that have a push token. */
  pushSessionIds: string[];
}

/** Selects the `NotificationRecord`s of recipient $1 that have a visible event, for locale $2. */
const SELECT_NOTIFICATIONS = `
  SELECT notifications.id,
         notifications.type,
         notifications.recipient_id AS "recipientId",
         notifications.is_read AS "isRead",
         notifications.updated_at AS "updatedAt",
         totals.event_count AS "eventCount",
         cardinality(totals.actor_ids) AS "actorCount",
         (SELECT summary FROM user_summaries WHERE id = totals.actor_ids[1]) AS actor,
         (SELECT summary FROM user_summaries WHERE id = totals.actor_ids[2]) AS "previousActor",
         CASE WHEN comments.id IS NULL OR notifications.type = 'comment' THEN subjects.type
              ELSE 'comment' END AS "contentType",
         CASE WHEN char_length(comments.body) <= ${MAX_EXCERPT_LENGTH} THEN comments.body
              ELSE left(comments.body, ${MAX_EXCERPT_LENGTH - 1}) || '…' END AS excerpt,
         CASE WHEN subjects.id IS NOT NULL THEN json_build_object(
           'id', subjects.id, 'type', subjects.type, 'communityId', subjects.community_id
         ) END AS subject,
         coalesce(
           (SELECT name FROM communities WHERE id = subjects.community_id),
           (SELECT title FROM articles WHERE id = subjects.id),
           (SELECT name FROM lists WHERE id = subjects.id AND NOT is_system),
           linked_title.summary ->> 'name'
         ) AS "subjectName",
         linked_title.summary AS title
    FROM notifications
   CROSS JOIN LATERAL (
           SELECT array_agg(actor_id ORDER BY latest_event_id DESC) AS actor_ids,
                  max(latest_event_id) AS latest_event_id,
                  sum(event_count) AS event_count
             FROM (SELECT actor_id, max(id) AS latest_event_id, count(*) AS event_count
                     FROM visible_notification_events($1)
                    WHERE notification_id = notifications.id
                    GROUP BY actor_id) AS actors
         ) AS totals
    JOIN notification_events AS latest_event ON latest_event.id = totals.latest_event_id
    LEFT JOIN comments ON comments.id = latest_event.content_id
    LEFT JOIN contents AS subjects ON subjects.id = coalesce(comments.parent_id, latest_event.content_id)
    LEFT JOIN LATERAL (
           SELECT (SELECT summary FROM localized_titles($2) WHERE id = title_id)
             FROM content_titles
            WHERE content_id = subjects.id
            ORDER BY position
            LIMIT 1
         ) AS linked_title ON true
   WHERE notifications.recipient_id = $1`;

export function listNotificationRecords(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<NotificationRecord[]> {
  return queryRows(
    db,
    `${SELECT_NOTIFICATIONS}
        AND (notifications.updated_at, notifications.id) < (coalesce($3::timestamptz, 'infinity'), $4::uuid)
      ORDER BY notifications.updated_at DESC, notifications.id DESC
      LIMIT $5`,
    [viewer.id, viewer.locale, cursor?.time, cursor?.id, limit + 1],
  );
}

export function findNotificationRecord(
  db: Queryable,
  viewer: Viewer,
  notificationId: string,
): Promise<NotificationRecord | null> {
  return queryOptionalRow(db, `${SELECT_NOTIFICATIONS} AND notifications.id = $3`, [
    viewer.id,
    viewer.locale,
    notificationId,
  ]);
}

export function countUnreadNotifications(
  db: Queryable,
  userId: string,
): Promise<{ unreadCount: number }> {
  return querySingleRow(
    db,
    `SELECT count(*) AS "unreadCount"
       FROM (SELECT FROM notifications
              WHERE recipient_id = $1 AND NOT is_read
                AND (SELECT true FROM visible_notification_events($1)
                      WHERE notification_id = notifications.id LIMIT 1)
              LIMIT $2) AS unread`,
    [userId, MAX_UNREAD_COUNT],
  );
}

export async function markNotificationsRead(
  db: Queryable,
  userId: string,
  until: string,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE notifications SET is_read = true WHERE recipient_id = $1 AND NOT is_read AND updated_at <= $2',
    [userId, until],
  );
}

export async function deleteExpiredNotifications(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM notifications WHERE updated_at < now() - make_interval(days => $1)',
    [RETENTION_DAYS],
  );
}

/** Skips the actor, and recipients who are across a block, disabled the type or have the event. */
export function insertNotificationEvents(
  db: Queryable,
  event: NotificationEvent,
): Promise<UpdatedNotification[]> {
  return queryRows(
    db,
    `WITH updated_notifications AS (
       INSERT INTO notifications (recipient_id, type, group_key)
       SELECT recipients.id, $2::text, $3
         FROM visible_users(NULL) AS recipients
        WHERE recipients.id = ANY ($1) AND recipients.id <> $4
          AND EXISTS (SELECT FROM visible_users(NULL) WHERE id = $4)
          AND recipients.id NOT IN (SELECT id FROM block_counterparts($4))
          AND NOT EXISTS (
            SELECT FROM notification_preferences
             WHERE user_id = recipients.id AND type = $2 AND NOT is_enabled
          )
          AND NOT EXISTS (
            SELECT FROM notification_events
             WHERE actor_id = $4 AND recipient_id = recipients.id AND type = $2
               AND content_id IS NOT DISTINCT FROM $5
          )
        ORDER BY recipients.id -- Concurrent fan-outs lock rows in one order.
           ON CONFLICT (recipient_id, type, group_key) WHERE NOT is_read
           DO UPDATE SET updated_at = clock_timestamp()
       RETURNING id, recipient_id, type
     )
     INSERT INTO notification_events (notification_id, recipient_id, type, actor_id, content_id)
     SELECT id, recipient_id, type, $4, $5 FROM updated_notifications
         ON CONFLICT DO NOTHING
     RETURNING notification_id AS "notificationId",
               recipient_id AS "recipientId",
               ARRAY(
                 SELECT session_id FROM push_tokens JOIN sessions ON sessions.id = session_id
                  WHERE sessions.user_id = recipient_id
               ) AS "pushSessionIds"`,
    [event.recipientIds, event.type, event.groupKey, event.actorId, event.contentId],
  );
}
