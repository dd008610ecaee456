import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showToast } from '@/components/showToast';
import { VisitorView } from '@/components/VisitorView';
import { deleteAccount } from '@/features/auth/account';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { DeletionSummary } from './DeletionSummary';

function DeleteAccountButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      router.dismissTo('/');
      showToast({ message: t('account.deletion.done') });
    },
  });

  return (
    <>
      <Button
        label={t('account.deletion.action')}
        variant="danger"
        isLoading={isPending}
        className="mt-gutter"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.deletion.confirmation.title')}
          message={t('account.deletion.confirmation.message', { email })}
          confirmLabel={t('account.deletion.confirmation.action')}
          cancelLabel={t('account.deletion.confirmation.cancel')}
          isDestructive
          onConfirm={() => mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      {user ? (
        <>
          <PageHeading
            title={t('account.deletion.action')}
            subtitle={t('account.deletion.subtitle')}
          />
          <DeletionSummary />
          <DeleteAccountButton email={user.email} />
        </>
      ) : (
        <VisitorView
          icon="trash-outline"
          title={t('account.deletion.action')}
          message={t('account.deletion.visitorMessage')}
        />
      )}
    </ScreenLayout>
  );
}
