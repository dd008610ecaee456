import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/ApiError';
import { queryClient } from '@/lib/api/queryClient';
import { getCurrentUser, sessionStore } from '@/lib/auth/session';

import type { MutationDefinition, QueuedMutation } from './mutationDefinition';
import { mutationQueueStore, updateMutation } from './mutationQueue';
import { sendMutation } from './sendMutation';

const MIN_RETRY_DELAY_MS = 1_000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Returns a jittered delay of 1–60 s that doubles with `attemptCount`, which starts at 1. */
export function getRetryDelayMs(attemptCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs / 2) * (1 + Math.random());
}

function getSendableMutation(): QueuedMutation | undefined {
  const [oldestMutation] = mutationQueueStore.getState().pendingMutations;
  const canSend = onlineManager.isOnline() && oldestMutation?.userId === getCurrentUser()?.id;
  return canSend ? oldestMutation : undefined;
}

function refetchInvalidatedQueries(): void {
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: (query) => query.state.isInvalidated,
  });
}

/** Sends pending mutations one at a time, oldest first. Returns the function that stops it. */
export function startSyncLoop(
  findDefinition: (kind: string) => MutationDefinition | undefined,
): () => void {
  let isSending = false;
  let isStopped = false;
  let attemptCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(error: unknown): void {
    attemptCount += 1;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
    const delayMs = Math.max(getRetryDelayMs(attemptCount), retryAfterMs ?? 0);
    retryTimeoutId = setTimeout(requestSync, delayMs);
  }

  async function drainQueue(): Promise<void> {
    isSending = true;
    clearTimeout(retryTimeoutId);
    try {
      let mutation = getSendableMutation();
      while (mutation && !isStopped) {
        const definition = findDefinition(mutation.kind);
        if (definition) await sendMutation(mutation, definition);
        else await updateMutation(mutation.id, { failureCode: 'unknown_error' });

        attemptCount = 0;
        mutation = getSendableMutation();
      }
      refetchInvalidatedQueries();
    } catch (error) {
      if (!isStopped) scheduleRetry(error);
    } finally {
      isSending = false;
    }
  }

  function requestSync(): void {
    if (!isSending && getSendableMutation()) void drainQueue();
  }

  const unsubscribeFunctions = [
    mutationQueueStore.subscribe(requestSync),
    sessionStore.subscribe(requestSync),
    onlineManager.subscribe(requestSync),
    focusManager.subscribe(requestSync),
  ];
  requestSync();

  return () => {
    isStopped = true;
    clearTimeout(retryTimeoutId);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
