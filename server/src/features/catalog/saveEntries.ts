import type { Pool, PoolClient } from 'pg';

import { runInTransaction } from '../../db/transactions.ts';
import { refreshTitles } from '../titles/queries.ts';
import { lockCatalog, type StoredTitle } from './lookupQueries.ts';
import { listEntryNames, planEntry, type EntryPlan } from './planEntry.ts';
import {
  replaceAwards,
  replaceCredits,
  updateTitleIds,
  upsertTitles,
  upsertTranslations,
  type CatalogRecord,
} from './queries.ts';
import type { ImportedEntry, TitleSource } from './schemas.ts';
import { loadTitleIndex } from './titleIndex.ts';

async function writeRecords(transaction: PoolClient, records: CatalogRecord[]): Promise<void> {
  await upsertTitles(transaction, records);
  await upsertTranslations(transaction, records);
  await replaceCredits(transaction, records);
  await replaceAwards(transaction, records);
  await refreshTitles(
    transaction,
    records.map((record) => record.id),
  );
}

/** Stores one batch in one transaction, and returns what it did with each entry. */
export function saveEntries(
  pool: Pool,
  entries: ImportedEntry[],
  source: TitleSource,
): Promise<EntryPlan[]> {
  return runInTransaction(pool, async (transaction) => {
    await lockCatalog(transaction);
    const index = await loadTitleIndex(
      transaction,
      entries.flatMap(listEntryNames),
      entries.flatMap(({ slug, externalIds }) => [slug, externalIds.imdb, externalIds.wikidata]),
    );

    const plans: EntryPlan[] = [];
    const linkedTitles: StoredTitle[] = [];
    const records: CatalogRecord[] = [];
    for (const entry of entries) {
      const plan = planEntry(entry, source, index);
      plans.push(plan);
      if (plan.action === 'reject' || plan.action === 'keep') continue;

      index.setTitle(plan.title);
      if (plan.action === 'link') linkedTitles.push(plan.title);
      else records.push({ ...entry, ...plan.title });
    }

    if (linkedTitles.length > 0) await updateTitleIds(transaction, linkedTitles);
    if (records.length > 0) await writeRecords(transaction, records);
    return plans;
  });
}
