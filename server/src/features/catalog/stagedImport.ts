// An import copies its whole file to temporary tables before it changes the catalog. That finds
// repeated ids and ambiguous names without holding the file in memory.
import type { Pool, PoolClient } from 'pg';

import {
  createImportReport,
  type ImportCounts,
  type ImportListener,
  type ImportReport,
} from './importReport.ts';
import { describeParseError, readJsonRecords } from './jsonRecords.ts';
import { formatIds, getEntryIds } from './planEntry.ts';
import { saveEntries } from './saveEntries.ts';
import type { ImportedEntry, TitleSource } from './schemas.ts';
import {
  analyzeStagingTables,
  createStagingTables,
  insertStagedRows,
  listStagedRows,
  type StagedRow,
} from './stagingQueries.ts';

export const IMPORT_BATCH_SIZE = 500;
const COUNT_BY_ACTION = {
  insert: 'added',
  overwrite: 'updated',
  link: 'updated',
  keep: 'unchanged',
} as const;

export interface ImportSession {
  pool: Pool;
  /** Owns the temporary tables. */
  connection: PoolClient;
  report: ImportReport;
}

export async function runImportSession(
  pool: Pool,
  listener: ImportListener,
  runSteps: (session: ImportSession) => Promise<void>,
): Promise<ImportCounts> {
  const report = createImportReport(listener);
  const connection = await pool.connect();
  try {
    await createStagingTables(connection);
    await runSteps({ pool, connection, report });
    return report.counts;
  } finally {
    // Destroying the connection drops its temporary tables.
    connection.release(true);
  }
}

async function stageRows(
  { connection, report }: ImportSession,
  rows: StagedRow<ImportedEntry>[],
): Promise<void> {
  const insertedPositions = await insertStagedRows(connection, rows);
  for (const { position, lineNumber, entry } of rows) {
    if (insertedPositions.has(position)) continue;
    const ids = formatIds(getEntryIds(entry));
    report.skipRow(`line ${lineNumber}`, `repeats an id of an earlier row: ${ids}`);
  }
}

/** `parseEntry` throws for a bad row, and returns null for a row that is not about a title. */
export async function stageFile(
  session: ImportSession,
  filePath: string,
  parseEntry: (json: string) => ImportedEntry | null,
): Promise<void> {
  const rows: StagedRow<ImportedEntry>[] = [];
  let position = 0;
  for await (const { lineNumber, json } of readJsonRecords(filePath)) {
    position += 1;
    try {
      const entry = parseEntry(json);
      if (entry) rows.push({ position, lineNumber, entry });
    } catch (error) {
      session.report.skipRow(`line ${lineNumber}`, describeParseError(error));
    }
    if (rows.length === IMPORT_BATCH_SIZE) await stageRows(session, rows.splice(0));
    session.report.reportProgress('Reading titles', position);
  }
  await stageRows(session, rows);
  await analyzeStagingTables(session.connection);
}

export async function* readStagedBatches<Entry extends ImportedEntry>({
  connection,
}: ImportSession): AsyncGenerator<StagedRow<Entry>[]> {
  let rows = await listStagedRows<Entry>(connection, 0, IMPORT_BATCH_SIZE);
  while (rows.length > 0) {
    yield rows;
    const lastPosition = Math.max(...rows.map((row) => row.position));
    rows = await listStagedRows<Entry>(connection, lastPosition, IMPORT_BATCH_SIZE);
  }
}

export async function saveRows(
  { pool, report }: ImportSession,
  rows: StagedRow<ImportedEntry>[],
  source: TitleSource,
): Promise<void> {
  const plans = await saveEntries(
    pool,
    rows.map((row) => row.entry),
    source,
  );
  for (const [index, { lineNumber }] of rows.entries()) {
    const plan = plans[index];
    if (plan?.action === 'reject') report.skipRow(`line ${lineNumber}`, plan.reason);
    else if (plan) report.counts[COUNT_BY_ACTION[plan.action]] += 1;
  }
  const { added, updated, unchanged } = report.counts;
  report.reportProgress('Saving titles', added + updated + unchanged);
}
