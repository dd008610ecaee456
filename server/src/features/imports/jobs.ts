import { runInTransaction } from '../../db/transactions.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import type { Job } from '../../jobs/job.ts';
import { getUploadKey } from './importFiles.ts';
import { enqueueImportStep, IMPORT_STEP_JOB_NAME, runImportStep } from './importSteps.ts';
import {
  claimStalledImports,
  deleteImportRow,
  listExpiredImports,
  setImportStatus,
} from './queries.ts';

const MAX_RESUME_COUNT = 5;

export const runImportStepJob: Job = {
  name: IMPORT_STEP_JOB_NAME,
  runJob: (services, payload) => runImportStep(services, idParamsSchema.parse(payload).id),
};

/** The queue keeps a crashed process's job locked for four hours, too long for a waiting user. */
export const resumeStalledImportsJob: Job = {
  name: 'resumeStalledImports',
  schedule: '* * * * *',
  runJob: ({ db }) =>
    runInTransaction(db, async (transaction) => {
      for (const { id, userId, resumeCount } of await claimStalledImports(transaction)) {
        if (resumeCount <= MAX_RESUME_COUNT) await enqueueImportStep(transaction, { id, userId });
        else await setImportStatus(transaction, id, 'failed', { code: 'server_error' });
      }
    }),
};

export const removeExpiredImportsJob: Job = {
  name: 'removeExpiredImports',
  schedule: '50 6 * * *',
  async runJob({ db, storage }) {
    for (const record of await listExpiredImports(db)) {
      await storage.removeFiles(getUploadKey(record));
      await deleteImportRow(db, record.id);
    }
  },
};
