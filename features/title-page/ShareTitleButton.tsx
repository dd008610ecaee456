import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/showToast';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { getShareUrl } from '@/lib/api/getShareUrl';
import type { Schemas } from '@/lib/api/types';
import { useDeviceAdapters } from '@/lib/device/DeviceAdaptersContext';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ShareTitleButton({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const { shareSheet } = useDeviceAdapters();

  function shareTitle() {
    shareSheet
      .shareLink({ message: title.name, url: getShareUrl(`/titles/${title.id}`) })
      .catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      variant="overlay"
      onPress={shareTitle}
    />
  );
}
