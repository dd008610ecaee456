import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useOwnListPrefetch } from '@/features/lists/useOwnListPrefetch';
import { useOwnReviewPrefetch } from '@/features/reviews/ownReviews';
import { startConnectivityMonitor } from '@/lib/api/connectivity';
import { queryClient } from '@/lib/api/queryClient';
import { restoreSession } from '@/lib/auth/session';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { startCachePersistence } from '@/lib/offline/persistedCache';
import { startSyncLoop } from '@/lib/offline/syncLoop';

import { findMutationDefinition } from './mutationRegistry';
import { startFailureToasts } from './startFailureToasts';
import { useCurrentUserRefresh } from './useCurrentUserRefresh';
import { useViewerChangeRefetch } from './useViewerChangeRefetch';

function SyncEffects() {
  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => startCachePersistence(), []);
  useEffect(() => startFailureToasts(), []);
  useEffect(() => startSyncLoop(findMutationDefinition), []);
  useViewerChangeRefetch();
  useCurrentUserRefresh();
  useOwnListPrefetch();
  useOwnReviewPrefetch();
  return null;
}

/** Renders `children` once the session, its query cache and its mutation queue are restored. */
export function SyncProvider({ children }: PropsWithChildren) {
  const { secureStorage } = useDeviceAdapters();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreSession(secureStorage)
      // Unreadable storage starts the app signed out instead of leaving it on the splash screen.
      .catch((error: unknown) => console.warn('failed to restore the session', error))
      .finally(() => setIsRestored(true));
  }, [secureStorage]);

  if (!isRestored) return null;
  return (
    <QueryClientProvider client={queryClient}>
      {children}
      <SyncEffects />
    </QueryClientProvider>
  );
}
