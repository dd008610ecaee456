import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';

import type { QueuedMutation } from './mutationDefinition';
import { mutationQueueStore } from './mutationQueue';

type SyncStatus = 'synced' | 'pending' | 'failed';

type MutationPredicate = (mutation: QueuedMutation) => boolean;

function getPendingMutations(predicate: MutationPredicate): QueuedMutation[] {
  return mutationQueueStore.getState().pendingMutations.filter(predicate);
}

/** Returns the edits to overlay on server data, oldest first. Other edits cause no render. */
export function usePendingMutations(predicate: MutationPredicate = () => true): QueuedMutation[] {
  return useStore(
    mutationQueueStore,
    useShallow((state) => state.pendingMutations.filter(predicate)),
  );
}

/**
 * Like `usePendingMutations`, but renders a change as a transition, after the control that made the
 * edit has painted. `predicate` must have a constant identity.
 */
export function useDeferredPendingMutations(predicate: MutationPredicate): QueuedMutation[] {
  // `useStore` renders every change synchronously, so this subscribes in an effect.
  const [mutations, setMutations] = useState(() => getPendingMutations(predicate));

  useEffect(() => {
    function updateMutations() {
      const newMutations = getPendingMutations(predicate);
      startTransition(() =>
        setMutations((oldMutations) =>
          shallow(oldMutations, newMutations) ? oldMutations : newMutations,
        ),
      );
    }

    updateMutations();
    return mutationQueueStore.subscribe(updateMutations);
  }, [predicate]);

  return mutations;
}

export function useFailedMutations(): QueuedMutation[] {
  return useStore(
    mutationQueueStore,
    useShallow((state) => state.failedMutations),
  );
}

export function usePendingMutationCount(): number {
  return useStore(mutationQueueStore, (state) => state.pendingMutations.length);
}

/** Counts the pending and failed edits, all of which a sign-out discards. */
export function useUnsyncedMutationCount(): number {
  return useStore(
    mutationQueueStore,
    (state) => state.pendingMutations.length + state.failedMutations.length,
  );
}

/** Returns the status of the mutations that match `predicate`; other edits cause no render. */
export function useSyncStatus(predicate: MutationPredicate): SyncStatus {
  return useStore(mutationQueueStore, (state) => {
    if (state.pendingMutations.some(predicate)) return 'pending';
    return state.failedMutations.some(predicate) ? 'failed' : 'synced';
  });
}
