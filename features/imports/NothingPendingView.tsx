import { EmptyView } from '@/components/EmptyView';
import { navigateBack } from '@/components/navigateBack';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function NothingPendingView() {
  const { t } = useTranslation();

  return (
    <EmptyView
      icon="checkmark-done"
      title={t('imports.nothingPendingTitle')}
      message={t('imports.nothingPendingMessage')}
      action={{ label: t('common.done'), onPress: navigateBack }}
    />
  );
}
