import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useShareProfile } from './useShareProfile';

/** The overflow menu of another user's profile. */
export function ProfileMenu({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const shareProfile = useShareProfile(user);
  const actions: MenuAction[] = [
    { icon: 'share-outline', label: t('profile.share'), onPress: shareProfile },
  ];

  return <ActionMenu title={user.displayName} actions={actions} variant="overlay" />;
}
