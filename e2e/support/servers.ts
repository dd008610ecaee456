import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export interface RunningServer {
  url: string;
  stopServer(): Promise<void>;
}

export function getServerUrl(variableName: 'E2E_API_URL' | 'E2E_APP_URL'): string {
  const url = variableName === 'E2E_API_URL' ? process.env.E2E_API_URL : process.env.E2E_APP_URL;
  if (!url) {
    throw new Error(`${variableName} is not set: globalSetup did not run`);
  }
  return url;
}
