import { router } from 'expo-router';
import { create } from 'zustand';

import type { MenuAction } from '@/components/ActionMenu';
import type { Schemas } from '@/lib/api/types';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

export interface BlockRequest {
  user: Schemas['UserSummary'];
  /** Called after the confirmation has closed, so it may navigate. */
  onBlocked?: () => void;
}

/** What the confirmation sheet shows. It is a route, since the menu unmounts with its content. */
export const useBlockRequestStore = create<{ request?: BlockRequest }>(() => ({}));

function openBlockSheet(request: BlockRequest): void {
  requireSignIn((currentUser) => {
    if (currentUser.id === request.user.id) return;
    useBlockRequestStore.setState({ request });
    router.push('/sheets/block');
  });
}

/** Returns the Block menu action, or none for a deleted user (null) and the signed-in user. */
export function useBlockActions(
  user: Schemas['UserSummary'] | null,
  onBlocked?: () => void,
): MenuAction[] {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  if (!user || user.id === currentUser?.id) return [];

  return [
    {
      icon: 'ban-outline',
      label: t('blocking.block.action', { handle: user.handle }),
      isDestructive: true,
      onPress: () => openBlockSheet({ user, onBlocked }),
    },
  ];
}
