import { executeStatement } from '../../src/db/query.ts';
import { buildRecaps } from '../../src/features/trends/service.ts';
import type { DemoContext } from './demoContext.ts';
import { listGeneratedUsers } from './demoUsers.ts';

const MIN_RECENT_YEAR = 2021;
const MAX_AGE_HOURS = 28 * 24;

/** Moves the generated users' activity on recent titles into the last weeks and builds the recaps. */
export async function loadDemoTrends({ db, users }: DemoContext): Promise<void> {
  const generatedUserIds = listGeneratedUsers(users).map((user) => user.id);

  // The planner has no statistics yet for the rows that this transaction has inserted.
  await db.query('ANALYZE users, lists, list_items, ratings, contents, reviews');
  await executeStatement(
    db,
    `WITH moved_items AS (
       SELECT list_id, title_id, user_id,
              now() - make_interval(hours => 1 + abs(hashtext(handle || slug) % $3)) AS moved_at
         FROM list_items
         JOIN lists ON lists.id = list_id
         JOIN users ON users.id = user_id
         JOIN titles ON titles.id = title_id
        WHERE user_id = ANY ($1) AND is_system AND titles.year >= $2 AND slug IS NOT NULL
          AND (user_id, title_id) NOT IN (SELECT user_id, title_id FROM reviews)
     ), ratings_update AS (
       UPDATE ratings SET edited_at = moved_at
         FROM moved_items
        WHERE (ratings.user_id, ratings.title_id) = (moved_items.user_id, moved_items.title_id)
     )
     UPDATE list_items
        SET added_at = moved_at,
            sort_key = get_default_sort_key(true, moved_at),
            watched_on = CASE WHEN watched_on IS NOT NULL THEN moved_at::date - 1 END
       FROM moved_items
      WHERE (list_items.list_id, list_items.title_id) = (moved_items.list_id, moved_items.title_id)`,
    [generatedUserIds, MIN_RECENT_YEAR, MAX_AGE_HOURS],
  );
  await buildRecaps(db);
}
