import { executeStatement } from '../../src/db/query.ts';
import { createRandom } from '../random.ts';
import type { DemoContext } from './demoContext.ts';
import { getTestUser } from './demoUsers.ts';
import { listAudience, listPublicContents } from './publicContents.ts';

const MAX_LIKE_COUNTS = { review: 16, article: 44, video: 30, list: 26, post: 12 };
/** Skews the counts, so that a few reviews get most of the likes. */
const REVIEW_SKEW_EXPONENT = 4;
/** The lowest popularity of other content, and of everything that the first test login wrote. */
const MIN_FEATURED_POPULARITY = 0.3;

export async function loadDemoLikes({ db, users }: DemoContext): Promise<void> {
  const random = createRandom('likes');
  const shuffledUsers = random.sampleItems(users, users.length);

  const likes = (await listPublicContents(db)).flatMap((content) => {
    const isFeatured =
      content.type !== 'review' || content.userId === getTestUser(users, 'member').id;
    const popularity = isFeatured
      ? MIN_FEATURED_POPULARITY + (1 - MIN_FEATURED_POPULARITY) * random.nextFraction()
      : random.nextFraction() ** REVIEW_SKEW_EXPONENT;
    const likeCount = Math.round(popularity * MAX_LIKE_COUNTS[content.type]);
    const audience = listAudience(shuffledUsers, content);
    const startIndex = random.nextInteger(0, audience.length - likeCount);
    return audience.slice(startIndex, startIndex + likeCount).map((user) => ({
      contentId: content.id,
      userId: user.id,
      delayFraction: random.nextFraction(),
    }));
  });

  await executeStatement(
    db,
    `INSERT INTO likes (content_id, user_id, created_at)
     SELECT "contentId", "userId", published_at + (now() - published_at) * "delayFraction"
       FROM json_to_recordset($1) AS records ("contentId" uuid, "userId" uuid, "delayFraction" float)
       JOIN contents ON contents.id = "contentId"`,
    [JSON.stringify(likes)],
  );
}
