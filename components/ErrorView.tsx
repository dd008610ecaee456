import { isUnauthorizedError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { openSignInPrompt } from '@/lib/auth/requireSignIn';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { EmptyView } from './EmptyView';
import { Notice } from './Notice';

type ErrorViewProps = { error: unknown; isInline?: boolean; onRetry: () => void };

export function ErrorView({ error, isInline = false, onRetry }: ErrorViewProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  // Every query is refetched after a sign-in, whereas a retry would get another 401.
  const action = isUnauthorizedError(error)
    ? { label: t('common.signIn'), onPress: openSignInPrompt }
    : { label: t('common.retry'), onPress: onRetry };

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
