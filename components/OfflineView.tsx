import { useTranslation } from '@/lib/i18n/useTranslation';

import { EmptyView } from './EmptyView';

export function OfflineView() {
  const { t } = useTranslation();

  return (
    <EmptyView
      icon="cloud-offline-outline"
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
    />
  );
}
