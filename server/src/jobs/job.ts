import { executeStatement, type Queryable } from '../db/query.ts';
import type { Services } from '../services.ts';

/** A background task. It is retried when it throws or its process dies, so it must be idempotent. */
export interface Job {
  name: string;
  /** A crontab expression in UTC, for a job that also runs by itself. */
  schedule?: string;
  /** Also runs whenever a worker starts, which covers a new database and missed scheduled runs. */
  runsAtStartup?: boolean;
  /** `attemptCount` includes this attempt and the interrupted ones. */
  runJob: (services: Services, payload: unknown, attemptCount: number) => Promise<unknown>;
}

interface EnqueueOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  runAt?: Date;
}

/** Inside a transaction, the job exists only if that transaction commits. */
export async function enqueueJob(
  db: Queryable,
  jobName: string,
  payload: object,
  { jobKey, runAt }: EnqueueOptions = {},
): Promise<void> {
  await executeStatement(
    db,
    'SELECT graphile_worker.add_job($1, $2, job_key => $3, run_at => $4)',
    [jobName, JSON.stringify(payload), jobKey, runAt],
  );
}
