import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { refetchImportedData } from './actions';
import { importsQueryOptions } from './queries';

function hasImportInProgress(records: Schemas['Import'][] = []): boolean {
  return records.some((record) => record.status === 'importing');
}

/** Refetches the user's data when an import ends, whichever screen is open. Polls only until then. */
export function useImportRefresh(): void {
  const isSignedIn = useCurrentUser() !== null;
  const { data: isImporting } = useQuery({
    ...importsQueryOptions,
    enabled: ({ state }) => isSignedIn && hasImportInProgress(state.data),
    select: hasImportInProgress,
  });
  const wasImporting = useRef(isImporting);

  useEffect(() => {
    if (wasImporting.current && isImporting === false) void refetchImportedData();
    wasImporting.current = isImporting;
  }, [isImporting]);
}
