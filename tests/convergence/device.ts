import type { Schemas } from '@/lib/api/types';
import { createErrorResponse, throwNetworkError } from '@/tests/support/fakeApi';

import type { HttpRequest } from './apiServer';
import type { App } from './appModules';
import { launchApp } from './launchApp';
import { deviceEnvironments, type Simulation } from './simulation';

export const FAULTS = [
  'requestLost',
  'requestDelayed',
  'responseLost',
  'serverUnavailable',
  'killedBeforeResponse',
] as const;
type Fault = (typeof FAULTS)[number];

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** A signed-in phone with its own storage and clock. It is offline except while it syncs. */
export async function createDevice(
  simulation: Simulation,
  session: Schemas['Session'],
  clockSkewMs: number,
) {
  const environment = {
    getTime: () => simulation.getTime() + clockSkewMs,
    sendRequest: simulation.deliverRequest,
  };
  const runOnDevice = <Result>(task: () => Result) => deviceEnvironments.run(environment, task);

  let app = await runOnDevice(launchApp);
  await runOnDevice(() => app.startSession(session));

  async function restartApp(): Promise<void> {
    app = await runOnDevice(() => launchApp(app.killProcess()));
  }

  async function injectFault(fault: Fault, request: HttpRequest): Promise<Response> {
    if (fault === 'serverUnavailable') return createErrorResponse(503, 'service_unavailable');
    if (fault === 'requestDelayed') simulation.delayRequest(request);
    if (fault === 'responseLost' || fault === 'killedBeforeResponse') {
      await simulation.deliverRequest(request);
    }
    if (fault === 'killedBeforeResponse') await restartApp();
    return throwNetworkError();
  }

  function runOnline<Result>(task: () => Promise<Result>): Promise<Result> {
    return runOnDevice(async () => {
      app.onlineManager.setOnline(true);
      const result = await task();
      app.onlineManager.setOnline(false);
      environment.sendRequest = simulation.deliverRequest;
      // The sync loop handles the last outcome in microtasks, which all precede this callback.
      await new Promise((resolve) => setImmediate(resolve));
      return result;
    });
  }

  function waitForFault(fault: Fault, deliveryCount: number): Promise<void> {
    let requestCount = 0;
    return new Promise((resolve) => {
      environment.sendRequest = (request) => {
        requestCount += 1;
        return requestCount <= deliveryCount
          ? simulation.deliverRequest(request)
          : injectFault(fault, request).finally(resolve);
      };
    });
  }

  return {
    restartApp,
    stopApp: () => app.killProcess(),
    enqueueEdit: (enqueue: (app: App) => Promise<void>) => runOnDevice(() => enqueue(app)),
    drainQueue: () => runOnline(app.waitForEmptyQueue),
    /** Sends the queue; the request after the first `deliveryCount` meets `fault`. */
    syncUntilFault: (fault: Fault, deliveryCount: number) =>
      runOnline(() => Promise.race([app.waitForEmptyQueue(), waitForFault(fault, deliveryCount)])),
    refetchLists: () => runOnline(app.refetchLists),
    getFailureCodes: () =>
      app.mutationQueueStore.getState().failedMutations.map(({ failureCode }) => failureCode),
  };
}
