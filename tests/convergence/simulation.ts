import { AsyncLocalStorage } from 'node:async_hooks';

import { millisecondsInHour } from 'date-fns/constants';

import type { ApiServer, HttpRequest } from './apiServer';

/** What the globals `Date.now` and `fetch` do for the code of one device. */
interface DeviceEnvironment {
  getTime: () => number;
  sendRequest: (request: HttpRequest) => Promise<Response>;
}

export const deviceEnvironments = new AsyncLocalStorage<DeviceEnvironment>();
const getRealTime = Date.now;

export function installDeviceGlobals(): void {
  Date.now = () => deviceEnvironments.getStore()?.getTime() ?? getRealTime();
  globalThis.fetch = async (input) => {
    const environment = deviceEnvironments.getStore();
    if (!environment) throw new Error('fetch was called outside a device environment');

    const request = new Request(input);
    const { pathname, search } = new URL(request.url);
    return environment.sendRequest({
      method: request.method,
      path: pathname + search,
      headers: Object.fromEntries(request.headers),
      body: await request.text(),
    });
  };
}

export type Simulation = ReturnType<typeof createSimulation>;

/** Spaces steps an hour apart, so that request latency never decides which edit is the later one. */
export function createSimulation(server: ApiServer, stepCount: number) {
  const endTime = getRealTime();
  let remainingMs = stepCount * millisecondsInHour;
  const delayedRequests: HttpRequest[] = [];

  /** The database's clock stays at the last step, so each edit is older by the remaining time. */
  function adjustEditAge(request: HttpRequest): HttpRequest {
    const ageMs = Number(request.headers?.['edit-age-ms'] ?? 0) + remainingMs;
    return { ...request, headers: { ...request.headers, 'edit-age-ms': String(ageMs) } };
  }

  return {
    getTime: () => endTime - remainingMs,
    advanceClock() {
      remainingMs -= millisecondsInHour;
    },
    deliverRequest: (request: HttpRequest) => server.sendRequest(adjustEditAge(request)),
    delayRequest: (request: HttpRequest) => delayedRequests.push(request),
    deliverDelayedRequests: () => Promise.all(delayedRequests.map(server.sendRequest)),
  };
}
