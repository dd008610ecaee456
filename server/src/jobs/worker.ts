import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import {
  Logger,
  parseCronItems,
  run,
  type JobHelpers,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';

import type { Services } from '../services.ts';
import { startHeartbeats, unlockJobs } from './heartbeats.ts';
import { enqueueJob } from './job.ts';
import { jobs } from './jobs.ts';

export const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

interface RunningWorker {
  /** Resolves once the jobs in flight have finished. */
  stop: () => Promise<void>;
}

export function createWorkerOptions(services: Services): RunnerOptions {
  return {
    pgPool: services.db,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      services.logger[PINO_LEVELS[level]](message);
    }),
    taskList: Object.fromEntries(
      jobs.map(({ name, runJob }) => [
        name,
        async (payload: unknown, { job }: JobHelpers) => {
          await runJob(services, payload, job.attempts);
        },
      ]),
    ),
  };
}

function startRunner(services: Services, events: WorkerEvents): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(services),
    events,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, nothing awaits the statement that records a job's outcome: shutdown can
    // overtake it, and its failure is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Keeps a runner alive until `signal` aborts. One stops when it cannot record a job's outcome. */
async function superviseRunner(services: Services, signal: AbortSignal): Promise<void> {
  const stopRequest = once(signal, 'abort');
  const events: WorkerEvents = new EventEmitter();
  const workerPoolIds: string[] = [];
  events.on('pool:create', ({ workerPool }) => {
    workerPoolIds.push(workerPool.id);
    const stopHeartbeats = startHeartbeats(services, workerPool.id);
    workerPool.promise.then(stopHeartbeats, stopHeartbeats);
  });

  for (;;) {
    try {
      // This process's earlier pools have stopped, so their jobs need not wait for the timeout.
      await unlockJobs(services.db, workerPoolIds);
      const runner = await startRunner(services, events);
      await Promise.race([runner.promise, stopRequest]);
      if (signal.aborted) await runner.stop();
    } catch (error) {
      services.logger.error({ error }, 'worker failed');
    }
    if (signal.aborted) return;
    services.logger.warn('restarting the worker');
    await setTimeout(RESTART_DELAY_MS);
  }
}

export async function startWorker(services: Services): Promise<RunningWorker> {
  for (const { name, runsAtStartup } of jobs) {
    if (runsAtStartup) await enqueueJob(services.db, name, {}, { jobKey: name });
  }

  const abortController = new AbortController();
  const supervision = superviseRunner(services, abortController.signal);
  return {
    stop() {
      abortController.abort();
      return supervision;
    },
  };
}
