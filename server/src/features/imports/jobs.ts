import { idParamsSchema } from '../../http/schemas.ts';
import type { Job } from '../../jobs/job.ts';
import { getUploadKey } from './importFiles.ts';
import { failImport, IMPORT_STEP_JOB_NAME, runImportStep } from './importSteps.ts';
import { deleteImportRow, listExpiredImports } from './queries.ts';

const MAX_STEP_ATTEMPT_COUNT = 5;

export const runImportStepJob: Job = {
  name: IMPORT_STEP_JOB_NAME,
  runJob(services, payload, attemptCount) {
    const { id } = idParamsSchema.parse(payload);
    return attemptCount > MAX_STEP_ATTEMPT_COUNT
      ? failImport(services.db, id)
      : runImportStep(services, id);
  },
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
