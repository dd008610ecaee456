import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { usePendingMutationCount } from '@/lib/offline/useMutationQueue';

import { refetchSearches } from './queries';

/** Refetches on focus, once queued edits are sent: the user may have changed or deleted a result. */
export function useSearchRefresh(): void {
  const isQueueEmpty = usePendingMutationCount() === 0;

  useFocusEffect(
    useCallback(() => {
      if (isQueueEmpty) refetchSearches();
    }, [isQueueEmpty]),
  );
}
