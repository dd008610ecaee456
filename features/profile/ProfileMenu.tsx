import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { navigateBack } from '@/components/navigateBack';
import { useBlockActions } from '@/features/blocking/useBlockActions';
import { useProfileModerationActions } from '@/features/moderation/useProfileModerationActions';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useShareProfile } from './useShareProfile';

/** The overflow menu of another user's profile. */
export function ProfileMenu({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const shareProfile = useShareProfile(user);
  const moderationActions = useProfileModerationActions(user);
  const blockActions = useBlockActions(user, navigateBack);
  const actions: MenuAction[] = [
    { icon: 'share-outline', label: t('profile.share'), onPress: shareProfile },
    ...moderationActions,
    ...blockActions,
  ];

  return <ActionMenu title={user.displayName} actions={actions} variant="overlay" />;
}
