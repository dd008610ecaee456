// Everything that one simulated app process needs. `launchApp` loads this in a registry of its own.
import { onlineManager } from '@tanstack/react-query';

import * as mutations from '@/features/lists/mutations';
import { getOwnItemsQueryOptions, ownListsQueryOptions } from '@/features/lists/queries';
import { setApiBaseUrl } from '@/lib/api/baseUrl';
import { queryClient } from '@/lib/api/queryClient';
import { restoreSession, startSession } from '@/lib/auth/session';
import type { SecureStorage } from '@/lib/device/secureStorage';
import { enqueueMutation, mutationQueueStore } from '@/lib/offline/mutationQueue';
import { startCachePersistence } from '@/lib/offline/persistedCache';
import { startSyncLoop } from '@/lib/offline/syncLoop';

/** Starts offline, as `SyncProvider` would. Returns the functions that stop the app's services. */
async function startServices(secureStorage: SecureStorage) {
  setApiBaseUrl('http://api.platea.test');
  onlineManager.setOnline(false);
  await restoreSession(secureStorage);
  return [
    startCachePersistence(),
    startSyncLoop((kind) => mutations.listMutations.find((mutation) => mutation.kind === kind)),
  ];
}

function waitForEmptyQueue(): Promise<void> {
  return new Promise((resolve) => {
    function checkQueue() {
      if (mutationQueueStore.getState().pendingMutations.length === 0) resolve();
    }
    mutationQueueStore.subscribe(checkQueue);
    checkQueue();
  });
}

async function refetchLists() {
  await queryClient.invalidateQueries();
  const lists = await queryClient.fetchQuery(ownListsQueryOptions);
  return Promise.all(
    lists.map(async (list) => ({
      ...list,
      items: await queryClient.fetchQuery(getOwnItemsQueryOptions(list.id)),
    })),
  );
}

export const app = {
  ...mutations,
  enqueueMutation,
  mutationQueueStore,
  onlineManager,
  refetchLists,
  startServices,
  startSession,
  waitForEmptyQueue,
};
export type App = typeof app;
