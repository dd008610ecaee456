import { randomUUID } from 'node:crypto';

import { saveSeedQuiz } from '../../src/features/quizzes/seed.ts';
import { LIMITS } from '../../src/limits.ts';
import { db } from './testServer.ts';

export const CORRECT_OPTION = 'Right';
export const WRONG_OPTION = 'Wrong 1';

export function createSeedQuestions(questionCount, prefix = 'Question') {
  return Array.from({ length: questionCount }, (_, index) => ({
    text: `${prefix} ${index}`,
    answer: { 'en-US': CORRECT_OPTION, 'es-419': 'Correcta', 'pt-BR': 'Certa' },
    distractors: [WRONG_OPTION, 'Wrong 2', 'Wrong 3'],
  }));
}

/** `overrides` are fields of a seed file. An existing `slug` updates that quiz. */
export async function createQuiz(overrides = {}) {
  const quiz = {
    slug: randomUUID(),
    title: 'Quiz',
    description: 'Description',
    artwork: {
      glyph: 'ufo',
      layout: 'disc',
      font: 'anton',
      colors: ['#000000', '#888888', '#FFFFFF'],
    },
    questions: createSeedQuestions(20),
    ...overrides,
  };
  await saveSeedQuiz(db, quiz);
  const { rows } = await db.query('SELECT id, slug FROM quizzes WHERE slug = $1', [quiz.slug]);
  return rows[0];
}

export async function createAttempt(user, quiz) {
  const id = randomUUID();
  const path = `/quiz-attempts/${id}`;
  await user.api.put(path).send({ quizId: quiz.id }).expect(200);
  return { id, path, api: user.api };
}

export async function startQuestion(attempt, questionIndex) {
  const response = await attempt.api
    .put(`${attempt.path}/questions/${questionIndex}/start`)
    .expect(200);
  return response.body;
}

export function sendAnswer(attempt, questionIndex, selectedIndex) {
  return attempt.api
    .put(`${attempt.path}/questions/${questionIndex}/answer`)
    .send({ selectedIndex });
}

/** Starts a question, selects the option with the text `option`, and returns the attempt. */
export async function answerQuestion(attempt, questionIndex, option) {
  const { options } = await startQuestion(attempt, questionIndex);
  const response = await sendAnswer(attempt, questionIndex, options.indexOf(option)).expect(200);
  return response.body;
}

/** Answers the first `correctCount` questions correctly and the others wrongly. */
export async function finishAttempt(attempt, correctCount) {
  for (let index = 0; index < LIMITS.quiz.questionCount; index += 1) {
    await answerQuestion(attempt, index, index < correctCount ? CORRECT_OPTION : WRONG_OPTION);
  }
  return (await attempt.api.get(attempt.path).expect(200)).body;
}

/** Has the effect of `durationMs` passing for every started question of the attempt. */
export function advanceClock(attempt, durationMs) {
  return db.query(
    `UPDATE quiz_attempt_questions SET started_at = started_at - $2 * interval '1 ms' WHERE attempt_id = $1`,
    [attempt.id, durationMs],
  );
}

export function insertFinishedAttempt(user, quiz, { score, durationMs = 60_000 }) {
  return db.query(
    `INSERT INTO quiz_attempts (id, quiz_id, user_id, score, duration_ms, finished_at)
     VALUES (gen_random_uuid(), $1, $2, $3, $4, now())`,
    [quiz.id, user.id, score, durationMs],
  );
}
