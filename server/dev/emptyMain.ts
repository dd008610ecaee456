// The entry that the app's tests fork. It serves the catalog without demo data, and stops when the
// parent process disconnects.
import { once } from 'node:events';

import { createServer } from '../src/createServer.ts';
import { connectToDatabase } from '../src/db/connection.ts';
import { migrateDatabase } from '../src/db/migrations.ts';
import { seedCatalog } from '../src/features/catalog/service.ts';
import { exitWithError } from '../src/processLifecycle.ts';
import { createDevRouter } from './devRoutes.ts';
import { createDevServices } from './devServices.ts';
import { runWithTemporaryStorage } from './runWithTemporaryStorage.ts';

async function runEmptyServer(databaseUrl: string, mediaDirectory: string): Promise<void> {
  const disconnection = once(process, 'disconnect');
  const db = await connectToDatabase(databaseUrl);
  await migrateDatabase(db);
  await seedCatalog(db);

  const services = createDevServices(db, mediaDirectory);
  const middleware = [createDevRouter(services.mailer)];
  const server = await createServer(services, { port: 0, middleware });
  process.send?.(server.port);

  await disconnection;
  await server.close();
  await db.end();
}

runWithTemporaryStorage(runEmptyServer).catch(exitWithError);
