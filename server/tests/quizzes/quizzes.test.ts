import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { seedQuizzes } from '../../src/features/quizzes/seed.ts';
import {
  advanceClock,
  answerQuestion,
  CORRECT_OPTION,
  createAttempt,
  createQuiz,
  createSeedQuestions,
  finishAttempt,
  insertFinishedAttempt,
  sendAnswer,
  startQuestion,
  WRONG_OPTION,
} from '../support/quizzes.ts';
import { db, visitor } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

let user;
let quiz;
let attempt;

beforeEach(async () => {
  user = await createUser();
  quiz = await createQuiz();
  attempt = await createAttempt(user, quiz);
});

describe('seed', () => {
  async function listQuestions() {
    return (await db.query('SELECT id, quiz_id, is_active FROM quiz_questions ORDER BY id')).rows;
  }

  it('adds at least 10 quizzes with 20 or more questions', async () => {
    const existingQuizIds = (await listQuestions()).map((question) => question.quiz_id);

    await seedQuizzes(db);

    const { rowCount } = await db.query(
      'SELECT FROM quiz_questions WHERE quiz_id <> ALL ($1) GROUP BY quiz_id HAVING count(*) >= 20',
      [existingQuizIds],
    );
    expect(rowCount).toBeGreaterThanOrEqual(10);
  });

  it('changes nothing when a quiz is saved again', async () => {
    const expectedQuestions = await listQuestions();

    await createQuiz({ slug: quiz.slug });

    expect(await listQuestions()).toEqual(expectedQuestions);
  });

  it('keeps the questions of an existing attempt after an edit', async () => {
    await createQuiz({ slug: quiz.slug, questions: createSeedQuestions(10, 'Edited') });

    expect((await startQuestion(attempt, 0)).text).toMatch(/^Question/);
  });

  it('draws only the current questions after an edit', async () => {
    const questions = createSeedQuestions(10, 'Edited');
    await createQuiz({ slug: quiz.slug, questions });

    const { answeredQuestions } = await finishAttempt(await createAttempt(user, quiz), 0);

    expect(answeredQuestions.map(({ text }) => text).sort()).toEqual(
      questions.map(({ text }) => text),
    );
  });

  it('rejects a distractor that equals the answer', async () => {
    const questions = [
      ...createSeedQuestions(10),
      { text: 'Q', answer: 'A', distractors: ['A', 'B', 'C'] },
    ];

    await expect(createQuiz({ questions })).rejects.toThrow('must be distinct');
  });
});

describe('quiz', () => {
  it('serves its cover', async () => {
    const { body } = await visitor.get(`/quizzes/${quiz.id}`).expect(200);

    await visitor.get(body.coverUrl).expect(200).expect('Content-Type', 'image/webp');
  });

  it("is listed with the viewer's best score", async () => {
    await insertFinishedAttempt(user, quiz, { score: 80 });
    await insertFinishedAttempt(user, quiz, { score: 40 });

    const { body } = await user.api.get('/quizzes').expect(200);

    expect(body.items.find(({ id }) => id === quiz.id).viewerBestScore).toBe(80);
  });
});

describe('attempt', () => {
  it('scores 10 points per correct answer', async () => {
    expect((await finishAttempt(attempt, 7)).score).toBe(70);
  });

  it('shuffles the options of each question separately', async () => {
    const { answeredQuestions } = await finishAttempt(attempt, 10);

    expect(new Set(answeredQuestions.map(({ options }) => options.join())).size).toBeGreaterThan(1);
  });

  it('keeps its answers when the request that created it is repeated', async () => {
    const expectedAttempt = await answerQuestion(attempt, 0, CORRECT_OPTION);

    await user.api.put(attempt.path).send({ quizId: quiz.id }).expect(200, expectedAttempt);
  });

  it('is replaced by a new attempt while unfinished', async () => {
    await createAttempt(user, quiz);

    await user.api.get(attempt.path).expect(404);
  });

  it('needs an existing quiz', async () => {
    await user.api.put(`/quiz-attempts/${randomUUID()}`).send({ quizId: randomUUID() }).expect(404);
  });

  it.each(['', '/questions/0/start', '/questions/0/answer'])(
    'answers 404 to another user at "%s"',
    async (subpath) => {
      const otherUser = await createUser();
      await startQuestion(attempt, 0);

      await otherUser.api
        .put(attempt.path + subpath)
        .send({ quizId: quiz.id, selectedIndex: 0 })
        .expect(404);
    },
  );

  it('counts 15 seconds for a timeout, however late it is reported', async () => {
    await startQuestion(attempt, 0);
    await advanceClock(attempt, 3_600_000);

    const { durationMs } = await finishAttempt(attempt, 10);

    expect(durationMs).toBeGreaterThanOrEqual(15_000);
    expect(durationMs).toBeLessThan(30_000);
  });
});

describe('question', () => {
  it('is sent without its answer', async () => {
    expect(Object.keys(await startQuestion(attempt, 0))).toEqual([
      'text',
      'options',
      'remainingMs',
    ]);
  });

  it('is absent from the attempt until it is answered', async () => {
    await startQuestion(attempt, 0);

    const { body } = await user.api.get(attempt.path).expect(200);

    expect(body.answeredQuestions).toEqual([]);
  });

  it("is in the reader's language", async () => {
    const { body } = await user.api
      .put(`${attempt.path}/questions/0/start`)
      .set('Accept-Language', 'pt-BR');

    expect(body.options).toContain('Certa');
  });

  it('cannot be read before the previous one is answered', async () => {
    await startQuestion(attempt, 0);

    await user.api.put(`${attempt.path}/questions/1/start`).expect(409);
  });

  it('cannot be answered before it starts', async () => {
    await sendAnswer(attempt, 0, 0).expect(409);
  });

  it('has its full time however long the previous feedback lasted', async () => {
    await answerQuestion(attempt, 0, CORRECT_OPTION);
    await advanceClock(attempt, 60_000);

    expect((await startQuestion(attempt, 1)).remainingMs).toBe(15_000);
  });

  it('keeps its clock running when it is started again', async () => {
    await startQuestion(attempt, 0);
    await advanceClock(attempt, 10_000);

    expect((await startQuestion(attempt, 0)).remainingMs).toBeLessThanOrEqual(5_000);
  });

  it.each([
    { elapsedMs: 0, option: CORRECT_OPTION, outcome: 'correct' },
    { elapsedMs: 0, option: WRONG_OPTION, outcome: 'wrong' },
    { elapsedMs: 15_001, option: CORRECT_OPTION, outcome: 'correct' },
    { elapsedMs: 17_001, option: CORRECT_OPTION, outcome: 'timeout' },
  ])('grades $option after $elapsedMs ms as $outcome', async ({ elapsedMs, option, outcome }) => {
    const { options } = await startQuestion(attempt, 0);
    await advanceClock(attempt, elapsedMs);

    const { body } = await sendAnswer(attempt, 0, options.indexOf(option)).expect(200);

    expect(body.answeredQuestions).toMatchObject([{ outcome }]);
  });

  it('reveals the correct option after a timeout', async () => {
    const { options } = await startQuestion(attempt, 0);

    const { body } = await sendAnswer(attempt, 0, null).expect(200);

    expect(body.answeredQuestions).toMatchObject([
      { outcome: 'timeout', correctIndex: options.indexOf(CORRECT_OPTION) },
    ]);
  });

  it('ignores a second answer', async () => {
    const expectedAttempt = await finishAttempt(attempt, 9);

    expect(await answerQuestion(attempt, 9, CORRECT_OPTION)).toEqual(expectedAttempt);
  });

  it('records one of several concurrent answers', async () => {
    await startQuestion(attempt, 0);

    const responses = await Promise.all([0, 1, 2, 3].map((index) => sendAnswer(attempt, 0, index)));

    expect(new Set(responses.map(({ body }) => body.answeredQuestions[0].selectedIndex)).size).toBe(
      1,
    );
  });

  it.each([-1, 4, 1.5, '1', undefined])('rejects selectedIndex=%s', async (selectedIndex) => {
    await startQuestion(attempt, 0);

    await sendAnswer(attempt, 0, selectedIndex).expect(400);
  });
});
