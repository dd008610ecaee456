import { executeStatement } from '../../src/db/query.ts';
import type { DemoContext } from './demoContext.ts';
import { getTestUser } from './demoUsers.ts';

const UNREAD_COUNT = 4;

/** Derives the first test login's notifications from the demo activity. */
export async function loadDemoNotifications({ db, users }: DemoContext): Promise<void> {
  await executeStatement(
    db,
    `WITH actions (type, group_key, actor_id, content_id, created_at) AS (
       SELECT 'like', content_id, likes.user_id, content_id, likes.created_at
         FROM likes JOIN contents ON contents.id = content_id
        WHERE contents.user_id = $1
        UNION ALL
       SELECT CASE WHEN reply_to_id IS NULL THEN 'comment' ELSE 'reply' END,
              parent_id, contents.user_id, comments.id, comments.created_at
         FROM comments
         JOIN contents ON contents.id = comments.id
         JOIN contents AS parents ON parents.id = parent_id
         LEFT JOIN contents AS threads ON threads.id = reply_to_id
        WHERE $1 IN (parents.user_id, threads.user_id)
        UNION ALL
       SELECT 'follow', followee_id, follower_id, NULL, created_at FROM follows WHERE followee_id = $1
        UNION ALL
       SELECT 'communityPost', community_id, user_id, id, published_at
         FROM published_contents($1)
        WHERE type = 'post'
          AND community_id IN (SELECT community_id FROM contents WHERE user_id = $1 AND type = 'post')
     ), events AS (
       SELECT * FROM actions WHERE actor_id <> $1
     ), groups AS (
       SELECT gen_random_uuid() AS id, type, group_key, max(created_at) AS updated_at
         FROM events
        GROUP BY type, group_key
     ), notifications_insert AS (
       INSERT INTO notifications (id, recipient_id, type, group_key, updated_at, is_read)
       SELECT id, $1, type, group_key, updated_at,
              row_number() OVER (ORDER BY updated_at DESC) > $2
         FROM groups
     )
     INSERT INTO notification_events (notification_id, recipient_id, type, actor_id, content_id)
     SELECT groups.id, $1, type, actor_id, content_id
       FROM events JOIN groups USING (type, group_key)
      ORDER BY created_at`,
    [getTestUser(users, 'member').id, UNREAD_COUNT],
  );
}
