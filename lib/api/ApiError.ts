export const HTTP_STATUS = {
  /** The request timed out or the server was unreachable. */
  noResponse: 0,
  unauthorized: 401,
  notFound: 404,
  requestTimeout: 408,
  gone: 410,
  tooManyRequests: 429,
  internalServerError: 500,
} as const;

interface ApiErrorOptions {
  status: number;
  code: string;
  detail?: string;
  retryAfterMs?: number;
}

/** A failed request. `code` is the server's stable code, `request_timeout` or `network_error`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterMs: number | undefined;

  constructor({ status, code, detail = 'request failed', retryAfterMs }: ApiErrorOptions) {
    super(`status=${status} code=${code}: ${detail}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorStatus(error, HTTP_STATUS.noResponse);
}

export function isUnauthorizedError(error: unknown): boolean {
  return hasErrorStatus(error, HTTP_STATUS.unauthorized);
}

/** True for content that is deleted, private or hidden. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorStatus(error, HTTP_STATUS.notFound) || hasErrorStatus(error, HTTP_STATUS.gone);
}

/** True when the same request may succeed later: no response, 408, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === HTTP_STATUS.noResponse ||
      error.status === HTTP_STATUS.requestTimeout ||
      error.status === HTTP_STATUS.tooManyRequests ||
      error.status >= HTTP_STATUS.internalServerError)
  );
}
