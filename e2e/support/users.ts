import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/lib/api/generated/schema';
import type { Schemas } from '@/lib/api/types';

import { getServerUrl } from './servers';

type ApiClient = Client<paths>;

export type TestUser = Schemas['CurrentUser'] & { token: string; api: ApiClient };

/** The client throws on any error status, so a failed arrangement fails the test at its cause. */
export function createApiClient(token?: string): ApiClient {
  const api = createClient<paths>({
    baseUrl: getServerUrl('E2E_API_URL'),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(`${request.method} ${request.url} failed: ${await response.text()}`);
      }
    },
  });
  return api;
}

export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) {
    throw new Error('The response has no body');
  }
  return data;
}

export function createUniqueHandle(): string {
  return `fan_${randomUUID().slice(0, 8)}`;
}

export function createUniqueEmail(): string {
  return `${createUniqueHandle()}@platea.test`;
}

export async function readSignInCode(email: string): Promise<string> {
  const query = new URLSearchParams({ email });
  const response = await fetch(`${getServerUrl('E2E_API_URL')}/dev/mailbox?${query}`);
  const { code } = await response.json();
  return code;
}

/** Signs in through the API. An unknown `email` gets a new account that is not onboarded. */
export async function authenticateUser(email: string): Promise<TestUser> {
  const api = createApiClient();
  await api.POST('/auth/code', { body: { email } });
  const code = await readSignInCode(email);
  const { token, user } = await readBody(api.POST('/auth/verify', { body: { email, code } }));
  return { ...user, token, api: createApiClient(token) };
}

/** Creates an onboarded user with empty lists. */
export async function createUser(profile: Schemas['UserChanges'] = {}): Promise<TestUser> {
  const user = await authenticateUser(createUniqueEmail());
  const body = {
    handle: createUniqueHandle(),
    displayName: 'Alex Rivera',
    isOnboarded: true,
    ...profile,
  };
  return { ...user, ...(await readBody(user.api.PATCH('/me', { body }))) };
}
