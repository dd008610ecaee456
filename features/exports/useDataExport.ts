import { formatISO } from 'date-fns/formatISO';

import { showToast } from '@/components/showToast';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { getApiBaseUrl } from '@/lib/api/baseUrl';
import { api, unwrapResponse } from '@/lib/api/client';
import { getSessionToken } from '@/lib/auth/session';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { translate } from '@/lib/i18n/translate';

/** Downloads the user's archive and offers it to the share sheet. */
export function useDataExport() {
  const { fileAccess, shareSheet } = useDeviceAdapters();

  return useOnlineMutation({
    async mutationFn({ includesMedia }: { includesMedia: boolean }) {
      // The download bypasses the API client, which prompts for sign-in when the token has expired.
      await unwrapResponse(api.GET('/me'));
      const uri = await fileAccess.downloadToCache({
        url: `${getApiBaseUrl()}/me/export?includesMedia=${includesMedia}`,
        token: getSessionToken() ?? '',
        fileName: `platea-${formatISO(Date.now(), { representation: 'date' })}.zip`,
      });
      await shareSheet.shareFile({ uri, mimeType: 'application/zip' });
    },
    onError: () => showToast({ message: translate('dataExport.failed') }),
  });
}
