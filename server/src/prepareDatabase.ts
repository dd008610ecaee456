import type { Pool } from 'pg';

import { migrateDatabase } from './db/migrations.ts';
import { runWithAdvisoryLock } from './db/transactions.ts';
import { seedCatalog } from './features/catalog/service.ts';
import { seedCities } from './features/cities/seed.ts';
import { seedQuizzes } from './features/quizzes/seed.ts';

/** Migrates and seeds. Safe to repeat, and to run from several processes at once. */
export async function prepareDatabase(db: Pool): Promise<void> {
  await runWithAdvisoryLock(db, 'prepare-database', async () => {
    await migrateDatabase(db);
    await seedCatalog(db);
    await seedCities(db);
    await seedQuizzes(db);
  });
}
