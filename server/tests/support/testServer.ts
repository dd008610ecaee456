// The server of the running test file. `setUpTestFile.ts` assigns these exports anew for each file.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { inject } from 'vitest';

import {
  createTemporaryDatabase,
  disableSynchronousCommit,
  dropDatabase,
} from '../../dev/databases.ts';
import { createDevServices } from '../../dev/devServices.ts';
import { createServer } from '../../src/createServer.ts';
import { connectToDatabase } from '../../src/db/connection.ts';
import { createRateLimiter } from '../../src/http/rateLimiter.ts';
import { createWorkerOptions } from '../../src/jobs/worker.ts';

export let databaseUrl;
export let mediaDirectory;
export let db;
export let services;
export let serverUrl;
/** An API client without a session. */
export let visitor;
let server;

/** Starts a server with an empty database and an empty media directory. */
export async function startTestServer() {
  databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  await disableSynchronousCommit(databaseUrl);
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'platea-test-'));
  db = await connectToDatabase(databaseUrl);
  services = { ...createDevServices(db, mediaDirectory), rateLimiter: createRateLimiter(db) };
  server = await createServer(services, { port: 0 });
  serverUrl = `http://127.0.0.1:${server.port}`;
  visitor = supertest(serverUrl);
}

export async function stopTestServer() {
  await server.close();
  await db.end();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
}

/** Runs the queued jobs that are due, and those that they queue in turn. */
export function runPendingJobs() {
  return runOnce(createWorkerOptions(services));
}
