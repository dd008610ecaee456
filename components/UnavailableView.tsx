import { useTranslation } from '@/lib/i18n/useTranslation';

import { EmptyView } from './EmptyView';
import { navigateBack } from './navigateBack';

export function UnavailableView() {
  const { t } = useTranslation();

  return (
    <EmptyView
      icon="eye-off-outline"
      title={t('common.unavailableTitle')}
      message={t('common.unavailableMessage')}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
    />
  );
}
