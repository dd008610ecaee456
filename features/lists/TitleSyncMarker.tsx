import { PendingMarker } from '@/components/PendingMarker';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';

import { isMutationOfTitle } from './applyPendingMutations';

/** Shows whether a rating or list edit of `titleId` is pending or has failed. */
export function TitleSyncMarker({ titleId }: { titleId: string }) {
  const status = useSyncStatus((mutation) => isMutationOfTitle(mutation, titleId));
  return status === 'synced' ? null : <PendingMarker key={titleId} status={status} />;
}
