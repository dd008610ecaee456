import { beforeEach, describe, expect, it } from 'vitest';

import { blockUser } from '../support/contents.ts';
import {
  answerQuestion,
  CORRECT_OPTION,
  createAttempt,
  createQuiz,
  finishAttempt,
  insertFinishedAttempt,
} from '../support/quizzes.ts';
import { db, visitor } from '../support/testServer.ts';
import { createUser, createUsers } from '../support/users.ts';

let user;
let quiz;

beforeEach(async () => {
  user = await createUser();
  quiz = await createQuiz();
});

describe('leaderboard', () => {
  async function getLeaderboard(api = user.api) {
    return (await api.get(`/quizzes/${quiz.id}/leaderboard`).expect(200)).body;
  }

  it('omits unfinished attempts', async () => {
    await answerQuestion(await createAttempt(user, quiz), 0, CORRECT_OPTION);

    expect(await getLeaderboard()).toEqual({ topEntries: [], viewerEntry: null, playerCount: 0 });
  });

  it("keeps each user's best attempt", async () => {
    await insertFinishedAttempt(user, quiz, { score: 90, durationMs: 70_000 });
    await insertFinishedAttempt(user, quiz, { score: 90, durationMs: 50_000 });
    await insertFinishedAttempt(user, quiz, { score: 60, durationMs: 20_000 });

    expect((await getLeaderboard(visitor)).topEntries).toMatchObject([
      { score: 90, durationMs: 50_000 },
    ]);
  });

  it('ranks by score, then by shorter duration', async () => {
    const [fasterUser, bestUser] = await createUsers(2);
    await insertFinishedAttempt(user, quiz, { score: 80, durationMs: 50_000 });
    await insertFinishedAttempt(fasterUser, quiz, { score: 80, durationMs: 40_000 });
    await insertFinishedAttempt(bestUser, quiz, { score: 90, durationMs: 90_000 });

    const { topEntries } = await getLeaderboard();

    expect(topEntries.map((entry) => entry.user.id)).toEqual([bestUser.id, fasterUser.id, user.id]);
  });

  it("gives the viewer's rank beyond the top entries", async () => {
    for (const otherUser of await createUsers(26)) {
      await insertFinishedAttempt(otherUser, quiz, { score: 100 });
    }
    await insertFinishedAttempt(user, quiz, { score: 10 });

    const { topEntries, viewerEntry } = await getLeaderboard();

    expect(topEntries).toHaveLength(25);
    expect(viewerEntry.rank).toBe(27);
  });

  it('neither lists nor counts a blocked user', async () => {
    const blockedUser = await createUser();
    await insertFinishedAttempt(blockedUser, quiz, { score: 100 });
    await insertFinishedAttempt(user, quiz, { score: 10 });
    await blockUser(user, blockedUser);

    expect(await getLeaderboard()).toMatchObject({
      topEntries: [{ rank: 1, score: 10 }],
      playerCount: 1,
    });
  });

  it('loses the attempts of a deleted user', async () => {
    await finishAttempt(await createAttempt(user, quiz), 5);

    await db.query('DELETE FROM users WHERE id = $1', [user.id]);

    expect((await getLeaderboard(visitor)).playerCount).toBe(0);
  });
});
