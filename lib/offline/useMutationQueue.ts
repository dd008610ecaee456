import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { QueuedMutation } from './mutationDefinition';
import { mutationQueueStore } from './mutationQueue';

type SyncStatus = 'synced' | 'pending' | 'failed';

type MutationPredicate = (mutation: QueuedMutation) => boolean;

/** Returns the edits to overlay on server data, oldest first. Other edits cause no render. */
export function usePendingMutations(predicate: MutationPredicate = () => true): QueuedMutation[] {
  return useStore(
    mutationQueueStore,
    useShallow((state) => state.pendingMutations.filter(predicate)),
  );
}

export function useFailedMutations(): QueuedMutation[] {
  return useStore(mutationQueueStore, (state) => state.failedMutations);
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
