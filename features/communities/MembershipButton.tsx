import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { saveMembership } from './actions';
import { OwnerBadge } from './OwnerBadge';
import type { Community } from './queries';

/** Joins, or leaves after a confirmation. The owner gets a badge, and a banned user nothing. */
export function MembershipButton({ community }: { community: Community }) {
  const { t } = useTranslation();
  const { id, name, viewerRole } = community;
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: (shouldJoin: boolean) => saveMembership(id, shouldJoin),
    onSuccess: playToggleHaptic,
  });

  if (viewerRole === 'owner') return <OwnerBadge />;
  if (community.isViewerBanned) return null;

  const isMember = viewerRole === 'member';
  const stateKey = isMember ? 'communities.joined' : 'communities.join';
  return (
    <>
      <Button
        size="small"
        variant={isMember ? 'secondary' : 'primary'}
        icon={isMember ? 'checkmark' : undefined}
        label={t(`${stateKey}.label`)}
        aria-label={t(`${stateKey}.description`, { name })}
        isLoading={isPending}
        onPress={() => (isMember ? setIsConfirmingLeave(true) : mutate(true))}
        className="min-w-24"
      />
      {isConfirmingLeave && (
        <ConfirmSheet
          isDestructive
          title={t('communities.leave.title', { name })}
          message={t('communities.leave.message')}
          confirmLabel={t('communities.leave.action')}
          onConfirm={() => mutate(false)}
          onClose={() => setIsConfirmingLeave(false)}
        />
      )}
    </>
  );
}
