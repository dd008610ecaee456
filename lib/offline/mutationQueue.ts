import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { createMutex } from './createMutex';
import {
  isMutationOfKind,
  type MutationDefinition,
  type QueuedMutation,
} from './mutationDefinition';
import { readStoredMutations, removeStoredMutations, storeMutation } from './mutationStorage';

interface MutationQueueState {
  userId: string | null;
  /** Oldest first. */
  pendingMutations: QueuedMutation[];
  failedMutations: QueuedMutation[];
}

export const mutationQueueStore = createStore<MutationQueueState>(() => ({
  userId: null,
  pendingMutations: [],
  failedMutations: [],
}));

const runExclusively = createMutex();
let lastSequenceNumber = 0;
let lastAttemptedSequenceNumber = 0;

function getAllMutations(): QueuedMutation[] {
  const { failedMutations, pendingMutations } = mutationQueueStore.getState();
  return [...failedMutations, ...pendingMutations];
}

function partitionMutations(mutations: QueuedMutation[]) {
  return {
    pendingMutations: mutations.filter((mutation) => mutation.failureCode === null),
    failedMutations: mutations.filter((mutation) => mutation.failureCode !== null),
  };
}

/** Replaces the in-memory queue with the stored queue of `userId`; null leaves it empty. */
export function loadMutationQueue(userId: string | null): Promise<void> {
  return runExclusively(async () => {
    mutationQueueStore.setState(mutationQueueStore.getInitialState());
    if (userId === null) return;

    const mutations = await readStoredMutations(userId);
    lastSequenceNumber = mutations.at(-1)?.sequenceNumber ?? 0;
    // Any stored mutation may have been in flight when the process ended.
    lastAttemptedSequenceNumber = lastSequenceNumber;
    mutationQueueStore.setState({ userId, ...partitionMutations(mutations) });
  });
}

function findReplaceableMutation<Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
): QueuedMutation | undefined {
  const lastMutation = mutationQueueStore.getState().pendingMutations.at(-1);
  if (!lastMutation || !definition.getCoalescingKey) return undefined;

  const isReplaceable =
    lastMutation.sequenceNumber > lastAttemptedSequenceNumber &&
    isMutationOfKind(lastMutation, definition) &&
    definition.getCoalescingKey(lastMutation.payload) === definition.getCoalescingKey(payload);
  return isReplaceable ? lastMutation : undefined;
}

/** Stores a mutation and only then publishes it to screens and the sync loop. */
export function enqueueMutation<Payload>(
  definition: MutationDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  return runExclusively(async () => {
    const { userId } = mutationQueueStore.getState();
    if (userId === null) throw new Error(`cannot enqueue kind=${definition.kind}: userId is null`);

    lastSequenceNumber += 1;
    const mutation: QueuedMutation = {
      id: randomUUID(),
      userId,
      sequenceNumber: lastSequenceNumber,
      kind: definition.kind,
      payload,
      createdAt: Date.now(),
      serverErrorCount: 0,
      failureCode: null,
    };
    await storeMutation(mutation);

    // Checked after the write, because the sync loop may send the last entry during it.
    const replacedMutation = findReplaceableMutation(definition, payload);
    const otherMutations = getAllMutations().filter((other) => other !== replacedMutation);
    mutationQueueStore.setState(partitionMutations([...otherMutations, mutation]));
    if (replacedMutation) await removeStoredMutations([replacedMutation]);
  });
}

/** Removes matching pending and failed mutations, such as the queued saves of a published draft. */
export function removeMutations(predicate: (mutation: QueuedMutation) => boolean): Promise<void> {
  return runExclusively(async () => {
    const mutations = getAllMutations();
    await removeStoredMutations(mutations.filter(predicate));
    const remainingMutations = mutations.filter((mutation) => !predicate(mutation));
    mutationQueueStore.setState(partitionMutations(remainingMutations));
  });
}

export function removeMutation(mutationId: string): Promise<void> {
  return removeMutations((mutation) => mutation.id === mutationId);
}

/** Queues a failed mutation again as a new edit, so that it also wins over one that replaced it. */
export async function retryMutation(
  mutation: QueuedMutation,
  definition: MutationDefinition,
): Promise<void> {
  await enqueueMutation(definition, mutation.payload);
  await removeMutation(mutation.id);
}

/** Does nothing when `mutationId` has left the queue. */
export function updateMutation(
  mutationId: string,
  changes: Partial<Pick<QueuedMutation, 'serverErrorCount' | 'failureCode'>>,
): Promise<void> {
  return runExclusively(async () => {
    const mutations = getAllMutations().map((mutation) =>
      mutation.id === mutationId ? { ...mutation, ...changes } : mutation,
    );
    const updatedMutation = mutations.find((mutation) => mutation.id === mutationId);
    if (!updatedMutation) return;

    await storeMutation(updatedMutation);
    mutationQueueStore.setState(partitionMutations(mutations));
  });
}

/** Excludes `mutation` from coalescing, because the server may have received it. */
export function markMutationAttempted(mutation: QueuedMutation): void {
  lastAttemptedSequenceNumber = Math.max(lastAttemptedSequenceNumber, mutation.sequenceNumber);
}

export function isMutationPending(mutationId: string): boolean {
  return mutationQueueStore.getState().pendingMutations.some(({ id }) => id === mutationId);
}
