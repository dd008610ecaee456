import { showToast } from '@/components/showToast';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { getShareUrl } from '@/lib/api/getShareUrl';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';

import { getContentPath, type StandaloneContentType } from './getContentPath';

/** Returns the function that opens the share sheet with `message` and the content's public link. */
export function useShareContent() {
  const { shareSheet } = useDeviceAdapters();

  return (type: StandaloneContentType, contentId: string, message: string): void => {
    shareSheet
      .shareLink({ message, url: getShareUrl(getContentPath(type, contentId)) })
      .catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  };
}
