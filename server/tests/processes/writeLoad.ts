import { expect } from 'vitest';

import { db } from '../support/testServer.ts';
import { createUsers } from '../support/users.ts';
import { waitUntil } from './serverProcess.ts';

const WRITER_COUNT = 8;
const WRITES_BEFORE_FAULT = 40;

/**
 * Has several users rate the same titles at once, and calls `injectFault` while they do. Returns
 * each write with its status, which is null if no response arrived.
 */
export async function rateDuringFault(server, injectFault) {
  const { rows: titles } = await db.query('SELECT id FROM titles');
  const writes = [];
  let isStopped = false;

  async function rateTitles(user) {
    for (const [index, title] of titles.entries()) {
      if (isStopped) return;
      const rating = { userId: user.id, titleId: title.id, score: (index % 5) + 1 };
      const request = user.api.put(`/ratings/${title.id}`).send({ score: rating.score });
      const response = await request.catch(() => null);
      writes.push({ rating, status: response?.status ?? null });
    }
  }

  const writers = (await createUsers(WRITER_COUNT)).map(server.connectUser).map(rateTitles);
  await waitUntil(() => expect(writes.length).toBeGreaterThan(WRITES_BEFORE_FAULT));
  await injectFault();
  isStopped = true;
  await Promise.all(writers);
  return writes;
}

export async function listStoredRatings() {
  const { rows } = await db.query(
    'SELECT user_id AS "userId", title_id AS "titleId", score FROM ratings',
  );
  return rows;
}

/** Lists stored totals that differ from a recount, and ratings that were written only in part. */
export async function listInconsistencies() {
  const { rows } = await db.query(
    `SELECT 'rating totals' AS kind, id
       FROM titles
      WHERE (rating_count, half_star_sum) <> (
              SELECT count(half_stars), coalesce(sum(half_stars), 0) FROM ratings WHERE title_id = titles.id)
         OR rating_distribution <> ARRAY(
              SELECT (SELECT count(*)::int FROM ratings WHERE title_id = titles.id AND half_stars = bucket)
                FROM generate_series(1, 10) AS bucket)
      UNION ALL
     SELECT 'item count', id
       FROM lists
      WHERE item_count <> (SELECT count(*) FROM list_items WHERE list_id = lists.id AND is_present)
      UNION ALL
     SELECT 'partial rating', id
       FROM lists
      WHERE template = 'watched'
        AND item_count <> (SELECT count(*) FROM ratings WHERE user_id = lists.user_id)`,
  );
  return rows;
}
