import { fileURLToPath } from 'node:url';

import { Logger as WorkerLogger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import type { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function discardLogMessage(): void {
  // Both migrators also throw their errors.
}

/** Applies the job queue's pending migrations, then Platea's. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  await runWorkerMigrations({ pgPool: pool, logger: new WorkerLogger(() => discardLogMessage) });

  const client = await pool.connect();
  try {
    await runSqlMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      log: discardLogMessage,
    });
  } finally {
    client.release();
  }
}
