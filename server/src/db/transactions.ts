import type { Pool, PoolClient } from 'pg';

export async function runInTransaction<Result>(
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
