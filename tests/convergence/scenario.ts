import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import type { ApiServer } from './apiServer';
import { createDevice, FAULTS, type Device } from './device';
import { convertToLibrary, EDITS, type EditArguments } from './edits';
import { createSimulation } from './simulation';

/** Few titles make the two devices edit the same fields often. */
const TITLE_COUNT = 3;
const MAX_CLOCK_SKEW_MS = 400 * millisecondsInDay;

const deviceIndex = fc.nat(1);
const editName = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom('setRating', 'addItem', 'setNote', 'removeItem') },
  { weight: 4, arbitrary: fc.constantFrom('clearRating', 'moveItemToTop', 'setDescription') },
  { weight: 1, arbitrary: fc.constantFrom('createList', 'deleteList') },
);
const editStep = fc.record({
  type: fc.constant('edit'),
  deviceIndex,
  editName,
  titleIndex: fc.nat(TITLE_COUNT - 1),
  listIndex: fc.nat(11),
  score: fc.integer({ min: 1, max: 10 }).map((halfStars) => halfStars / 2),
});
const syncStep = fc.record({
  type: fc.constant('sync'),
  deviceIndex,
  fault: fc.constantFrom(...FAULTS),
  deliveryCount: fc.nat(4),
});
const restartStep = fc.record({ type: fc.constant('restart'), deviceIndex });
const clockSkewMs = fc.integer({ min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS });

export const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.tuple(clockSkewMs, clockSkewMs),
  steps: fc.array(
    fc.oneof({ weight: 12, arbitrary: editStep }, { weight: 4, arbitrary: syncStep }, restartStep),
    { maxLength: 60, size: 'max' },
  ),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getItemModulo<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

async function createSyncedList(device: Device): Promise<string> {
  const listId = randomUUID();
  await device.enqueueEdit((app) =>
    app.enqueueMutation(app.createListMutation, {
      listId,
      fields: { name: 'Shared', template: 'blank' },
    }),
  );
  await device.drainQueue();
  return listId;
}

/** Plays `scenario` on two devices of a new user until both queues are empty. */
export async function runScenario(server: ApiServer, { clockSkewsMs, steps }: Scenario) {
  const titles = await server.listTitles(TITLE_COUNT);
  const session = await server.signIn(`${randomUUID()}@example.com`);
  const { user } = session;
  const simulation = createSimulation(server, steps.length);
  const devices = await Promise.all(
    clockSkewsMs.map((skewMs) => createDevice(simulation, session, skewMs)),
  );
  const sharedListId = await createSyncedList(getItemModulo(devices, 0));
  const customListIdsByDevice = devices.map(() => [sharedListId]);
  const initialLists = await Promise.all(devices.map((device) => device.refetchLists()));
  const expectedLibrary = convertToLibrary(getItemModulo(initialLists, 0));

  for (const [stepIndex, step] of steps.entries()) {
    simulation.advanceClock();
    const device = getItemModulo(devices, step.deviceIndex);
    if (step.type === 'restart') await device.restartApp();
    if (step.type === 'sync') await device.syncUntilFault(step.fault, step.deliveryCount);
    if (step.type !== 'edit') continue;

    const customListIds = getItemModulo(customListIdsByDevice, step.deviceIndex);
    const values: EditArguments = {
      user,
      title: getItemModulo(titles, step.titleIndex),
      listId: getItemModulo(
        [user.watchedListId, user.watchlistId, ...customListIds],
        step.listIndex,
      ),
      customListId: getItemModulo(customListIds, step.listIndex),
      newListId: randomUUID(),
      score: step.score,
      text: `Step ${stepIndex}`,
    };
    await device.enqueueEdit((app) => EDITS[step.editName].enqueueOnDevice(app, values));
    EDITS[step.editName].applyToModel(expectedLibrary, values);
    if (step.editName === 'createList') customListIds.push(values.newListId);
  }

  await Promise.all(devices.map((device) => device.drainQueue()));
  await simulation.deliverDelayedRequests();
  const listsByDevice = await Promise.all(devices.map((device) => device.refetchLists()));
  const failureCodes = devices.flatMap((device) => device.getFailureCodes());
  for (const device of devices) device.stopApp();
  return { expectedLibrary, listsByDevice, failureCodes };
}
