import { EmptyView } from '@/components/EmptyView';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function EmptyCatalogView({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <EmptyView
      title={t('titles.emptyCatalogTitle')}
      message={t('titles.emptyCatalogMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
