import type { Pool, PoolClient } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import type { Locale } from '../../locales.ts';
import type { Services } from '../../services.ts';
import { createDistinctTitle } from '../added-titles/service.ts';
import { runWithUserLock } from '../sync/service.ts';
import { listTitleSummaries } from '../titles/queries.ts';
import { resolveTitleId } from '../titles/service.ts';
import { publishImportedDrafts } from './activityQueries.ts';
import { acceptOfferedEntries, findAmbiguousEntry, saveEntryMatches } from './entryQueries.ts';
import { getUploadKey } from './importFiles.ts';
import { advanceImport, enqueueImportStep } from './importSteps.ts';
import { createLabel } from './parsing/importedText.ts';
import type { UploadedFile } from './parsing/unpackUpload.ts';
import {
  deleteImportRow,
  findImport,
  getImportSummary,
  insertImport,
  resetImport,
  setImportStatus,
  type ImportKey,
  type ImportRecord,
} from './queries.ts';
import type { ImportDetail, ImportOptions } from './schemas.ts';

const DEFAULT_FILE_NAME = 'import.csv';

/** Names an import, the user who asks for it and the language of the response. */
interface ImportRequest extends ImportKey {
  locale: Locale;
}

function createStatusError({ id, status }: ImportRecord): HttpError {
  return new HttpError(409, 'import_status_conflict', `importId=${id} has status=${status}`);
}

export async function requireOwnImport(
  db: Queryable,
  userId: string,
  importId: string,
): Promise<ImportRecord> {
  const record = await findImport(db, importId);
  return requireFound(record?.userId === userId ? record : null, `importId=${importId}`);
}

export async function getImportDetail(
  db: Queryable,
  { id, userId, locale }: ImportRequest,
): Promise<ImportDetail> {
  const record = await requireOwnImport(db, userId, id);
  return {
    ...record,
    summary: await getImportSummary(db, id),
    sampleTitles: await listTitleSummaries(db, record.preview?.sampleTitleIds ?? [], locale),
  };
}

async function changeImport(
  db: Pool,
  request: ImportRequest,
  applyChange: (transaction: PoolClient, record: ImportRecord) => Promise<void>,
): Promise<ImportDetail> {
  await runWithUserLock(db, request.userId, async (transaction) => {
    await applyChange(transaction, await requireOwnImport(transaction, request.userId, request.id));
  });
  return getImportDetail(db, request);
}

/** The user's lock keeps the file from being written after an account deletion has removed the rest. */
export function createImport(
  { db, storage }: Services,
  userId: string,
  upload: UploadedFile,
): Promise<ImportRecord> {
  return runWithUserLock(db, userId, async (transaction) => {
    const record = await insertImport(
      transaction,
      userId,
      createLabel(upload.path) || DEFAULT_FILE_NAME,
    );
    await enqueueImportStep(transaction, record);
    await storage.writeFile(getUploadKey(record), upload.bytes);
    return record;
  });
}

export function updateImportOptions(
  db: Pool,
  request: ImportRequest,
  options: ImportOptions,
): Promise<ImportDetail> {
  return changeImport(db, request, async (transaction, record) => {
    if (record.status !== 'preview' && record.failure?.code !== 'ambiguous_dates') {
      throw createStatusError(record);
    }
    await resetImport(transaction, record.id, options);
    await enqueueImportStep(transaction, record);
  });
}

/** Confirming again changes nothing. */
export function confirmImport(db: Pool, request: ImportRequest): Promise<ImportDetail> {
  return changeImport(db, request, async (transaction, record) => {
    if (record.status === 'importing' || record.status === 'completed') return;
    if (record.status !== 'preview') throw createStatusError(record);
    await setImportStatus(transaction, record.id, 'importing');
    await enqueueImportStep(transaction, record);
  });
}

/** A null `titleId` adds the entry as a new title. */
export function chooseEntryTitle(
  db: Pool,
  request: ImportRequest,
  choice: { position: number; titleId: string | null },
): Promise<ImportDetail> {
  const { position } = choice;
  return changeImport(db, request, async (transaction, record) => {
    const entry = requireFound(
      await findAmbiguousEntry(transaction, record.id, position),
      `position=${position}`,
    );
    const titleId = choice.titleId
      ? await resolveTitleId(transaction, choice.titleId)
      : await createDistinctTitle(transaction, record.userId, entry.reference);
    await saveEntryMatches(transaction, record.id, [{ position, titleId }]);
    await advanceImport(transaction, record);
  });
}

export function acceptDiaryEntries(
  db: Pool,
  request: ImportRequest,
  positions?: number[],
): Promise<ImportDetail> {
  return changeImport(db, request, async (transaction, record) => {
    if (record.status !== 'completed') throw createStatusError(record);
    await acceptOfferedEntries(transaction, record.id, positions);
    await advanceImport(transaction, record);
  });
}

export function publishImportedReviews(db: Pool, request: ImportRequest): Promise<ImportDetail> {
  return changeImport(db, request, async (transaction, record) => {
    if (record.status !== 'completed') throw createStatusError(record);
    await publishImportedDrafts(transaction, record.id, request.locale);
  });
}

/** Stops a running import. What it has already written stays. */
export function deleteImport(
  { db, storage }: Services,
  userId: string,
  importId: string,
): Promise<void> {
  return runWithUserLock(db, userId, async (transaction) => {
    const record = await requireOwnImport(transaction, userId, importId);
    await deleteImportRow(transaction, importId);
    await storage.removeFiles(getUploadKey(record));
  });
}
