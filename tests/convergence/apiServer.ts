import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import type { Schemas } from '@/lib/api/types';

export interface HttpRequest {
  method?: string;
  path: string;
  headers?: Record<string, string>;
  body?: string;
}

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;

/** Starts the real server in a child process, on a temporary database. */
export async function startApiServer() {
  const child = fork('dev/emptyMain.ts', {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  const port = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The server exited with code=${code}`)));
  });

  // Jest's global `fetch` is a fake.
  async function sendRequest({ path: requestPath, body, ...options }: HttpRequest) {
    const request = createHttpRequest(`http://127.0.0.1:${port}${requestPath}`, options);
    const [response] = await once(request.end(body), 'response');
    return new Response((await readText(response)) || null, { status: response.statusCode });
  }

  async function requestJson(requestPath: string, body?: object) {
    const response = await sendRequest({
      method: body ? 'POST' : 'GET',
      path: requestPath,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return JSON.parse((await response.text()) || 'null');
  }

  return {
    sendRequest,
    async signIn(email: string): Promise<Schemas['Session']> {
      await requestJson('/auth/code', { email });
      const { code } = await requestJson(`/dev/mailbox?email=${email}`);
      return requestJson('/auth/verify', { email, code });
    },
    async listTitles(titleCount: number): Promise<Schemas['TitleSummary'][]> {
      return (await requestJson(`/catalog/titles?limit=${titleCount}`)).items;
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
