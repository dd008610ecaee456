import { createDiskStorage } from '../adapters/storage.ts';
import { commandConfigSchema, readConfig } from '../config.ts';
import { connectToDatabase } from '../db/connection.ts';
import type { Services } from '../services.ts';

type CommandServices = Pick<Services, 'db' | 'storage'>;

/** Connects as the environment says, runs `runCommand` and disconnects. */
export async function runWithServices(
  runCommand: (services: CommandServices) => Promise<void>,
): Promise<void> {
  const config = readConfig(commandConfigSchema);
  const db = await connectToDatabase(config.DATABASE_URL);
  try {
    await runCommand({ db, storage: createDiskStorage(config.MEDIA_DIRECTORY) });
  } finally {
    await db.end();
  }
}
