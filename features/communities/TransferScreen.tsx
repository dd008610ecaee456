import { useInfiniteQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyView } from '@/components/EmptyView';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showToast } from '@/components/showToast';
import { UserRow } from '@/components/UserRow';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { transferCommunity } from './actions';
import { CommunityLoader } from './CommunityLoader';
import { getMembersQueryOptions } from './queries';

type UserSummary = Schemas['UserSummary'];

function NewOwnerPicker({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membersQuery = useInfiniteQuery(getMembersQueryOptions(communityId));
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const transfer = useOnlineMutation({
    mutationFn: (newOwner: UserSummary) => transferCommunity(communityId, newOwner.id),
    onSuccess: (_result, newOwner) => {
      showToast({ message: t('communities.transfer.done', { name: newOwner.displayName }) });
      if (navigation.isFocused()) navigateBack();
    },
  });

  return (
    <ScreenLayout header={<ScreenHeader title={t('communities.transfer.action')} />}>
      <PagedList
        query={membersQuery}
        items={membersQuery.data?.filter(({ role }) => role === 'member')}
        keyExtractor={(membership) => membership.userId}
        renderItem={({ item }) => (
          <UserRow user={item.user} onPress={() => setSelectedUser(item.user)} />
        )}
        ListHeaderComponent={<Notice message={t('communities.transfer.hint')} className="mb-2" />}
        skeleton={<RowListSkeleton image="avatar" />}
        emptyView={
          <EmptyView
            icon="people-outline"
            title={t('communities.transfer.emptyTitle')}
            message={t('communities.transfer.emptyMessage')}
          />
        }
      />
      {selectedUser && (
        <ConfirmSheet
          title={t('communities.transfer.title', { name: selectedUser.displayName })}
          message={t('communities.transfer.message')}
          confirmLabel={t('communities.transfer.action')}
          onConfirm={() => transfer.mutate(selectedUser)}
          onClose={() => setSelectedUser(null)}
        />
      )}
    </ScreenLayout>
  );
}

export function TransferScreen({ communityId }: { communityId: string }) {
  const { t } = useTranslation();

  return (
    <CommunityLoader
      communityId={communityId}
      title={t('communities.transfer.action')}
      skeleton={<RowListSkeleton image="avatar" />}
      isOwnerOnly
    >
      {() => <NewOwnerPicker communityId={communityId} />}
    </CommunityLoader>
  );
}
