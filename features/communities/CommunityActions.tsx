import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { showToast } from '@/components/showToast';
import { useShareLink } from '@/components/useShareLink';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useReportActions } from '@/features/reports/useReportActions';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteCommunity } from './actions';
import type { Community } from './queries';

function OwnerMenu({ community: { id, name } }: { community: Community }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useOnlineMutation({
    mutationFn: deleteCommunity,
    onSuccess: () => {
      showToast({ message: t('communities.deletion.done') });
      if (navigation.isFocused()) navigateBack();
    },
  });

  const actions: MenuAction[] = [
    {
      icon: 'create-outline',
      label: t('communities.form.editHeading'),
      onPress: () => router.push(`/communities/${id}/edit`),
    },
    {
      icon: 'people-outline',
      label: t('communities.members.manage'),
      onPress: () => router.push(`/communities/${id}/members`),
    },
    {
      icon: 'swap-horizontal-outline',
      label: t('communities.transfer.action'),
      onPress: () => router.push(`/communities/${id}/transfer`),
    },
    {
      icon: 'trash-outline',
      label: t('communities.deletion.action'),
      isDestructive: true,
      onPress: () => setIsConfirmingDeletion(true),
    },
  ];

  return (
    <>
      <ActionMenu title={name} actions={actions} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={t('communities.deletion.title', { name })}
          message={t('communities.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutate(id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

export function CommunityActions({ community }: { community: Community }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const shareMessage = t('communities.shareMessage', { name: community.name });
  const reportActions = useReportActions(
    { targetType: 'community', targetId: community.id },
    community.ownerId,
  );

  return (
    <>
      {!community.isHidden && (
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareLink(`/communities/${community.id}`, shareMessage)}
        />
      )}
      {community.viewerRole === 'owner' ? (
        <OwnerMenu community={community} />
      ) : (
        <ActionMenu title={community.name} actions={reportActions} />
      )}
    </>
  );
}
