import { readdir, readFile } from 'node:fs/promises';

import type { Pool } from 'pg';

import { runInTransaction } from '../../db/transactions.ts';
import { computeSha256 } from '../../hashing.ts';
import { refreshTitles } from '../titles/queries.ts';
import {
  listSourceHashes,
  replaceAwards,
  replaceCredits,
  upsertTitles,
  upsertTranslations,
} from './queries.ts';
import { catalogEntrySchema, type CatalogEntry } from './schemas.ts';
import { getCatalogTitleId } from './stableIds.ts';

const SEED_DIRECTORY = new URL('../../../seed/catalog/', import.meta.url);

/** Adds or updates the entries that differ from what is stored. */
export async function saveCatalogEntries(pool: Pool, entries: CatalogEntry[]): Promise<void> {
  const records = entries.map((entry) => ({
    ...entry,
    id: getCatalogTitleId(entry.slug),
    sourceHash: computeSha256(JSON.stringify(entry)),
  }));
  const storedHashes = await listSourceHashes(
    pool,
    records.map((record) => record.id),
  );
  const changedRecords = records.filter((record) => !storedHashes.has(record.sourceHash));

  await runInTransaction(pool, async (transaction) => {
    await upsertTitles(transaction, changedRecords);
    await upsertTranslations(transaction, changedRecords);
    await replaceCredits(transaction, changedRecords);
    await replaceAwards(transaction, changedRecords);
    await refreshTitles(
      transaction,
      changedRecords.map((record) => record.id),
    );
  });
}

export async function seedCatalog(pool: Pool): Promise<void> {
  for (const fileName of await readdir(SEED_DIRECTORY)) {
    const text = await readFile(new URL(fileName, SEED_DIRECTORY), 'utf8');
    const lines = text.trim().split('\n');
    await saveCatalogEntries(
      pool,
      lines.map((line) => catalogEntrySchema.parse(JSON.parse(line))),
    );
  }
}
