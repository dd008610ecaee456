import AsyncStorage from '@react-native-async-storage/async-storage';

import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import { restoreSession, startSession, type CurrentUser } from '@/lib/auth/session';
import type { MutationDefinition } from '@/lib/offline/mutationDefinition';
import { enqueueMutation, mutationQueueStore } from '@/lib/offline/mutationQueue';
import { startCachePersistence } from '@/lib/offline/persistedCache';
import { startSyncLoop } from '@/lib/offline/syncLoop';
import { createCurrentUser } from '@/tests/support/factories';
import { createFakeAdapters } from '@/tests/support/fakeAdapters';
import { getApiRequests } from '@/tests/support/fakeApi';

export const SCORE_ROUTE = 'PUT /ratings/{titleId}';
export const SCORE_QUERY_KEY = ['score'];

/** A minimal mutation kind, so that these tests depend on no feature. */
export const scoreMutation: MutationDefinition<
  { titleId: string; score: number },
  { score: number | null }
> = {
  kind: 'test.score',
  sendRequest: ({ titleId, score }, header) =>
    unwrapResponse(
      api.PUT('/ratings/{titleId}', { params: { path: { titleId }, header }, body: { score } }),
    ),
  getAffectedQueryKeys: () => [SCORE_QUERY_KEY],
  writeResult: ({ score }) => queryClient.setQueryData(SCORE_QUERY_KEY, { score }),
  describeEdit: ({ titleId }) => ({ subject: titleId, action: 'Rate' }),
  getCoalescingKey: ({ titleId }) => titleId,
  isSuperseded: (result, payload) => result.score !== payload.score,
};

const { secureStorage } = createFakeAdapters();
let stopFunctions: (() => void)[] = [];

export function stopApp(): void {
  for (const stopService of stopFunctions) stopService();
}

/** Drops everything that is held in memory and starts from storage. */
export async function restartApp(): Promise<void> {
  stopApp();
  queryClient.clear();
  await restoreSession(secureStorage);
  stopFunctions = [startCachePersistence(), startSyncLoop(() => scoreMutation)];
  await advanceTime(0);
}

export async function signIn(user: CurrentUser): Promise<void> {
  await startSession({ token: `token-${user.id}`, user });
  await advanceTime(0);
}

export async function launchSignedInApp(): Promise<CurrentUser> {
  jest.useFakeTimers();
  const user = createCurrentUser();
  await restartApp();
  await signIn(user);
  return user;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function enqueueScore(score: number, titleId = 'roma'): Promise<void> {
  await enqueueMutation(scoreMutation, { titleId, score });
  await advanceTime(0);
}

export function getSentScores(): unknown[] {
  return getApiRequests(SCORE_ROUTE).map((request) => request.body?.score);
}

export function getSentHeaderValues(name: string): (string | null)[] {
  return getApiRequests(SCORE_ROUTE).map((request) => request.headers.get(name));
}

export function getPendingCount(): number {
  return mutationQueueStore.getState().pendingMutations.length;
}

export function getFailureCodes(): (string | null)[] {
  return mutationQueueStore.getState().failedMutations.map((mutation) => mutation.failureCode);
}

export async function findStorageKeys(substring: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(substring));
}
