import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import type { Job } from '../../jobs/job.ts';
import { listDeletedUsers } from './queries.ts';
import { enqueuePurge, PURGE_JOB_NAME, purgeAccount } from './service.ts';

const payloadSchema = z.object({ userId: idSchema });

export const purgeAccountJob: Job = {
  name: PURGE_JOB_NAME,
  runJob: (services, payload) => purgeAccount(services, payloadSchema.parse(payload).userId),
};

/** Restarts the purges that have used up their attempts. */
export const resumeAccountPurgesJob: Job = {
  name: 'resumeAccountPurges',
  schedule: '50 6 * * *',
  async runJob({ db }) {
    for (const { id } of await listDeletedUsers(db)) await enqueuePurge(db, id);
  },
};
