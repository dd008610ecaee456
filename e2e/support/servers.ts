import { once } from 'node:events';
import type { Server } from 'node:net';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export interface RunningServer {
  url: string;
  stopServer(): Promise<void>;
}

export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, 'localhost'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`address=${address} is not a TCP address`);
  }
  return address.port;
}

export function getServerUrl(variableName: 'E2E_API_URL' | 'E2E_APP_URL'): string {
  const url = variableName === 'E2E_API_URL' ? process.env.E2E_API_URL : process.env.E2E_APP_URL;
  if (!url) {
    throw new Error(`${variableName} is not set: globalSetup did not run`);
  }
  return url;
}
