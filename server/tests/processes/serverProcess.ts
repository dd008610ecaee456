// Runs the production entry on the test file's database. The file's in-process server has no
// worker, so it only arranges data and reads results.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';

import supertest from 'supertest';
import { afterAll, expect, onTestFinished, vi } from 'vitest';

import { startSmtpServer } from '../support/smtpServer.ts';
import { databaseUrl, db, mediaDirectory } from '../support/testServer.ts';
import { startDatabaseProxy } from './databaseProxy.ts';

const APPLICATION_NAME = 'platea-process-test';
const SECRET = randomUUID();
const POLLING = { timeout: 30_000, interval: 20 };

export const smtpServer = await startSmtpServer();
export const databaseProxy = await startDatabaseProxy(databaseUrl);
const children = [];
let servers = [];

afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  databaseProxy.close();
  await smtpServer.close();
});

/** Resolves to the next entry of `logLines` that has `message`, or rejects with `errorOutput`. */
function waitForLogEntry(logLines, errorOutput, message) {
  return new Promise((resolve, reject) => {
    logLines.on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === message) resolve(entry);
    });
    errorOutput.then((text) => reject(new Error(`The server exited with stderr=${text}`)));
  });
}

async function startServerProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      PATH: process.env.PATH,
      PGAPPNAME: APPLICATION_NAME,
      DATABASE_URL: databaseProxy.url,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
      SECRET,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Platea <codes@example.com>',
      CONTACT_EMAIL: 'contact@example.com',
    },
  });
  children.push(child);
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logLines = createInterface(child.stdout);
  const errorOutput = readText(child.stderr);
  const waitForLogMessage = (message) => waitForLogEntry(logLines, errorOutput, message);
  const { port } = await waitForLogMessage('listening');
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    waitForLogMessage,
    wasSignaled: () => child.killed,
    visitor: supertest(url),
    /** Returns a copy of `user` whose requests go to this process. */
    connectUser: (user) => ({
      ...user,
      api: supertest.agent(url).auth(user.token, { type: 'bearer' }),
    }),
    /** Resolves to the exit code. */
    sendSignal(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Leaves exactly `processCount` processes running. Starting one is slow, so tests reuse them. */
export async function ensureProcesses(processCount) {
  servers = servers.filter((server) => !server.wasSignaled());
  await Promise.all(servers.slice(processCount).map((server) => server.sendSignal('SIGTERM')));
  servers = await Promise.all(
    Array.from({ length: processCount }, (_, index) => servers[index] ?? startServerProcess()),
  );
  return servers;
}

/** Repeats `assertCondition` until it stops throwing. */
export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, POLLING);
}

/** Terminates the backends that the server processes have on this test file's database. */
export function terminateConnections() {
  return db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME],
  );
}

/** Blocks writes to `tableName`, which holds a request or a job in flight at a known statement. */
export async function lockTable(tableName) {
  const client = await db.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE`);

  return {
    release: () => client.query('COMMIT'),
    waitForBlockedWrites: (writeCount) =>
      waitUntil(async () => {
        const { rowCount } = await db.query(
          'SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))',
          [client.processID],
        );
        expect(rowCount).toBe(writeCount);
      }),
  };
}
