import { randomBytes } from 'node:crypto';

import pg, { type Pool } from 'pg';

import { connectToDatabase } from '../src/db/connection.ts';

const NAME_SUFFIX_BYTES = 6;

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/platea_dev';

function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runOnMaintenanceDatabase(
  runStatements: (db: Pool) => Promise<unknown>,
): Promise<void> {
  const db = await connectToDatabase(getSiblingDatabaseUrl('postgres'));
  try {
    await runStatements(db);
  } finally {
    await db.end();
  }
}

export function ensureDevDatabase(): Promise<void> {
  return runOnMaintenanceDatabase(async (db) => {
    const { rowCount } = await db.query('SELECT FROM pg_database WHERE datname = $1', [
      getDatabaseName(DEV_DATABASE_URL),
    ]);
    if (rowCount === 0) await db.query(`CREATE DATABASE ${quoteDatabaseName(DEV_DATABASE_URL)}`);
  });
}

/** Creates a randomly named copy of the database at `templateUrl` and returns its URL. */
export async function createTemporaryDatabase(
  templateUrl = getSiblingDatabaseUrl('template1'),
): Promise<string> {
  const nameSuffix = randomBytes(NAME_SUFFIX_BYTES).toString('hex');
  const databaseUrl = getSiblingDatabaseUrl(`platea_temporary_${nameSuffix}`);
  await runOnMaintenanceDatabase((db) =>
    db.query(
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`,
    ),
  );
  return databaseUrl;
}

/** Makes commits return without waiting for the disk. Only a crash of PostgreSQL can then lose one. */
export function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase((db) =>
    db.query(`ALTER DATABASE ${quoteDatabaseName(databaseUrl)} SET synchronous_commit = off`),
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase((db) =>
    db.query(`DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`),
  );
}
