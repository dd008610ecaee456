// graphile-worker keeps the jobs of a killed process locked for four hours. Each worker pool
// therefore records heartbeats, and any process unlocks the jobs of a pool whose heartbeats end.
import { executeStatement, queryRows, type Queryable } from '../db/query.ts';
import type { Services } from '../services.ts';
import type { Job } from './job.ts';

const HEARTBEAT_INTERVAL_MS = 10_000;
export const HEARTBEAT_TIMEOUT_SECONDS = 60;

/** Returns a function that stops the heartbeats. */
export function startHeartbeats({ db, logger }: Services, workerPoolId: string): () => void {
  function recordHeartbeat(): void {
    executeStatement(
      db,
      `INSERT INTO worker_heartbeats (worker_pool_id) VALUES ($1)
       ON CONFLICT (worker_pool_id) DO UPDATE SET recorded_at = now()`,
      [workerPoolId],
    ).catch((error: unknown) => {
      logger.warn({ error, workerPoolId }, 'recording a heartbeat failed');
    });
  }

  recordHeartbeat();
  const intervalId = setInterval(recordHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
  };
}

export async function unlockJobs(db: Queryable, workerPoolIds: string[]): Promise<void> {
  await executeStatement(db, 'SELECT graphile_worker.force_unlock_workers($1)', [workerPoolIds]);
}

async function listExpiredWorkerPoolIds(db: Queryable): Promise<string[]> {
  // A pool can lock a job before its first heartbeat is stored.
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT DISTINCT locked_by AS id
       FROM graphile_worker.jobs LEFT JOIN worker_heartbeats ON worker_pool_id = locked_by
      WHERE coalesce(recorded_at, locked_at) < now() - make_interval(secs => $1)`,
    [HEARTBEAT_TIMEOUT_SECONDS],
  );
  return rows.map((row) => row.id);
}

async function deleteExpiredHeartbeats(db: Queryable): Promise<void> {
  await executeStatement(
    db,
    'DELETE FROM worker_heartbeats WHERE recorded_at < now() - make_interval(secs => $1)',
    [HEARTBEAT_TIMEOUT_SECONDS],
  );
}

export const unlockInterruptedJobsJob: Job = {
  name: 'unlockInterruptedJobs',
  schedule: '* * * * *',
  runsAtStartup: true,
  async runJob({ db }) {
    await unlockJobs(db, await listExpiredWorkerPoolIds(db));
    await deleteExpiredHeartbeats(db);
  },
};
