import { Notice } from '@/components/Notice';
import { isConnectionError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface RequestErrorNoticeProps {
  error: Error | null;
  onRetry: () => void;
}

/** Explains a failed form submission, with Retry after a timeout or a lost connection. */
export function RequestErrorNotice({ error, onRetry }: RequestErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }

  const retryAction = { label: t('common.retry'), onPress: onRetry };
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={isConnectionError(error) ? retryAction : undefined}
    />
  );
}
