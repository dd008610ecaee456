import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { LIMITS } from '../../limits.ts';
import type { Locale } from '../../locales.ts';
import type { AnsweredQuestion, Attempt } from './schemas.ts';

const POINTS_PER_CORRECT_ANSWER = 10;

export type NewAttempt = Pick<Attempt, 'id' | 'quizId' | 'userId'>;

export interface QuestionKey {
  attemptId: string;
  questionIndex: number;
}

export type StartedQuestionRow = Pick<AnsweredQuestion, 'text' | 'options' | 'correctIndex'> & {
  elapsedMs: number;
};

export type GradedAnswer = Pick<AnsweredQuestion, 'outcome' | 'selectedIndex'> & {
  durationMs: number;
};

/** Returns false if an attempt with that id exists. */
export async function insertAttempt(db: Queryable, attempt: NewAttempt): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    'INSERT INTO quiz_attempts (id, quiz_id, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [attempt.id, attempt.quizId, attempt.userId],
  );
  return rowCount === 1;
}

export async function deleteOtherUnfinishedAttempts(
  db: Queryable,
  attempt: NewAttempt,
): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM quiz_attempts WHERE id <> $1 AND quiz_id = $2 AND user_id = $3 AND finished_at IS NULL',
    [attempt.id, attempt.quizId, attempt.userId],
  );
}

/** Draws the attempt's questions from the quiz's pool and shuffles the options of each. */
export async function insertRandomQuestions(db: Queryable, attempt: NewAttempt): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO quiz_attempt_questions (attempt_id, question_index, question_id, option_order)
     SELECT $1, row_number() OVER () - 1, id,
            ARRAY(SELECT * FROM generate_series(0, jsonb_array_length(options) - 1) ORDER BY random())
       FROM (SELECT * FROM quiz_questions WHERE quiz_id = $2 AND is_active ORDER BY random() LIMIT $3) AS drawn`,
    [attempt.id, attempt.quizId, LIMITS.quiz.questionCount],
  );
}

export function findOwnAttempt(
  db: Queryable,
  viewer: Viewer,
  attemptId: string,
): Promise<Attempt | null> {
  return queryOptionalRow(
    db,
    `SELECT id, score,
            quiz_id AS "quizId",
            user_id AS "userId",
            duration_ms AS "durationMs",
            finished_at AS "finishedAt",
            ARRAY(
              SELECT json_build_object(
                       'text', text,
                       'options', options,
                       'outcome', outcome,
                       'selectedIndex', selected_index,
                       'correctIndex', correct_index
                     )
                FROM started_quiz_questions($3)
               WHERE attempt_id = $1 AND outcome IS NOT NULL
               ORDER BY question_index
            ) AS "answeredQuestions"
       FROM quiz_attempts
      WHERE id = $1 AND user_id = $2`,
    [attemptId, viewer.id, viewer.locale],
  );
}

/** Does nothing if the clock has already started. */
export async function startQuestionClock(db: Queryable, key: QuestionKey): Promise<void> {
  await executeStatement(
    db,
    `UPDATE quiz_attempt_questions SET started_at = now()
      WHERE attempt_id = $1 AND question_index = $2 AND started_at IS NULL`,
    [key.attemptId, key.questionIndex],
  );
}

export function findStartedQuestion(
  db: Queryable,
  key: QuestionKey,
  locale: Locale,
): Promise<StartedQuestionRow | null> {
  // now() is the start of the transaction, which precedes started_at if it waited for the lock.
  return queryOptionalRow(
    db,
    `SELECT text, options,
            correct_index AS "correctIndex",
            greatest(0, round(extract(epoch FROM now() - started_at) * 1000)) AS "elapsedMs"
       FROM started_quiz_questions($3)
      WHERE attempt_id = $1 AND question_index = $2`,
    [key.attemptId, key.questionIndex, locale],
  );
}

export async function saveAnswer(
  db: Queryable,
  key: QuestionKey,
  answer: GradedAnswer,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE quiz_attempt_questions SET outcome = $3, selected_index = $4, duration_ms = $5
      WHERE attempt_id = $1 AND question_index = $2`,
    [key.attemptId, key.questionIndex, answer.outcome, answer.selectedIndex, answer.durationMs],
  );
}

export async function finishAttempt(db: Queryable, attemptId: string): Promise<void> {
  await executeStatement(
    db,
    `UPDATE quiz_attempts
        SET finished_at = now(),
            (score, duration_ms) = (
              SELECT count(*) FILTER (WHERE outcome = 'correct') * $2, sum(duration_ms)
                FROM quiz_attempt_questions
               WHERE attempt_id = $1
            )
      WHERE id = $1`,
    [attemptId, POINTS_PER_CORRECT_ANSWER],
  );
}
