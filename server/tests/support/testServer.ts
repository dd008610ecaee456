// Importing this module starts a server with an empty database for the importing test file.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createDevServices } from '../../dev/devServices.ts';
import { createServer } from '../../src/createServer.ts';
import { connectToDatabase } from '../../src/db/connection.ts';
import { createRateLimiter } from '../../src/http/rateLimiter.ts';
import { createWorkerOptions } from '../../src/jobs/worker.ts';

export const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
export const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'platea-test-'));
export const db = await connectToDatabase(databaseUrl);
export const services = {
  ...createDevServices(db, mediaDirectory),
  rateLimiter: createRateLimiter(db),
};

const server = await createServer(services, { port: 0 });
export const serverUrl = `http://127.0.0.1:${server.port}`;

/** An API client without a session. */
export const visitor = supertest(serverUrl);

/** Runs the queued jobs that are due, and those that they queue in turn. */
export function runPendingJobs() {
  return runOnce(createWorkerOptions(services));
}

afterAll(async () => {
  await server.close();
  await db.end();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});
