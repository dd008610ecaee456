import { runInTransaction } from '../../db/transactions.ts';
import type { Job } from '../../jobs/job.ts';
import { buildRecaps } from './service.ts';

export const buildTrendRecapsJob: Job = {
  name: 'buildTrendRecaps',
  schedule: '5 * * * *',
  runsAtStartup: true,
  runJob: ({ db }) => runInTransaction(db, buildRecaps),
};
