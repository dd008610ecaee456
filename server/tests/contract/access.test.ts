import { describe, expect, it } from 'vitest';

import { hideContent } from '../support/contents.ts';
import { visitor } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';
import { createFixture } from './fixtures.ts';
import { UNKNOWN_ID } from './malformedValues.ts';
import { selectOperations } from './operations.ts';
import { createValidRequest, findPathResourceType, sendRequest } from './requests.ts';

const CONTENT_TYPES = ['articles', 'comments', 'contents', 'lists', 'posts', 'reviews', 'videos'];

/** An id in these paths names only the subject: the operation writes the caller's own rows. */
const SHARED_PATH_PREFIXES = [
  '/communities/{id}/membership',
  '/contents/{id}/like',
  '/handles/',
  '/lists/{id}/copy',
  '/ratings/',
  '/titles/',
  '/users/',
];

function isOwnerOnly({ access, path }) {
  const isShared = SHARED_PATH_PREFIXES.some((prefix) => path.startsWith(prefix));
  return access === 'member' && path.includes('{') && !isShared;
}

function sendWithoutInputs(api, { method, path }) {
  return api[method](path.replace(/\{\w+\}/g, UNKNOWN_ID));
}

const nonStaffUser = await createUser();

describe('a visitor', () => {
  it.each(selectOperations(({ access }) => access !== 'public'))(
    'is refused by %s',
    async (_name, operation) => {
      const response = await sendWithoutInputs(visitor, operation);

      expect(response.body).toMatchObject({ status: 401, code: 'unauthenticated' });
    },
  );

  it('can write only in order to sign in', () => {
    const rows = selectOperations(({ access, method }) => access === 'public' && method !== 'get');

    expect(rows.map(([name]) => name)).toEqual(['POST /auth/code', 'POST /auth/verify']);
  });
});

describe('a user who is not staff', () => {
  it.each(
    selectOperations(({ access, path }) => access === 'staff' || path.startsWith('/moderation/')),
  )('is refused by %s', async (_name, operation) => {
    const response = await sendWithoutInputs(nonStaffUser.api, operation);

    expect(response.body).toMatchObject({ status: 403, code: 'forbidden' });
  });
});

describe('a user who is not the owner', () => {
  it.each(selectOperations(isOwnerOnly))('is refused by %s', async (_name, operation) => {
    const fixture = await createFixture(operation);
    const request = await createValidRequest(operation, fixture);

    const response = await sendRequest(operation, request, await fixture.getResource('users'));

    expect(response.status).toBeOneOf([403, 404]);
  });

  it.each(selectOperations((operation) => CONTENT_TYPES.includes(findPathResourceType(operation))))(
    'finds no hidden content through %s',
    async (_name, operation) => {
      const fixture = await createFixture(operation);
      const request = await createValidRequest(operation, fixture);
      await hideContent(await fixture.getResource(findPathResourceType(operation)));

      const response = await sendRequest(operation, request, await fixture.getResource('users'));

      expect(response.status).toBe(404);
    },
  );
});
