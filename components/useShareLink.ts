import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { getShareUrl } from '@/lib/api/getShareUrl';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';

import { showToast } from './showToast';

/** Returns the function that opens the share sheet with `message` and the public link to a screen. */
export function useShareLink() {
  const { shareSheet } = useDeviceAdapters();

  return (routePath: `/${string}`, message: string): void => {
    shareSheet
      .shareLink({ message, url: getShareUrl(routePath) })
      .catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  };
}
