import { ApiError, HTTP_STATUS } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** On Android, expo/fetch never settles `text()` once the request is aborted or the socket fails. */
function readBody(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('the request was aborted during its body'));
    signal.addEventListener('abort', rejectAsAborted);
    if (signal.aborted) rejectAsAborted();
    response.text().then(resolve, reject);
  });
}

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
    const body = await readBody(response, controller.signal);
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
