import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton } from '@/components/Skeleton';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { NotificationRow } from './NotificationRow';
import { NotificationsVisitorView } from './NotificationsVisitorView';
import { PushPermissionNotice } from './PushPermissionNotice';
import { notificationsQueryOptions } from './queries';
import { useMarkAsRead } from './useMarkAsRead';
import { usePullOnFocus } from './usePullOnFocus';
import { usePushPermission } from './usePushPermission';

function NotificationList() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(notificationsQueryOptions);
  const notifications = query.data ?? [];
  const newIds = useMarkAsRead(notifications);
  const { permission } = usePushPermission();
  const firstEarlierIndex = notifications.findIndex(({ id }) => !newIds.has(id));
  usePullOnFocus();

  function renderSeparator(index: number) {
    if (index === firstEarlierIndex) return <SectionTitle title={t('notifications.earlier')} />;
    return index === 0 ? <SectionTitle title={t('notifications.new')} /> : <Divider />;
  }

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={permission === 'undetermined' ? <PushPermissionNotice /> : null}
      renderItem={({ item, index }) => (
        <>
          {renderSeparator(index)}
          <NotificationRow notification={item} isNew={newIds.has(item.id)} />
        </>
      )}
      skeleton={
        <>
          <Skeleton className="mb-5 mt-3.5 h-5 w-24 rounded-md" />
          <RowListSkeleton image="avatar" />
        </>
      }
      emptyView={
        <EmptyView
          icon="notifications-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
          action={{
            label: t('notifications.emptyAction'),
            onPress: () => router.dismissTo('/explore'),
          }}
        />
      }
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const settingsButton = user && (
    <IconButton
      icon="options-outline"
      label={t('notifications.settings.heading')}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );

  return (
    <ScreenLayout
      isScrollable={!user}
      header={<ScreenHeader title={t('notifications.heading')} actions={settingsButton} />}
    >
      {user ? <NotificationList /> : <NotificationsVisitorView />}
    </ScreenLayout>
  );
}
