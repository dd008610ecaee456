import cors from 'cors';
import { millisecondsInHour } from 'date-fns/constants';

import { readConfig, serverConfigSchema } from '../src/config.ts';
import { createServer } from '../src/createServer.ts';
import { connectToDatabase } from '../src/db/connection.ts';
import { startWorker } from '../src/jobs/worker.ts';
import { prepareDatabase } from '../src/prepareDatabase.ts';
import { waitForShutdownSignal } from '../src/processLifecycle.ts';
import { refreshDemoListings } from './demo/listings/refreshDemoListings.ts';
import { loadDemoData } from './demo/loadDemoData.ts';
import { createDevRouter } from './devRoutes.ts';
import { createDevServices } from './devServices.ts';
import { TEST_LOGINS } from './testLogins.ts';

const PREFLIGHT_CACHE_SECONDS = 600;

function printInstructions(port: number): void {
  console.log(`Platea API: http://localhost:${port}`);
  console.log(`Test logins (codes appear at http://localhost:${port}/dev/mailbox):`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email}: ${description}`);
  }
}

/** Serves the API with demo data and stand-in adapters until SIGINT or SIGTERM. */
export async function runDevServer(databaseUrl: string, mediaDirectory: string): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  const { PORT: port } = readConfig(serverConfigSchema.pick({ PORT: true }));
  const db = await connectToDatabase(databaseUrl);
  const services = createDevServices(db, mediaDirectory);
  await prepareDatabase(db);
  await refreshDemoListings(db);
  await loadDemoData(services);

  // Only the browser preview needs CORS.
  const allowBrowser = cors({ exposedHeaders: ['Retry-After'], maxAge: PREFLIGHT_CACHE_SECONDS });
  const middleware = [allowBrowser, createDevRouter(services.mailer)];
  const server = await createServer(services, { port, middleware });
  const worker = await startWorker(services);
  const listingsInterval = setInterval(() => {
    refreshDemoListings(db).catch((error: unknown) => {
      services.logger.error(error);
    });
  }, millisecondsInHour);
  printInstructions(server.port);

  await shutdownSignal;
  clearInterval(listingsInterval);
  await Promise.all([server.close(), worker.stop()]);
  await db.end();
}
