import { showToast } from '@/components/showToast';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { profileKeys } from '@/features/profile/queries';
import { queryClient } from '@/lib/api/queryClient';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { undoDecision } from './actions';
import { MODERATION_KEY, type Decision } from './queries';

/** A decision may change any screen, but only those that offer decisions are refetched at once. */
async function refetchAfterDecision(): Promise<void> {
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: [MODERATION_KEY] }),
    queryClient.invalidateQueries({ queryKey: profileKeys.all }),
  ]);
}

export function useUndo() {
  const { t } = useTranslation();

  return useOnlineMutation({
    mutationFn: undoDecision,
    onSuccess: () => showToast({ message: t('moderation.undone') }),
    onSettled: refetchAfterDecision,
  });
}

/** Sends a decision and offers Undo. A refusal refetches too: another moderator may have decided. */
export function useDecision<Variables>(sendDecision: (variables: Variables) => Promise<Decision>) {
  const { t } = useTranslation();
  const undo = useUndo();

  return useOnlineMutation({
    mutationFn: sendDecision,
    onSuccess: ({ id, action, isUndoable }) => {
      playToggleHaptic();
      showToast({
        message: t(`moderation.outcomes.${action}`),
        action: isUndoable
          ? { label: t('common.undo'), onPress: () => undo.mutate(id) }
          : undefined,
      });
    },
    onSettled: refetchAfterDecision,
  });
}
