import { router } from 'expo-router';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { useShareLink } from '@/components/useShareLink';
import { useDeleteAction } from '@/features/contents/useDeleteAction';
import { useReportActions } from '@/features/reports/useReportActions';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteCommunity } from './actions';
import type { Community } from './queries';

function OwnerMenu({ community: { id, name } }: { community: Community }) {
  const { t } = useTranslation();
  const { deleteAction, confirmationSheet } = useDeleteAction({
    namespace: 'communities',
    name,
    sendDeletion: () => deleteCommunity(id),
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
    deleteAction,
  ];

  return (
    <>
      <ActionMenu title={name} actions={actions} />
      {confirmationSheet}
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
