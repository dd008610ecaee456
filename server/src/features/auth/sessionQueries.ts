import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { SessionUser } from '../../http/access.ts';

const SESSION_IDLE_DAYS = 90;

export async function insertSession(
  db: Queryable,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await executeStatement(db, 'INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    tokenHash,
  ]);
}

/** `needsRenewal` is true once an hour, so that most reads write nothing. */
export function findSessionUser(
  db: Queryable,
  tokenHash: string,
): Promise<(SessionUser & { needsRenewal: boolean }) | null> {
  return queryOptionalRow(
    db,
    `SELECT users.id, users.role,
            sessions.id AS "sessionId",
            sessions.last_used_at < now() - interval '1 hour' AS "needsRenewal"
       FROM sessions
       JOIN users ON users.id = sessions.user_id
      WHERE sessions.token_hash = $1
        AND sessions.last_used_at > now() - make_interval(days => $2)
        AND users.suspended_at IS NULL
        AND users.deleted_at IS NULL`,
    [tokenHash, SESSION_IDLE_DAYS],
  );
}

export async function renewSession(db: Queryable, sessionId: string): Promise<void> {
  await executeStatement(db, 'UPDATE sessions SET last_used_at = now() WHERE id = $1', [sessionId]);
}

/** A trigger closes a deleted session's sockets, and a cascade drops its push token. */
export async function deleteSession(db: Queryable, sessionId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Signs the user out on every device, with the effects of `deleteSession`. */
export async function revokeUserSessions(db: Queryable, userId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteExpiredSessions(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM sessions WHERE last_used_at <= now() - make_interval(days => $1)',
    [SESSION_IDLE_DAYS],
  );
}
