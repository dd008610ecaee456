import { api, unwrapResponse } from '@/lib/api/client';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/fetchWithTimeout';
import { getSessionToken, restoreSession, startSession } from '@/lib/auth/session';
import { createCurrentUser } from '@/tests/support/factories';
import { createFakeAdapters } from '@/tests/support/fakeAdapters';
import {
  createErrorResponse,
  mockApiRoute,
  stallRequest,
  throwNetworkError,
} from '@/tests/support/fakeApi';

it.each([
  { reply: createErrorResponse(403, 'forbidden'), expected: { status: 403, code: 'forbidden' } },
  {
    reply: new Response('<html>', { status: 502 }),
    expected: { status: 502, code: 'unknown_error' },
  },
  { reply: throwNetworkError, expected: { status: 0, code: 'network_error' } },
  { reply: stallRequest, expected: { status: 0, code: 'request_timeout' } },
])('rejects with the code $expected.code', async ({ reply, expected }) => {
  jest.useFakeTimers();
  mockApiRoute('GET /me', reply);

  const result = unwrapResponse(api.GET('/me')).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject(expected);
});

it('times out when the body never arrives', async () => {
  jest.useFakeTimers();
  mockApiRoute('GET /me', createCurrentUser());
  jest.spyOn(Response.prototype, 'text').mockImplementationOnce(stallRequest);

  const result = api.GET('/me').catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'request_timeout' });
});

it('keeps the session when a 401 arrives for a previous token', async () => {
  const user = createCurrentUser();
  await restoreSession(createFakeAdapters().secureStorage);
  await startSession({ token: 'previous', user });
  mockApiRoute('GET /me', async () => {
    await startSession({ token: 'current', user });
    return createErrorResponse(401, 'unauthenticated');
  });

  await api.GET('/me');

  expect(getSessionToken()).toBe('current');
});
