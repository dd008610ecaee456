import { useNavigation } from 'expo-router';
import { useState } from 'react';

import type { MenuAction } from '@/components/ActionMenu';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { navigateBack } from '@/components/navigateBack';
import { showToast } from '@/components/showToast';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface DeleteActionOptions {
  /** The locale namespace whose `deletion` messages are shown. */
  namespace: 'reviews' | 'posts' | 'videos' | 'communities';
  /** Replaces `%{name}` in `deletion.title`. */
  name?: string;
  sendDeletion: () => Promise<void>;
  shouldNavigateBack?: boolean;
}

/** Returns a menu's Delete action, and its confirmation to render beside the menu. */
export function useDeleteAction({
  namespace,
  name = '',
  sendDeletion,
  shouldNavigateBack = true,
}: DeleteActionOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useOnlineMutation({
    mutationFn: sendDeletion,
    onSuccess: () => {
      showToast({ message: t(`${namespace}.deletion.done`) });
      if (shouldNavigateBack && navigation.isFocused()) navigateBack();
    },
  });

  const deleteAction: MenuAction = {
    icon: 'trash-outline',
    label: t(`${namespace}.deletion.action`),
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };
  const confirmationSheet = isConfirming && (
    <ConfirmSheet
      isDestructive
      title={t(`${namespace}.deletion.title`, { name })}
      message={t(`${namespace}.deletion.message`)}
      confirmLabel={t('common.delete')}
      onConfirm={() => deletion.mutate()}
      onClose={() => setIsConfirming(false)}
    />
  );
  return { deleteAction, confirmationSheet };
}
