/** The error codes that any operation may return. Operations declare their others in `errors`. */
export const COMMON_ERROR_CODES = {
  400: ['invalid_request'],
  401: ['unauthenticated'],
  403: ['forbidden'],
  404: ['not_found'],
  410: ['content_deleted'],
  413: ['payload_too_large'],
  429: ['rate_limited'],
  500: ['internal_error'],
  503: ['service_unavailable'],
};

/** Becomes an RFC 9457 response. The app translates `code`; `detail` is for developers. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(detail);
  }
}

/** Returns `value`, or throws a 404 that names `description` (such as `titleId=…`) if it is null. */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) {
    throw new HttpError(404, 'not_found', `${description} does not exist or is not visible`);
  }
  return value;
}

export function createRateLimitError(limitName: string, retryAfterSeconds: number): HttpError {
  return new HttpError(429, 'rate_limited', `rateLimit=${limitName} is exceeded`, {
    'Retry-After': String(Math.max(1, Math.ceil(retryAfterSeconds))),
  });
}
