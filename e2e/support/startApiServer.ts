import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { listenOnFreePort, REPOSITORY_DIRECTORY, type RunningServer } from './servers';

const STARTUP_TIMEOUT_MS = 300_000;
const HEALTH_POLL_INTERVAL_MS = 250;

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts the dev server with demo data in a temporary database, which it drops when stopped. */
export async function startApiServer(): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const serverProcess = spawn('npm', ['run', '--silent', 'dev:temporary'], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'server'),
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
    // npm does not forward signals through its shell, so they are sent to a process group.
    detached: true,
  });
  serverProcess.stdout.resume();
  // `close` fires once every process of the group has released stdout.
  const closeEvent = once(serverProcess, 'close');

  function terminateProcessGroup() {
    process.off('exit', terminateProcessGroup);
    if (serverProcess.pid !== undefined && serverProcess.exitCode === null) {
      process.kill(-serverProcess.pid, 'SIGTERM');
    }
  }
  process.on('exit', terminateProcessGroup);

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (serverProcess.exitCode !== null || Date.now() > deadline) {
      throw new Error(`The API at url=${url} did not start (exitCode=${serverProcess.exitCode})`);
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    url,
    async stopServer() {
      terminateProcessGroup();
      await closeEvent;
    },
  };
}
