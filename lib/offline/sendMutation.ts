import { ApiError, HTTP_STATUS, isTransientError, isUnauthorizedError } from '@/lib/api/ApiError';
import { queryClient } from '@/lib/api/queryClient';
import { getOrCreateInstallationId } from '@/lib/auth/installation';
import { getCurrentUser } from '@/lib/auth/session';

import type { MutationDefinition, QueuedMutation } from './mutationDefinition';
import {
  isMutationPending,
  markMutationAttempted,
  removeMutation,
  updateMutation,
} from './mutationQueue';
import { flushPersistedCache } from './persistedCache';

export const MAX_SERVER_ERROR_COUNT = 5;

async function commitResult(
  mutation: QueuedMutation,
  definition: MutationDefinition,
  result: unknown,
): Promise<void> {
  const outdatedQueries = definition
    .getAffectedQueryKeys(mutation.payload)
    .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .filter(({ state }) => state.fetchStatus !== 'idle' || state.isInvalidated);

  // A read that started before the server committed would overwrite the result with older data.
  await queryClient.cancelQueries({ predicate: (query) => outdatedQueries.includes(query) });
  definition.writeResult(result, mutation.payload);
  // Writing marks a query as fresh. The sync loop refetches these once the queue is empty.
  for (const query of outdatedQueries) query.invalidate();
  // A cancelled first read left no data to write to, and the edit must stay visible.
  await queryClient.refetchQueries({
    predicate: (query) => outdatedQueries.includes(query) && query.state.data === undefined,
  });
  await flushPersistedCache();

  if (definition.isSuperseded?.(result, mutation.payload)) {
    await updateMutation(mutation.id, { failureCode: 'edit_superseded' });
  } else {
    await removeMutation(mutation.id);
  }
}

/** Fails `mutation` when `error` is permanent; otherwise rethrows `error` so that it is retried. */
async function handleSendError(mutation: QueuedMutation, error: unknown): Promise<void> {
  // 502, 503 and 504 are outages; a 500 or a client exception may be caused by this mutation.
  if (!(error instanceof ApiError) || error.status === HTTP_STATUS.internalServerError) {
    const serverErrorCount = mutation.serverErrorCount + 1;
    const failureCode = serverErrorCount >= MAX_SERVER_ERROR_COUNT ? 'retry_limit_reached' : null;
    await updateMutation(mutation.id, { serverErrorCount, failureCode });
    if (failureCode === null) throw error;
    return;
  }

  if (isTransientError(error) || isUnauthorizedError(error)) throw error;
  await updateMutation(mutation.id, { failureCode: error.code });
}

/** Makes one attempt. Resolves when `mutation` is no longer pending, and rejects to be retried. */
export async function sendMutation(
  mutation: QueuedMutation,
  definition: MutationDefinition,
): Promise<void> {
  markMutationAttempted(mutation);
  const clientId = await getOrCreateInstallationId();
  if (getCurrentUser()?.id !== mutation.userId) return;

  try {
    const result = await definition.sendRequest(mutation.payload, {
      'idempotency-key': mutation.id,
      'client-id': clientId,
      'edit-age-ms': Math.max(0, Date.now() - mutation.createdAt),
    });
    // The mutation may have been removed, or another user signed in, during the request.
    if (isMutationPending(mutation.id)) await commitResult(mutation, definition, result);
  } catch (error) {
    await handleSendError(mutation, error);
  }
}
