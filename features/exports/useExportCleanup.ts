import { useEffect } from 'react';

import { subscribeToSignOut } from '@/lib/auth/session';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';

/** Deletes exports at sign-out. Right after sharing, the receiving app may still be reading one. */
export function useExportCleanup(): void {
  const { fileAccess } = useDeviceAdapters();

  useEffect(() => {
    return subscribeToSignOut(() => {
      fileAccess
        .deleteDownloads()
        .catch((error: unknown) => console.warn('failed to delete downloads', error));
    });
  }, [fileAccess]);
}
