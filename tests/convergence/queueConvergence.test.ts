import fc from 'fast-check';

import { startApiServer, type ApiServer } from './apiServer';
import { convertToLibrary } from './edits';
import { runScenario, scenarioArbitrary } from './scenario';
import { installDeviceGlobals } from './simulation';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 30);
const TIMEOUT_PER_RUN_MS = 6000;

let server: ApiServer;

beforeAll(async () => {
  server = await startApiServer();
});
afterAll(() => server.stop());
beforeEach(installDeviceGlobals);

it(
  'leaves two devices with the result of applying every edit once, in the order made',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { expectedLibrary, listsByDevice, failureCodes } = await runScenario(server, scenario);

      expect(listsByDevice.map(convertToLibrary)).toEqual([expectedLibrary, expectedLibrary]);
      expect(listsByDevice[0]).toEqual(listsByDevice[1]);
      // Only an edit to a deleted list may fail.
      expect(failureCodes.filter((code) => code !== 'content_deleted')).toEqual([]);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
