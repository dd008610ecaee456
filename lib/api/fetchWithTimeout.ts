import { ApiError, HTTP_STATUS } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Sends `request` and rejects with an `ApiError` unless the whole response arrives in time. */
export async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) abortRequest();

  try {
    const response = await fetch(request, { signal: controller.signal });
    // The body is buffered so that the timeout also covers a stall after the headers.
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw new ApiError({
      status: HTTP_STATUS.noResponse,
      code: controller.signal.aborted ? 'request_timeout' : 'network_error',
      detail: `${request.method} ${request.url} failed with ${String(error)}`,
    });
  } finally {
    clearTimeout(timeoutId);
    request.signal.removeEventListener('abort', abortRequest);
  }
}
