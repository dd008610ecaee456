import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Pool } from 'pg';

import type { ImportCounts, ImportListener } from './importReport.ts';
import { saveEntries } from './saveEntries.ts';
import { catalogEntrySchema, type CatalogEntry } from './schemas.ts';
import { readStagedBatches, runImportSession, saveRows, stageFile } from './stagedImport.ts';

const SEED_DIRECTORY = fileURLToPath(new URL('../../../seed/catalog/', import.meta.url));
const NUMERIC_KEYS = ['year', 'runtimeMinutes', 'seasonCount', 'popularity'];

/** Exports from databases and spreadsheets pad text, quote numbers, and write null or '' for none. */
function normalizeValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value ?? undefined;
  const text = value.trim();
  if (text === '') return undefined;
  return NUMERIC_KEYS.includes(key) && /^\d+$/.test(text) ? Number(text) : text;
}

function parseCatalogEntry(json: string): CatalogEntry {
  return catalogEntrySchema.parse(JSON.parse(json, normalizeValue));
}

/** Adds or updates the entries that differ from what is stored. */
export async function saveCatalogEntries(pool: Pool, entries: CatalogEntry[]): Promise<void> {
  await saveEntries(pool, entries, 'curated');
}

export function importCatalogFile(
  pool: Pool,
  filePath: string,
  source: 'curated' | 'operator',
  listener: ImportListener,
): Promise<ImportCounts> {
  return runImportSession(pool, listener, async (session) => {
    await stageFile(session, filePath, parseCatalogEntry);
    for await (const rows of readStagedBatches(session)) await saveRows(session, rows, source);
  });
}

/** Skips a seed title whose external id an operator has already imported under another slug. */
export async function seedCatalog(pool: Pool, listener: ImportListener = {}): Promise<void> {
  for (const fileName of await readdir(SEED_DIRECTORY)) {
    await importCatalogFile(pool, path.join(SEED_DIRECTORY, fileName), 'curated', listener);
  }
}
