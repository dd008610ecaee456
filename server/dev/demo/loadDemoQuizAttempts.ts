import { executeStatement, queryRows } from '../../src/db/query.ts';
import { createRandom } from '../random.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import type { DemoContext, DemoUser } from './demoContext.ts';

/** A score's frequency here is its likelihood. */
const SCORES = [30, 40, 40, 50, 50, 50, 60, 60, 60, 60, 70, 70, 70, 70, 80, 80, 80, 90, 90, 100];
const PLAYED_QUIZ_COUNT = { min: 3, max: 7 };
const DURATION_MS = { min: 32_000, max: 98_000 };
const MAX_AGE_DAYS = 60;

function generateAttempts(user: DemoUser, quizzes: { id: string }[]) {
  const random = createRandom(`quizzes:${user.handle}`);
  const quizCount = random.nextInteger(PLAYED_QUIZ_COUNT.min, PLAYED_QUIZ_COUNT.max);

  return random.sampleItems(quizzes, quizCount).map((quiz) => ({
    quizId: quiz.id,
    userId: user.id,
    score: random.pickItem(SCORES),
    durationMs: random.nextInteger(DURATION_MS.min, DURATION_MS.max),
    ageDays: random.nextInteger(1, MAX_AGE_DAYS),
  }));
}

/** Fills the leaderboards. The newcomer has played nothing. */
export async function loadDemoQuizAttempts({ db, users }: DemoContext): Promise<void> {
  const quizzes = await queryRows<{ id: string }>(db, 'SELECT id FROM quizzes ORDER BY slug');
  const attempts = users
    .filter((user) => user.email !== TEST_LOGINS.newcomer.email)
    .flatMap((user) => generateAttempts(user, quizzes));

  await executeStatement(
    db,
    `INSERT INTO quiz_attempts (id, quiz_id, user_id, score, duration_ms, finished_at)
     SELECT gen_random_uuid(), "quizId", "userId", score, "durationMs", now() - "ageDays" * interval '1 day'
       FROM json_to_recordset($1)
         AS records ("quizId" uuid, "userId" uuid, score int, "durationMs" int, "ageDays" int)`,
    [JSON.stringify(attempts)],
  );
}
