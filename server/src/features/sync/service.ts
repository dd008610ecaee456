import { milliseconds } from 'date-fns/milliseconds';
import type { Pool, PoolClient } from 'pg';

import { runInTransaction } from '../../db/transactions.ts';
import { HttpError } from '../../http/HttpError.ts';
import { advanceClientClock, getEditTime, insertIdempotencyKey, lockUser } from './queries.ts';
import type { Edit, EditHeaders } from './schemas.ts';

const MAX_EDIT_AGE_MS = milliseconds({ years: 10 });

/** Runs a transaction that excludes the user's other writes and the deletion of the account. */
export function runWithUserLock<Result>(
  pool: Pool,
  userId: string,
  runStatements: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (transaction) => {
    if (!(await lockUser(transaction, userId))) {
      throw new HttpError(401, 'unauthenticated', `userId=${userId} is deleted or suspended`);
    }
    return runStatements(transaction);
  });
}

/**
 * Applies a write from the app's offline queue at most once. `writeFields` must write each field
 * only if `edit.editedAt` is not older than that field's own timestamp.
 */
export function applyEdit(
  pool: Pool,
  userId: string,
  headers: EditHeaders,
  writeFields: (transaction: PoolClient, edit: Edit) => Promise<void>,
): Promise<void> {
  const { 'idempotency-key': key, 'client-id': clientId, 'edit-age-ms': sentAgeMs = 0 } = headers;
  // A device clock that is corrected while the edit waits makes its age negative or huge.
  const ageMs = Math.min(Math.max(sentAgeMs, 0), MAX_EDIT_AGE_MS);

  return runWithUserLock(pool, userId, async (transaction) => {
    if (key && !(await insertIdempotencyKey(transaction, userId, key))) return;

    const editedAt = clientId
      ? await advanceClientClock(transaction, userId, clientId, ageMs)
      : await getEditTime(transaction, ageMs);
    await writeFields(transaction, { userId, editedAt });
  });
}
