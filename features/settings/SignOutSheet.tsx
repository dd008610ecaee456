import { ConfirmSheet } from '@/components/ConfirmSheet';
import { signOut } from '@/features/auth/account';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useUnsyncedMutationCount } from '@/lib/offline/useMutationQueue';

export function SignOutSheet() {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedMutationCount();

  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message', { count: unsyncedCount })}
      confirmLabel={t(
        unsyncedCount > 0 ? 'settings.signOut.discardAction' : 'settings.signOut.action',
      )}
      isDestructive
      onConfirm={signOut}
    />
  );
}
