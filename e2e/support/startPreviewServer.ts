import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';
import serveStaticFile from 'serve-handler';

import { REPOSITORY_DIRECTORY, type RunningServer } from './servers';

const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');

async function exportPreview(exportDirectory: string): Promise<void> {
  await promisify(execFile)(
    path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/expo'),
    [
      'export',
      '--platform=web',
      '--no-minify',
      // Metro's default leaves one of two cores idle.
      `--max-workers=${availableParallelism()}`,
      `--output-dir=${exportDirectory}`,
    ],
    { cwd: DEV_DIRECTORY },
  );
}

/** Every page parses the bundle. Unlike Metro's minifier, this is fast and keeps function names. */
async function removeScriptWhitespace(exportDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(exportDirectory, '**/*.js')],
    outbase: exportDirectory,
    outdir: exportDirectory,
    allowOverwrite: true,
    minifyWhitespace: true,
    // The project's `strict` setting would put the whole bundle in strict mode.
    tsconfigRaw: {},
    // esbuild's lint warnings would be about the libraries in the bundle.
    logLevel: 'error',
  });
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, 'localhost'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`address=${address} is not a TCP address`);
  }
  return address.port;
}

/** Exports the dev entry for the browser and serves it. Pages load much faster than from Metro. */
export async function startPreviewServer(): Promise<RunningServer> {
  const exportDirectory = path.join(DEV_DIRECTORY, 'dist', randomUUID());
  await exportPreview(exportDirectory);
  await removeScriptWhitespace(exportDirectory);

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
