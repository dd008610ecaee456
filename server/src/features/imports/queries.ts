import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Locale } from '../../locales.ts';
import type {
  Import,
  ImportFailure,
  ImportOptions,
  ImportPreview,
  ImportSummary,
} from './schemas.ts';

const RECENT_IMPORT_COUNT = 10;
const RETENTION_DAYS = 30;

export interface ImportKey {
  id: string;
  userId: string;
}

export interface ImportRecord extends Import, ImportKey {
  locale: Locale;
  options: ImportOptions;
}

const IMPORT_COLUMNS = `
  id, status, options, preview, failure,
  user_id AS "userId",
  file_name AS "fileName",
  created_at AS "createdAt",
  (SELECT locale FROM users WHERE users.id = user_id)`;

export function insertImport(
  db: Queryable,
  userId: string,
  fileName: string,
): Promise<ImportRecord> {
  return querySingleRow(
    db,
    `INSERT INTO imports (user_id, file_name) VALUES ($1, $2) RETURNING ${IMPORT_COLUMNS}`,
    [userId, fileName],
  );
}

/** Returns null for an import whose account is deleted. */
export function findImport(db: Queryable, importId: string): Promise<ImportRecord | null> {
  return queryOptionalRow(
    db,
    `SELECT ${IMPORT_COLUMNS} FROM imports
      WHERE id = $1 AND (SELECT deleted_at IS NULL FROM users WHERE users.id = user_id)`,
    [importId],
  );
}

export function listRecentImports(db: Queryable, userId: string): Promise<ImportRecord[]> {
  return queryRows(
    db,
    `SELECT ${IMPORT_COLUMNS} FROM imports WHERE user_id = $1 ORDER BY created_at DESC LIMIT $2`,
    [userId, RECENT_IMPORT_COUNT],
  );
}

export async function setImportStatus(
  db: Queryable,
  importId: string,
  status: Import['status'],
  failure?: ImportFailure,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE imports SET status = $2, failure = $3, updated_at = now() WHERE id = $1',
    [importId, status, failure],
  );
}

export async function setImportPreview(
  db: Queryable,
  importId: string,
  preview: ImportPreview,
): Promise<void> {
  await executeStatement(db, 'UPDATE imports SET preview = $2 WHERE id = $1', [importId, preview]);
}

/** Merges `options` into the stored ones and discards what was parsed without them. */
export async function resetImport(
  db: Queryable,
  importId: string,
  options: ImportOptions,
): Promise<void> {
  await executeStatement(
    db,
    `WITH entries_delete AS (DELETE FROM import_entries WHERE import_id = $1),
          lists_delete AS (DELETE FROM import_lists WHERE import_id = $1),
          notices_delete AS (DELETE FROM import_notices WHERE import_id = $1)
     UPDATE imports
        SET status = 'parsing', options = options || $2, preview = NULL, failure = NULL, updated_at = now()
      WHERE id = $1`,
    [importId, options],
  );
}

export async function deleteImportRow(db: Queryable, importId: string): Promise<void> {
  await executeStatement(db, 'DELETE FROM imports WHERE id = $1', [importId]);
}

export function getImportSummary(db: Queryable, importId: string): Promise<ImportSummary> {
  // A row that is skipped after parsing belongs to an entry, and its notice has no file name.
  return querySingleRow(
    db,
    `SELECT *,
            greatest("writtenRowCount" - "unwrittenRowCount", 0) AS "importedRowCount",
            (SELECT count(*) FROM publishable_import_reviews WHERE import_id = $1) AS "publishableReviewCount"
       FROM (SELECT count(*) FILTER (WHERE status IN ('written', 'ambiguous')) AS "processedTitleCount",
                    count(*) FILTER (WHERE status = 'ambiguous') AS "ambiguousTitleCount",
                    count(*) FILTER (WHERE status = 'written' AND offered_row_count > 0) AS "diaryTitleCount",
                    coalesce(sum(row_count - offered_row_count) FILTER (WHERE status = 'written'), 0) AS "writtenRowCount",
                    coalesce(sum(CASE status WHEN 'ambiguous' THEN row_count ELSE offered_row_count END), 0) AS "pendingRowCount"
               FROM import_entries WHERE import_id = $1) AS entries,
            (SELECT count(*) AS "noticeCount",
                    coalesce(sum(skipped_row_count), 0) AS "skippedRowCount",
                    coalesce(sum(skipped_row_count) FILTER (WHERE file_name IS NULL), 0) AS "unwrittenRowCount"
               FROM import_notices WHERE import_id = $1) AS notices`,
    [importId],
  );
}

export function listExpiredImports(db: Queryable): Promise<ImportKey[]> {
  return queryRows(
    db,
    'SELECT id, user_id AS "userId" FROM imports WHERE updated_at < now() - make_interval(days => $1)',
    [RETENTION_DAYS],
  );
}
