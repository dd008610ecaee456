import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { connectToDatabase } from '../../src/db/connection.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase({ provide }) {
  const templateUrl = await createTemporaryDatabase();
  const db = await connectToDatabase(templateUrl);
  await migrateDatabase(db);
  await db.end();

  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
