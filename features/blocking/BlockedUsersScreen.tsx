import { useInfiniteQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showToast } from '@/components/showToast';
import { UserRow } from '@/components/UserRow';
import { VisitorView } from '@/components/VisitorView';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { unblockUser } from './actions';
import { blocksQueryOptions } from './queries';

function UnblockButton({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const name = user.displayName;
  const { mutate, isPending } = useOnlineMutation({
    mutationFn: unblockUser,
    onSuccess: () => showToast({ message: t('blocking.unblock.done', { name }) }),
  });

  return (
    <Button
      size="small"
      variant="outline"
      label={t('blocking.unblock.action')}
      aria-label={t('blocking.unblock.description', { name })}
      isLoading={isPending}
      onPress={() => mutate(user.id)}
    />
  );
}

function BlockedUserList() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(blocksQueryOptions);

  return (
    <PagedList
      query={query}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item: { user } }) => (
        <UserRow user={user} trailing={<UnblockButton key={user.id} user={user} />} />
      )}
      ListHeaderComponent={
        <PageHeading title={t('blocking.list.heading')} subtitle={t('blocking.list.subtitle')} />
      }
      skeleton={<RowListSkeleton image="avatar" />}
      emptyView={
        <EmptyView
          icon="ban-outline"
          title={t('blocking.list.emptyTitle')}
          message={t('blocking.list.emptyMessage')}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <ScreenLayout isScrollable={!user} header={<ScreenHeader />}>
      {user ? (
        <BlockedUserList />
      ) : (
        <VisitorView
          icon="ban-outline"
          title={t('blocking.list.heading')}
          message={t('blocking.list.visitorMessage')}
        />
      )}
    </ScreenLayout>
  );
}
