import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { EmptyView } from './EmptyView';
import { Notice } from './Notice';

type ErrorViewProps = { error: unknown; isInline?: boolean; onRetry: () => void };

export function ErrorView({ error, isInline = false, onRetry }: ErrorViewProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const action = { label: t('common.retry'), onPress: onRetry };

  if (isInline) {
    return <Notice tone="danger" message={message} action={action} className="my-2" />;
  }
  return (
    <EmptyView
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={message}
      action={action}
    />
  );
}
