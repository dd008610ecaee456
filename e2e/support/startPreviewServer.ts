import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

import serveStaticFile from 'serve-handler';

import { listenOnFreePort, REPOSITORY_DIRECTORY, type RunningServer } from './servers';

const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');

/** Exports the dev entry for the browser and serves it. Pages load much faster than from Metro. */
export async function startPreviewServer(): Promise<RunningServer> {
  const exportDirectory = path.join(DEV_DIRECTORY, 'dist', randomUUID());
  await promisify(execFile)(
    path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/expo'),
    ['export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory],
    { cwd: DEV_DIRECTORY },
  );

  const server = createServer((request, response) =>
    serveStaticFile(request, response, {
      public: exportDirectory,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  const port = await listenOnFreePort(server);

  return {
    url: `http://localhost:${port}`,
    async stopServer() {
      server.close();
      await rm(exportDirectory, { recursive: true });
    },
  };
}
