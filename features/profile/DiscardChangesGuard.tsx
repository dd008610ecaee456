import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** While `hasChanges`, asks before any navigation removes the screen, including a Back gesture. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  if (!preventedAction) return null;
  return (
    <ConfirmSheet
      title={t('profile.discard.title')}
      message={t('profile.discard.message')}
      confirmLabel={t('profile.discard.confirm')}
      cancelLabel={t('profile.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(preventedAction)}
      onClose={() => setPreventedAction(null)}
    />
  );
}
