import type { Job } from '../../jobs/job.ts';
import { deleteExpiredIdempotencyKeys } from './queries.ts';

export const deleteExpiredIdempotencyKeysJob: Job = {
  name: 'deleteExpiredIdempotencyKeys',
  schedule: '10 6 * * *',
  runJob: ({ db }) => deleteExpiredIdempotencyKeys(db),
};
