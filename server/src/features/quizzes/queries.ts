import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import type { Locale } from '../../locales.ts';
import type { Artwork } from '../artwork/schemas.ts';
import type { Leaderboard, Quiz } from './schemas.ts';

const TOP_ENTRY_COUNT = 25;

/** Expects the viewer's id as $1 and the locale as $2. */
const QUIZ_COLUMNS = `
  id,
  title ->> $2 AS title,
  description ->> $2 AS description,
  format('/quiz-covers/%s/%s.webp', id, artwork_version) AS "coverUrl",
  artwork #>> '{colors,0}' AS "dominantColor",
  (SELECT score FROM best_quiz_attempts WHERE quiz_id = quizzes.id AND user_id = $1) AS "viewerBestScore"`;

type LocalizedText = Record<Locale, string>;

export function listQuizzes(db: Queryable, viewer: Viewer): Promise<Quiz[]> {
  return queryRows(
    db,
    `SELECT ${QUIZ_COLUMNS} FROM quizzes ORDER BY normalize_search_text(quizzes.title ->> $2)`,
    [viewer.id, viewer.locale],
  );
}

export function findQuiz(db: Queryable, viewer: Viewer, quizId: string): Promise<Quiz | null> {
  return queryOptionalRow(db, `SELECT ${QUIZ_COLUMNS} FROM quizzes WHERE id = $3`, [
    viewer.id,
    viewer.locale,
    quizId,
  ]);
}

export function findQuizArtwork(
  db: Queryable,
  quizId: string,
): Promise<{ artwork: Artwork; version: string } | null> {
  return queryOptionalRow(
    db,
    'SELECT artwork, artwork_version AS version FROM quizzes WHERE id = $1',
    [quizId],
  );
}

/** Ranks only the users whom the viewer may see, so that the ranks have no gaps. */
export function getLeaderboard(
  db: Queryable,
  viewerId: string | null,
  quizId: string,
): Promise<Leaderboard> {
  return querySingleRow(
    db,
    `WITH players AS NOT MATERIALIZED (
       SELECT user_id, score, duration_ms, finished_at
         FROM best_quiz_attempts
        WHERE quiz_id = $2 AND user_id NOT IN (SELECT id FROM hidden_users($1))
     ), ranked AS (
       (SELECT *, row_number() OVER (ORDER BY score DESC, duration_ms, finished_at, user_id) AS rank
          FROM players
         ORDER BY score DESC, duration_ms, finished_at, user_id
         LIMIT ${TOP_ENTRY_COUNT})
       UNION
       SELECT *, (SELECT count(*) FROM players
                   WHERE score >= own.score
                     AND (-score, duration_ms, finished_at, user_id)
                      <= (-own.score, own.duration_ms, own.finished_at, own.user_id))
         FROM players AS own
        WHERE user_id = $1
     ), entries AS (
       SELECT user_id, rank, score, duration_ms AS "durationMs",
              (SELECT summary FROM user_summaries WHERE id = user_id) AS "user"
         FROM ranked
     )
     SELECT ARRAY(SELECT to_json(entries) FROM entries ORDER BY rank LIMIT ${TOP_ENTRY_COUNT}) AS "topEntries",
            (SELECT to_json(entries) FROM entries WHERE user_id = $1) AS "viewerEntry",
            (SELECT count(*) FROM players) AS "playerCount"`,
    [viewerId, quizId],
  );
}

export async function upsertQuiz(
  db: Queryable,
  quiz: { slug: string; title: LocalizedText; description: LocalizedText; artwork: Artwork },
): Promise<string> {
  const row = await querySingleRow<{ id: string }>(
    db,
    `INSERT INTO quizzes (slug, title, description, artwork) VALUES ($1, $2, $3, $4)
         ON CONFLICT (slug) DO UPDATE SET title = $2, description = $3, artwork = $4
     RETURNING id`,
    [quiz.slug, quiz.title, quiz.description, quiz.artwork],
  );
  return row.id;
}

export async function replaceActiveQuestions(
  db: Queryable,
  quizId: string,
  questions: { sourceHash: string; text: LocalizedText; options: LocalizedText[] }[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO quiz_questions (quiz_id, source_hash, text, options)
     SELECT $1, * FROM jsonb_to_recordset($2) AS records ("sourceHash" text, text jsonb, options jsonb)
         ON CONFLICT DO NOTHING`,
    [quizId, JSON.stringify(questions)],
  );
  await executeStatement(
    db,
    'UPDATE quiz_questions SET is_active = (source_hash = ANY ($2)) WHERE quiz_id = $1',
    [quizId, questions.map((question) => question.sourceHash)],
  );
}
