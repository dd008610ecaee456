import {
  executeStatement,
  queryOptionalRow,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';

const IDEMPOTENCY_KEY_RETENTION_DAYS = 180;

/** Serializes a user's writes until the transaction ends. Returns false if deleted or suspended. */
export async function lockUser(db: Queryable, userId: string): Promise<boolean> {
  const row = await queryOptionalRow<{ isActive: boolean }>(
    db,
    'SELECT suspended_at IS NULL AS "isActive" FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
  return row?.isActive ?? false;
}

/** Returns false if the user has sent `key` before. */
export async function insertIdempotencyKey(
  db: Queryable,
  userId: string,
  key: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    'INSERT INTO idempotency_keys (user_id, key) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, key],
  );
  return rowCount === 1;
}

/** Returns the database's current time minus `ageMs`. */
export async function getEditTime(db: Queryable, ageMs: number): Promise<string> {
  const row = await querySingleRow<{ editedAt: string }>(
    db,
    `SELECT clock_timestamp() - $1 * interval '1 millisecond' AS "editedAt"`,
    [ageMs],
  );
  return row.editedAt;
}

/** Like `getEditTime`, but always later than the time returned for `clientId` before. */
export async function advanceClientClock(
  db: Queryable,
  userId: string,
  clientId: string,
  ageMs: number,
): Promise<string> {
  const row = await querySingleRow<{ editedAt: string }>(
    db,
    `INSERT INTO client_clocks (user_id, client_id, last_edited_at)
     VALUES ($1, $2, clock_timestamp() - $3 * interval '1 millisecond')
     ON CONFLICT (user_id, client_id) DO UPDATE
        SET last_edited_at = greatest(
              excluded.last_edited_at, client_clocks.last_edited_at + interval '1 microsecond')
     RETURNING last_edited_at AS "editedAt"`,
    [userId, clientId, ageMs],
  );
  return row.editedAt;
}

export async function deleteExpiredIdempotencyKeys(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM idempotency_keys WHERE created_at < now() - make_interval(days => $1)',
    [IDEMPOTENCY_KEY_RETENTION_DAYS],
  );
}
