import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from './databases.ts';

/** Provides a database and a media directory that last only as long as `runServer` does. */
export async function runWithTemporaryStorage(
  runServer: (databaseUrl: string, mediaDirectory: string) => Promise<void>,
): Promise<void> {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'platea-media-'));
  try {
    await runServer(databaseUrl, mediaDirectory);
  } finally {
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  }
}
