import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exitWithError } from '../src/processLifecycle.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';
import { runDevServer } from './runDevServer.ts';

/** Runs the dev server on a database and a media directory that last only as long as it does. */
async function main(): Promise<void> {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'platea-media-'));
  try {
    await runDevServer(databaseUrl, mediaDirectory);
  } finally {
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  }
}

main().catch(exitWithError);
