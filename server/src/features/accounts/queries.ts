import { executeStatement, queryRows, type Queryable } from '../../db/query.ts';

/** Erases the profile, which frees the email and the previous handle. */
export async function markUserDeleted(
  db: Queryable,
  userId: string,
  replacementHandle: string,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE users
        SET deleted_at = now(), email = NULL, handle = $2, display_name = $2,
            bio = '', city = NULL, avatar_image_id = NULL
      WHERE id = $1`,
    [userId, replacementHandle],
  );
}

/** Includes the reviews, which reference the ratings. A trigger corrects each title's average. */
export async function deleteUserRatings(db: Queryable, userId: string): Promise<void> {
  // Locking in id order prevents a deadlock with another deletion or an import.
  await executeStatement(
    db,
    `SELECT FROM titles
      WHERE id IN (SELECT title_id FROM ratings WHERE user_id = $1)
      ORDER BY id
        FOR NO KEY UPDATE`,
    [userId],
  );
  await executeStatement(db, 'DELETE FROM reviews WHERE user_id = $1', [userId]);
  await executeStatement(db, 'DELETE FROM ratings WHERE user_id = $1', [userId]);
}

/** A trigger corrects each like count, so the liked contents are locked in id order first. */
export async function deleteUserLikes(db: Queryable, userId: string): Promise<void> {
  await executeStatement(
    db,
    `SELECT FROM contents
      WHERE id IN (SELECT content_id FROM likes WHERE user_id = $1)
      ORDER BY id
        FOR NO KEY UPDATE`,
    [userId],
  );
  await executeStatement(db, 'DELETE FROM likes WHERE user_id = $1', [userId]);
}

/** Removes the waiting jobs whose key contains `userId`, and stops retries of the running ones. */
export async function cancelUserJobs(db: Queryable, userId: string): Promise<void> {
  await executeStatement(
    db,
    'SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE strpos(key, $1) > 0',
    [userId],
  );
}

export async function deleteUserRateLimits(db: Queryable, userId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM rate_limits WHERE strpos(key, $1) > 0', [userId]);
}

/** Cascades to every row of the user. A trigger detaches their comments first. */
export async function deleteUserRow(db: Queryable, userId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM users WHERE id = $1 AND deleted_at IS NOT NULL', [
    userId,
  ]);
}

export function listDeletedUsers(db: Queryable): Promise<{ id: string }[]> {
  return queryRows(db, 'SELECT id FROM users WHERE deleted_at IS NOT NULL ORDER BY deleted_at');
}
