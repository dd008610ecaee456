import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { Services } from '../services.ts';
import { enqueueJob } from './job.ts';
import { jobs } from './jobs.ts';

const JOB_CONCURRENCY = 3;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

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
        async (payload: unknown) => {
          await runJob(services, payload);
        },
      ]),
    ),
  };
}

export async function startWorker(services: Services): Promise<Runner> {
  for (const { name, runsAtStartup } of jobs) {
    if (runsAtStartup) await enqueueJob(services.db, name, {}, { jobKey: name });
  }

  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(services),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
