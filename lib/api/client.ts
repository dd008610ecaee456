import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import createClient, { type Middleware } from 'openapi-fetch';

import { expireSession, getSessionToken } from '@/lib/auth/session';
import { openSignInPrompt } from '@/lib/auth/requireSignIn';
import { getLocale } from '@/lib/i18n/localeStore';

import { ApiError, HTTP_STATUS } from './ApiError';
import { getApiBaseUrl } from './baseUrl';
import { fetchWithTimeout } from './fetchWithTimeout';
import type { paths } from './generated/schema';

/** Reads the base URL per request, because the entry point sets it after this module loads. */
class ApiRequest extends Request {
  constructor(input: RequestInfo | URL, init?: RequestInit) {
    super(typeof input === 'string' ? `${getApiBaseUrl()}${input}` : input, init);
  }
}

function getAuthorizationHeader(): string | undefined {
  const token = getSessionToken();
  return token === null ? undefined : `Bearer ${token}`;
}

const sessionMiddleware: Middleware = {
  onRequest({ request }) {
    const authorization = getAuthorizationHeader();
    if (authorization) request.headers.set('Authorization', authorization);
    request.headers.set('Accept-Language', getLocale());
  },

  async onResponse({ request, response }) {
    // A late 401 for a previous token must not end the current session.
    const hasCurrentToken = request.headers.get('Authorization') === getAuthorizationHeader();
    if (response.status === HTTP_STATUS.unauthorized && hasCurrentToken) {
      await expireSession();
      openSignInPrompt();
    }
  },
};

export const api = createClient<paths>({ Request: ApiRequest, fetch: fetchWithTimeout });
api.use(sessionMiddleware);

interface ApiResult<Data> {
  data?: Data;
  error?: { code?: string; detail?: string };
  response: Response;
}

function isSuccessResult<Data>(
  result: ApiResult<Data>,
): result is ApiResult<Data> & { data: Data } {
  return result.response.ok;
}

/** Resolves to the body of an `api` call, or rejects with an `ApiError`. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await request;
  if (isSuccessResult(result)) return result.data;

  const retryAfterSeconds = Number(result.response.headers.get('Retry-After'));
  throw new ApiError({
    status: result.response.status,
    // A proxy's error page is not a problem details object and has no code.
    code: result.error?.code ?? 'unknown_error',
    detail: result.error?.detail,
    retryAfterMs: retryAfterSeconds > 0 ? secondsToMilliseconds(retryAfterSeconds) : undefined,
  });
}
