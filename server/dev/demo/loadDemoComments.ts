import { randomUUID } from 'node:crypto';

import { executeStatement } from '../../src/db/query.ts';
import { createRandom, type Random } from '../random.ts';
import { DEMO_THREADS } from './demoThreads.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';
import { listAudience, listPublicContents, type PublicContent } from './publicContents.ts';

const LIKES_PER_THREAD = 5;
const MAX_COMMENT_LIKE_COUNT = 3;
/** A reply follows after at most this fraction of the time between the previous comment and now. */
const MAX_REPLY_DELAY_FRACTION = 0.3;

/** The content's author writes the first reply, the thread's author the second, and others the rest. */
function generateThread(
  bodies: string[],
  content: PublicContent,
  audience: DemoUser[],
  random: Random,
) {
  const threadId = randomUUID();
  const threadAuthorId = random.pickItem(audience).id;
  const authorIds = [threadAuthorId, content.userId, threadAuthorId];
  let delayFraction = random.nextFraction();

  return bodies.map((body, index) => {
    delayFraction += (1 - delayFraction) * random.nextFraction() * MAX_REPLY_DELAY_FRACTION;
    const likeCount = random.nextInteger(0, index === 0 ? MAX_COMMENT_LIKE_COUNT : 1);
    return {
      id: index === 0 ? threadId : randomUUID(),
      parentId: content.id,
      replyToId: index === 0 ? null : threadId,
      userId: authorIds[index] ?? random.pickItem(audience).id,
      likerIds: Array.from({ length: likeCount }, () => random.pickItem(audience).id),
      body,
      delayFraction,
    };
  });
}

/** Gives each public review, article, video and post threads in proportion to its likes. */
export async function loadDemoComments({ db, users }: DemoContext): Promise<void> {
  const random = createRandom('comments');
  const comments = (await listPublicContents(db)).flatMap((content) => {
    const threadCount = Math.floor(content.likeCount / LIKES_PER_THREAD);
    if (content.type === 'list' || threadCount === 0) return [];

    const threads = DEMO_THREADS[content.language];
    const audience = listAudience(users, content);
    return random
      .sampleItems([...threads.general, ...threads[content.type]], threadCount)
      .flatMap((bodies) => generateThread(bodies, content, audience, random));
  });

  await executeStatement(
    db,
    `WITH entries AS (
       SELECT records.*, parents.language, parents.community_id,
              parents.published_at + (now() - parents.published_at) * "delayFraction" AS created_at
         FROM json_to_recordset($1) AS records (
                id uuid, "parentId" uuid, "replyToId" uuid, "userId" uuid, "likerIds" uuid[],
                body text, "delayFraction" float
              )
         JOIN contents AS parents ON parents.id = "parentId"
     ), contents_insert AS (
       INSERT INTO contents (id, type, user_id, community_id, language, is_public, created_at, published_at)
       SELECT id, 'comment', "userId", community_id, language, true, created_at, created_at FROM entries
     ), comments_insert AS (
       INSERT INTO comments (id, parent_id, reply_to_id, body, created_at)
       SELECT id, "parentId", "replyToId", body, created_at FROM entries
     )
     INSERT INTO likes (content_id, user_id, created_at)
     SELECT DISTINCT id, liker_id, created_at + (now() - created_at) / 2
       FROM entries, unnest("likerIds") AS liker_id
      WHERE liker_id <> "userId"`,
    [JSON.stringify(comments)],
  );
}
