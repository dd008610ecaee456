import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';
import { LIMITS } from '../../limits.ts';
import { JOINED_NOTES, MERGE_STATEMENTS } from './mergeStatements.ts';
import type { TitleMerge } from './schemas.ts';

interface JoinedText {
  userId: string;
  body: string;
  spoiler: boolean | null;
}

/** Takes the lock of `runWithUserLock`, in id order, for each user whose rows the merge changes. */
export async function lockTitleUsers(db: Queryable, titleId: string): Promise<void> {
  await executeStatement(
    db,
    `SELECT FROM users
      WHERE id IN (SELECT user_id FROM ratings WHERE title_id = $1
                    UNION SELECT user_id FROM review_drafts WHERE title_id = $1
                    UNION SELECT user_id FROM list_items JOIN lists ON id = list_id WHERE title_id = $1)
      ORDER BY id
        FOR NO KEY UPDATE`,
    [titleId],
  );
}

/** Account deletion locks titles before contents, so a merge must too. */
export async function lockTargetTitle(db: Queryable, titleId: string): Promise<void> {
  await executeStatement(db, 'SELECT FROM titles WHERE id = $1 FOR NO KEY UPDATE', [titleId]);
}

/**
 * For each user who wrote about the source title, joins their distinct reviews and drafts of both
 * titles, and each note that does not fit beside the note on the target.
 */
export function listJoinedTexts(
  db: Queryable,
  { sourceId, targetId }: TitleMerge,
): Promise<JoinedText[]> {
  return queryRows(
    db,
    `WITH long_notes AS (
       SELECT lists.user_id, source.title_id, source.note
         FROM list_items AS source JOIN list_items AS target USING (list_id) JOIN lists ON id = list_id
        WHERE source.title_id = $1 AND target.title_id = $2 AND source.is_present AND target.is_present
          AND char_length(${JOINED_NOTES}) > $3
     ), source_authors AS (
       SELECT user_id FROM long_notes
        UNION SELECT user_id FROM review_drafts WHERE title_id = $1 AND body <> ''
        UNION SELECT user_id FROM reviews WHERE title_id = $1
     ), texts AS (
       SELECT user_id, title_id, body, spoiler FROM review_drafts WHERE title_id IN ($1, $2) AND body <> ''
        UNION ALL
       -- A user's only review stays published, so its own draft need not repeat it.
       SELECT user_id, title_id, body, spoiler
         FROM reviews AS published JOIN source_authors USING (user_id)
        WHERE title_id IN ($1, $2) AND (
          (SELECT count(*) FROM reviews WHERE user_id = published.user_id AND title_id IN ($1, $2)) = 2
          OR NOT EXISTS (
            SELECT FROM review_drafts
             WHERE user_id = published.user_id AND title_id = published.title_id AND body <> ''
          ))
        UNION ALL
       SELECT user_id, title_id, note, NULL FROM long_notes
     ), distinct_texts AS (
       SELECT user_id, body, bool_or(spoiler) AS spoiler, bool_or(title_id = $1) AS is_from_source
         FROM texts
        GROUP BY user_id, body
     )
     SELECT user_id AS "userId",
            string_agg(body, E'\\n\\n' ORDER BY is_from_source, body) AS body,
            bool_or(spoiler) AS spoiler
       FROM distinct_texts
      GROUP BY user_id
     HAVING bool_or(is_from_source)`,
    [sourceId, targetId, LIMITS.listNote.maxLength],
  );
}

/** Makes each text its user's review draft, unless the editor would already show that text. */
export async function saveJoinedTexts(
  db: Queryable,
  titleId: string,
  texts: JoinedText[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO review_drafts (user_id, title_id, body, body_edited_at, spoiler)
     SELECT "userId", $1, body, clock_timestamp(), spoiler
       FROM json_to_recordset($2) AS texts ("userId" uuid, body text, spoiler boolean)
      WHERE body IS DISTINCT FROM coalesce(
        (SELECT body FROM review_drafts WHERE user_id = "userId" AND title_id = $1),
        (SELECT body FROM reviews WHERE user_id = "userId" AND title_id = $1)
      )
     ON CONFLICT (user_id, title_id) DO UPDATE
        SET body = excluded.body,
            body_edited_at = excluded.body_edited_at,
            spoiler = greatest(review_drafts.spoiler, excluded.spoiler)`,
    [titleId, JSON.stringify(texts)],
  );
}

/** Moves every reference to the target title, deletes the source title and keeps its id as an alias. */
export async function replaceTitle(
  db: Queryable,
  { sourceId, targetId }: TitleMerge,
): Promise<void> {
  for (const statement of MERGE_STATEMENTS) {
    // Not prepared: the best plan depends on how many rows each title has.
    await db.query(statement, [sourceId, targetId]);
  }
}
