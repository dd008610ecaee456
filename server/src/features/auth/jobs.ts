import type { Job } from '../../jobs/job.ts';
import { deleteExpiredSignInCodes } from './codeQueries.ts';
import { deleteExpiredSessions } from './sessionQueries.ts';

export const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  schedule: '0 6 * * *',
  async runJob({ db }) {
    await deleteExpiredSignInCodes(db);
    await deleteExpiredSessions(db);
  },
};
