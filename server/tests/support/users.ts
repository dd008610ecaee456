import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { runInTransaction } from '../../src/db/transactions.ts';
import { createSession } from '../../src/features/auth/sessionService.ts';
import { getCurrentUser } from '../../src/features/users/queries.ts';
import { createAccount, generateHandle } from '../../src/features/users/service.ts';
import { db, serverUrl, services, visitor } from './testServer.ts';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates a signed-in user. `user.api` sends requests with that user's token. */
export async function createUser(overrides = {}) {
  const defaults = {
    email: generateEmail(),
    handle: generateHandle(),
    displayName: 'Test User',
    locale: 'en-US',
  };
  const userId = await runInTransaction(db, (transaction) =>
    createAccount(transaction, { ...defaults, ...overrides }),
  );
  const token = await createSession(db, userId);
  const api = supertest.agent(serverUrl).auth(token, { type: 'bearer' });
  return { ...(await getCurrentUser(db, userId)), token, api };
}

export function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createUser()));
}

/** Asks for a sign-in code and returns the code that was mailed. */
export async function requestCode(email) {
  await visitor.post('/auth/code').send({ email }).expect(204);
  return services.mailer.findLatestCode().code;
}

export async function signIn(email) {
  const code = await requestCode(email);
  const response = await visitor.post('/auth/verify').send({ email, code }).expect(200);
  return response.body;
}
