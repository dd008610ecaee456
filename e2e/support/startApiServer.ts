import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { REPOSITORY_DIRECTORY, type RunningServer } from './servers';

/** The dev server prints this line once it listens. */
const ADDRESS_LINE_PATTERN = /^Platea API: (.+)$/;

/** Starts the dev server with demo data in a temporary database, which it drops when stopped. */
export async function startApiServer(): Promise<RunningServer> {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryMain.ts'], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'server'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(serverProcess, 'exit');
  // Playwright skips the teardown when another step of the setup fails.
  process.once('exit', () => serverProcess.kill());

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      const address = ADDRESS_LINE_PATTERN.exec(line)?.[1];
      if (address) resolve(address);
    });
    serverProcess.once('exit', (code) => reject(new Error(`The API exited with code=${code}`)));
  });

  return {
    url,
    async stopServer() {
      serverProcess.kill();
      await exitEvent;
    },
  };
}
