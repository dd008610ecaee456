import { executeStatement, queryRows, type Queryable } from '../../src/db/query.ts';
import { runWithDeferredTotals } from '../runWithDeferredTotals.ts';
import type { DemoContext } from './demoContext.ts';
import { generateHistory, type DemoTitle, type HistoryEntry } from './generateHistory.ts';

async function insertHistoryEntries(db: Queryable, entries: HistoryEntry[]): Promise<void> {
  await executeStatement(
    db,
    `WITH entries AS (
       SELECT "userId" AS user_id, "titleId" AS title_id, "halfStars" AS half_stars, template,
              now() - "ageDays" * interval '1 day' AS edited_at
         FROM json_to_recordset($1)
           AS records ("userId" uuid, "titleId" uuid, "halfStars" int, template text, "ageDays" float)
     ), ratings_insert AS (
       INSERT INTO ratings (user_id, title_id, half_stars, edited_at)
       SELECT user_id, title_id, half_stars, edited_at FROM entries WHERE half_stars IS NOT NULL
     )
     INSERT INTO list_items (list_id, title_id, is_present, is_present_edited_at, added_at, sort_key, watched_on)
     SELECT lists.id, title_id, true, edited_at, edited_at, get_default_sort_key(true, edited_at),
            CASE WHEN template = 'watched' THEN edited_at::date - 1 END
       FROM entries JOIN lists USING (user_id, template)`,
    [JSON.stringify(entries)],
  );
}

/** Fills each user's ratings, Watched and Want to Watch. */
export async function loadDemoHistories({ db, users }: DemoContext): Promise<void> {
  const titles = await queryRows<DemoTitle>(
    db,
    `SELECT id, genres, popularity,
            original_language AS "originalLanguage",
            (SELECT count(*) FROM awards WHERE title_id = titles.id) AS "awardCount"
       FROM titles
      ORDER BY slug`,
  );
  const entries = users.flatMap((user) => generateHistory(user, titles));
  await runWithDeferredTotals(db, () => insertHistoryEntries(db, entries));
}
