import { useInfiniteQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { showToast } from '@/components/showToast';
import { UserRow } from '@/components/UserRow';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { openProfile } from '@/features/profile/profileNavigation';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { saveBan } from './actions';
import { getBannedUsersQueryOptions } from './queries';

type BannedUserRowProps = { communityId: string; user: Schemas['UserSummary'] };

function BannedUserRow({ communityId, user }: BannedUserRowProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: () => saveBan(communityId, user.id, false),
    onSuccess: () =>
      showToast({ message: t('communities.unban.done', { name: user.displayName }) }),
  });

  return (
    <UserRow
      user={user}
      onPress={() => openProfile(user)}
      trailing={
        <Button
          size="small"
          variant="outline"
          label={t('communities.unban.action')}
          isLoading={isPending}
          onPress={() => mutate()}
        />
      }
    />
  );
}

export function BannedUserList({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getBannedUsersQueryOptions(communityId));

  return (
    <PagedList
      query={query}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => (
        <BannedUserRow key={item.id} communityId={communityId} user={item} />
      )}
      skeleton={<RowListSkeleton image="avatar" />}
      emptyView={
        <EmptyView
          icon="shield-checkmark-outline"
          title={t('communities.members.noBansTitle')}
          message={t('communities.members.noBansMessage')}
        />
      }
    />
  );
}
