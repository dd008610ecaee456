import { commandConfigSchema, readConfig } from '../src/config.ts';
import { exitWithError } from '../src/processLifecycle.ts';
import { DEV_DATABASE_URL, ensureDevDatabase } from './databases.ts';
import { runDevServer } from './runDevServer.ts';

async function main(): Promise<void> {
  const config = readConfig(commandConfigSchema, {
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await ensureDevDatabase();
  await runDevServer(config.DATABASE_URL, config.MEDIA_DIRECTORY);
}

main().catch(exitWithError);
