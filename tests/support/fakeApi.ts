import type { paths } from '@/lib/api/generated/schema';

/** A method and an OpenAPI path, such as `GET /titles/{id}`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} ${keyof paths}`;

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: Record<string, unknown> | undefined;
}

/** A JSON body, a complete `Response`, or null for 204. */
type Reply = object | null;
type RouteHandler = (request: RecordedRequest) => Reply | Promise<Reply>;

const handlersByRoute = new Map<Route, RouteHandler>();
let recordedRequests: RecordedRequest[] = [];

function matchesRoute(route: Route, { method, path }: RecordedRequest): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

/** Answers `route` with `reply`, replacing any earlier reply. Other routes answer 404. */
export function mockApiRoute(route: Route, reply: RouteHandler | Reply): void {
  handlersByRoute.set(route, (request) => (typeof reply === 'function' ? reply(request) : reply));
}

export function getApiRequests(route: Route): RecordedRequest[] {
  return recordedRequests.filter((request) => matchesRoute(route, request));
}

export function createErrorResponse(status: number, code: string): Response {
  return Response.json({ status, code }, { status });
}

/** A route handler for an unreachable server. */
export function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

/** A route handler for a server that never responds. */
export function stallRequest(): Promise<never> {
  return new Promise(() => {});
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

async function handleFetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const request = new Request(input, init);
  const url = new URL(request.url);
  const isJson = request.body !== null && request.headers.get('Content-Type')?.includes('json');
  const recordedRequest: RecordedRequest = {
    method: request.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    body: isJson ? JSON.parse(await request.text()) : undefined,
  };
  recordedRequests.push(recordedRequest);

  const handler = [...handlersByRoute].findLast(([route]) =>
    matchesRoute(route, recordedRequest),
  )?.[1];
  if (!handler) {
    return createErrorResponse(404, 'not_found');
  }
  const reply = await Promise.race([
    handler(recordedRequest),
    rejectOnAbort(init?.signal ?? request.signal),
  ]);
  if (reply instanceof Response) {
    return reply.clone();
  }
  return reply === null ? new Response(null, { status: 204 }) : Response.json(reply);
}

export function resetFakeApi(): void {
  handlersByRoute.clear();
  recordedRequests = [];
  globalThis.fetch = handleFetch;
}
