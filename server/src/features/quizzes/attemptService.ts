// The functions that take a `transaction` must run under the user's lock, which serializes retries.
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { PoolClient } from 'pg';

import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { LIMITS } from '../../limits.ts';
import {
  deleteOtherUnfinishedAttempts,
  findOwnAttempt,
  findStartedQuestion,
  finishAttempt,
  insertAttempt,
  insertRandomQuestions,
  saveAnswer,
  startQuestionClock,
  type GradedAnswer,
  type NewAttempt,
  type QuestionKey,
  type StartedQuestionRow,
} from './attemptQueries.ts';
import type { Attempt, StartedQuestion } from './schemas.ts';
import { requireQuiz } from './service.ts';

const TIME_LIMIT_MS = secondsToMilliseconds(LIMITS.quiz.secondsPerQuestion);
/** Covers the latency of delivering the question and of returning its answer. */
const NETWORK_ALLOWANCE_MS = 2000;
const LAST_QUESTION_INDEX = LIMITS.quiz.questionCount - 1;

export async function requireOwnAttempt(
  db: Queryable,
  viewer: Viewer,
  attemptId: string,
): Promise<Attempt> {
  return requireFound(await findOwnAttempt(db, viewer, attemptId), `attemptId=${attemptId}`);
}

export async function createAttempt(
  transaction: PoolClient,
  viewer: Viewer,
  attempt: NewAttempt,
): Promise<Attempt> {
  await requireQuiz(transaction, viewer, attempt.quizId);
  if (await insertAttempt(transaction, attempt)) {
    await deleteOtherUnfinishedAttempts(transaction, attempt);
    await insertRandomQuestions(transaction, attempt);
  }
  return requireOwnAttempt(transaction, viewer, attempt.id);
}

export async function startQuestion(
  transaction: PoolClient,
  viewer: Viewer,
  key: QuestionKey,
): Promise<StartedQuestion> {
  const attempt = await requireOwnAttempt(transaction, viewer, key.attemptId);
  const isCurrentQuestion = key.questionIndex === attempt.answeredQuestions.length;
  if (isCurrentQuestion) await startQuestionClock(transaction, key);

  const { text, options, elapsedMs } = await requireStartedQuestion(transaction, viewer, key);
  return { text, options, remainingMs: Math.max(TIME_LIMIT_MS - elapsedMs, 0) };
}

/** Records the first answer to a question. A later one changes nothing. */
export async function answerQuestion(
  transaction: PoolClient,
  viewer: Viewer,
  key: QuestionKey,
  selectedIndex: number | null,
): Promise<Attempt> {
  const attempt = await requireOwnAttempt(transaction, viewer, key.attemptId);
  if (key.questionIndex < attempt.answeredQuestions.length) return attempt;

  const question = await requireStartedQuestion(transaction, viewer, key);
  await saveAnswer(transaction, key, gradeAnswer(question, selectedIndex));
  if (key.questionIndex === LAST_QUESTION_INDEX) await finishAttempt(transaction, key.attemptId);
  return requireOwnAttempt(transaction, viewer, key.attemptId);
}

async function requireStartedQuestion(
  db: Queryable,
  viewer: Viewer,
  key: QuestionKey,
): Promise<StartedQuestionRow> {
  const question = await findStartedQuestion(db, key, viewer.locale);
  if (!question) {
    throw new HttpError(
      409,
      'question_not_started',
      `questionIndex=${key.questionIndex} has not started; it can start once the previous one is answered`,
    );
  }
  return question;
}

function gradeAnswer(
  { correctIndex, elapsedMs }: StartedQuestionRow,
  selectedIndex: number | null,
): GradedAnswer {
  if (selectedIndex === null || elapsedMs > TIME_LIMIT_MS + NETWORK_ALLOWANCE_MS) {
    return { outcome: 'timeout', selectedIndex: null, durationMs: TIME_LIMIT_MS };
  }
  return {
    outcome: selectedIndex === correctIndex ? 'correct' : 'wrong',
    selectedIndex,
    durationMs: Math.min(elapsedMs, TIME_LIMIT_MS),
  };
}
