import pg, { type Pool, type PoolClient } from 'pg';

const MAX_ATTEMPT_COUNT = 5;
/** A deadlock, and a reference to a row that another transaction deleted after this one read it. */
const CONFLICT_SQLSTATES = ['40P01', '23503'];

function isConflictError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONFLICT_SQLSTATES.includes(error.code ?? '');
}

async function attemptTransaction<Result>(
  pool: Pool,
  runStatements: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/**
 * Calls `runStatements` again if it conflicts with a concurrent transaction, so its effects outside
 * the database must come last or be safe to repeat.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  runStatements: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(pool, runStatements);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isConflictError(error)) throw error;
    }
  }
}

/** Runs `runExclusively` while no other process holds the lock named `lockName`. */
export function runWithAdvisoryLock(
  pool: Pool,
  lockName: string,
  runExclusively: () => Promise<void>,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [lockName]);
    await runExclusively();
  });
}
