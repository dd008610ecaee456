import { runInTransaction } from '../../src/db/transactions.ts';
import type { Services } from '../../src/services.ts';
import { loadDemoAddedTitles } from './loadDemoAddedTitles.ts';
import { loadDemoArticles } from './loadDemoArticles.ts';
import { loadDemoComments } from './loadDemoComments.ts';
import { loadDemoCommunities } from './loadDemoCommunities.ts';
import { loadDemoFollows } from './loadDemoFollows.ts';
import { loadDemoHistories } from './loadDemoHistories.ts';
import { loadDemoLikes } from './loadDemoLikes.ts';
import { loadDemoLists } from './loadDemoLists.ts';
import { loadDemoNotifications } from './loadDemoNotifications.ts';
import { loadDemoQuizAttempts } from './loadDemoQuizAttempts.ts';
import { loadDemoReports } from './loadDemoReports.ts';
import { loadDemoReviews } from './loadDemoReviews.ts';
import { loadDemoTrailers } from './loadDemoTrailers.ts';
import { loadDemoTrends } from './loadDemoTrends.ts';
import { loadDemoUsers } from './loadDemoUsers.ts';
import { loadDemoVideos } from './loadDemoVideos.ts';

/** Loads the demo members and their activity, unless the database already has members. */
export async function loadDemoData({ db: pool, storage, secret }: Services): Promise<void> {
  const { rowCount } = await pool.query('SELECT FROM users LIMIT 1');
  if (rowCount !== 0) return;

  await runInTransaction(pool, async (db) => {
    const context = { db, storage, secret, users: await loadDemoUsers(db) };
    await loadDemoHistories(context);
    await loadDemoTrailers(context);
    await loadDemoAddedTitles(context);
    await loadDemoFollows(context);
    await loadDemoArticles(context);
    await loadDemoReviews(context);
    await loadDemoLists(context);
    await loadDemoCommunities(context);
    await loadDemoVideos(context);
    await loadDemoQuizAttempts(context);
    await loadDemoLikes(context);
    await loadDemoComments(context);
    await loadDemoReports(context);
    await loadDemoNotifications(context);
    await loadDemoTrends(context);
  });
  await pool.query('VACUUM ANALYZE');
}
