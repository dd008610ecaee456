import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';

import type { Pool, PoolClient } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { runInTransaction } from '../../db/transactions.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { listOwnListIds } from '../lists/queries.ts';
import { lockUser } from '../sync/queries.ts';
import {
  insertEntries,
  insertPendingLists,
  listUnmatchedEntries,
  saveEntryMatches,
} from './entryQueries.ts';
import { getUploadKey } from './importFiles.ts';
import { createPreview, matchEntries } from './matchEntries.ts';
import { insertNotices } from './noticeQueries.ts';
import { ImportFileError } from './parsing/ImportFileError.ts';
import { parseUpload } from './parsing/parseUpload.ts';
import {
  findImport,
  setImportPreview,
  setImportStatus,
  type ImportKey,
  type ImportRecord,
} from './queries.ts';
import { writeBatch, writeLists } from './writeHistory.ts';

export const IMPORT_STEP_JOB_NAME = 'runImportStep';

export function enqueueImportStep(db: Queryable, { id, userId }: ImportKey): Promise<void> {
  const jobKey = `${IMPORT_STEP_JOB_NAME}:${userId}:${id}`;
  return enqueueJob(db, IMPORT_STEP_JOB_NAME, { id }, { jobKey });
}

/** Skips `saveStep` if the account is deleted or another process has moved the import on. */
function commitStep(
  db: Pool,
  record: ImportRecord,
  saveStep: (transaction: PoolClient) => Promise<void>,
): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    await lockUser(transaction, record.userId);
    const current = await findImport(transaction, record.id);
    if (current?.status === record.status && isDeepStrictEqual(current.options, record.options)) {
      await saveStep(transaction);
    }
  });
}

async function parseImport({ db, storage }: Services, record: ImportRecord): Promise<void> {
  const { id, userId, fileName, options } = record;
  const bytes = await readFile(storage.resolvePath(getUploadKey(record)));
  const listIds = await listOwnListIds(db, userId);
  try {
    const history = await parseUpload({ path: fileName, bytes }, options, { userId, listIds });
    const preview = await createPreview(db, userId, history);
    await commitStep(db, record, async (transaction) => {
      await insertEntries(transaction, id, history.entries);
      await insertPendingLists(transaction, id, history.lists);
      await insertNotices(transaction, id, history.notices);
      await setImportPreview(transaction, id, preview);
      await setImportStatus(transaction, id, 'preview');
    });
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    await commitStep(db, record, (transaction) =>
      setImportStatus(transaction, id, 'failed', error.failure),
    );
  }
}

/** Writes one batch, and queues a step for the next if there is one. Requires the user's lock. */
export async function advanceImport(transaction: PoolClient, record: ImportRecord): Promise<void> {
  const { isLastBatch } = await writeBatch(transaction, record);
  await setImportStatus(transaction, record.id, isLastBatch ? 'completed' : 'importing');
  if (!isLastBatch) await enqueueImportStep(transaction, record);
}

async function writeImport({ db, storage }: Services, record: ImportRecord): Promise<void> {
  await storage.removeFiles(getUploadKey(record));
  const entries = await listUnmatchedEntries(db, record.id);
  const matches = entries.length > 0 ? await matchEntries(db, record.userId, entries) : [];
  await commitStep(db, record, async (transaction) => {
    await saveEntryMatches(transaction, record.id, matches);
    await writeLists(transaction, record);
    await advanceImport(transaction, record);
  });
}

/** A step commits together with the job for the next one, so a restart repeats at most one step. */
export async function runImportStep(services: Services, importId: string): Promise<void> {
  const record = await findImport(services.db, importId);
  if (record?.status === 'parsing') await parseImport(services, record);
  if (record?.status === 'importing') await writeImport(services, record);
}

/** Changes nothing unless the import is waiting for a step. */
export async function failImport(db: Pool, importId: string): Promise<void> {
  const record = await findImport(db, importId);
  if (record?.status !== 'parsing' && record?.status !== 'importing') return;
  await commitStep(db, record, (transaction) =>
    setImportStatus(transaction, importId, 'failed', { code: 'server_error' }),
  );
}
