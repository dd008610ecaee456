import { executeStatement } from '../../src/db/query.ts';
import { computeEmailHash } from '../../src/features/friends/service.ts';
import { createRandom } from '../random.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';

const MAX_FOLLOW_AGE_DAYS = 400;
const FOLLOW_PROBABILITIES = { member: 0.55, sameLocale: 0.3, otherLocale: 0.06 };

function getFollowProbability(follower: DemoUser, followee: DemoUser): number {
  if (follower === followee) return 0;
  if (followee.email === TEST_LOGINS.member.email) return FOLLOW_PROBABILITIES.member;
  return follower.locale === followee.locale
    ? FOLLOW_PROBABILITIES.sameLocale
    : FOLLOW_PROBABILITIES.otherLocale;
}

/** The newcomer has no follows in either direction, which shows the empty states. */
async function insertFollows({ db, users }: DemoContext): Promise<void> {
  const random = createRandom('follows');
  const connectedUsers = users.filter((user) => user.email !== TEST_LOGINS.newcomer.email);
  const follows = connectedUsers.flatMap((follower) =>
    connectedUsers
      .filter((followee) => random.nextFraction() < getFollowProbability(follower, followee))
      .map((followee) => ({
        followerId: follower.id,
        followeeId: followee.id,
        ageDays: random.nextFraction() * MAX_FOLLOW_AGE_DAYS,
      })),
  );

  await executeStatement(
    db,
    `INSERT INTO follows (follower_id, followee_id, created_at)
     SELECT "followerId", "followeeId", now() - "ageDays" * interval '1 day'
       FROM json_to_recordset($1) AS records ("followerId" uuid, "followeeId" uuid, "ageDays" float)`,
    [JSON.stringify(follows)],
  );
}

async function insertDiscoverableUsers({ db, secret, users }: DemoContext): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO discoverable_users (user_id, email_hash) SELECT * FROM unnest($1::uuid[], $2::text[])',
    [users.map((user) => user.id), users.map((user) => computeEmailHash(secret, user.email))],
  );
}

export async function loadDemoFollows(context: DemoContext): Promise<void> {
  await insertFollows(context);
  await insertDiscoverableUsers(context);
}
