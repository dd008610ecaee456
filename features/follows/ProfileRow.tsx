import { joinMetadata } from '@/components/joinMetadata';
import { UserRow } from '@/components/UserRow';
import { openProfile } from '@/features/profile/profileNavigation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { FollowButton } from './FollowButton';

type ProfileRowProps = {
  user: Schemas['UserSummary'] & { followsViewer?: boolean };
  /** Replaces the handle. */
  subtitle?: string;
};

/** A row that opens the user's profile and follows them. */
export function ProfileRow({ user, subtitle }: ProfileRowProps) {
  const { t } = useTranslation();

  return (
    <UserRow
      user={user}
      subtitle={
        subtitle ?? joinMetadata([`@${user.handle}`, user.followsViewer && t('follows.followsYou')])
      }
      trailing={<FollowButton user={user} />}
      onPress={() => openProfile(user)}
    />
  );
}
