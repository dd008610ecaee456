import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/showToast';
import { UserRow } from '@/components/UserRow';
import { FollowButton } from '@/features/follows/FollowButton';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { openProfile } from '@/features/profile/profileNavigation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { saveBan } from './actions';
import { OwnerBadge } from './OwnerBadge';

type MembershipProps = { membership: Schemas['Membership'] };

function BanButton({ membership: { communityId, user } }: MembershipProps) {
  const { t } = useTranslation();
  const name = user.displayName;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: () => saveBan(communityId, user.id, true),
    onSuccess: () => showToast({ message: t('communities.ban.done', { name }) }),
  });

  return (
    <>
      <IconButton
        icon="person-remove-outline"
        variant="plain"
        label={t('communities.ban.description', { name })}
        disabled={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('communities.ban.title', { name })}
          message={t('communities.ban.message')}
          confirmLabel={t('communities.ban.action')}
          onConfirm={() => mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function MemberRow({
  membership,
  isViewerOwner,
}: MembershipProps & { isViewerOwner: boolean }) {
  const { user, role } = membership;

  function renderAction() {
    if (role === 'owner') return <OwnerBadge />;
    // The key closes an open confirmation when the list recycles this row for another user.
    if (isViewerOwner) return <BanButton key={user.id} membership={membership} />;
    return <FollowButton user={user} variant="outline" />;
  }

  return <UserRow user={user} trailing={renderAction()} onPress={() => openProfile(user)} />;
}
