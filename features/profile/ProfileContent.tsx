import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { TabSelector } from '@/components/TabSelector';
import { useRefreshControl } from '@/components/useRefreshControl';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { PROFILE_TABS } from './profileTabs';

const [DEFAULT_TAB] = PROFILE_TABS;

type ProfileContentProps = {
  userId: string;
  header: ReactNode;
  /** Refreshes `header`. */
  onRefresh: () => Promise<unknown>;
  onScroll: (offset: number) => void;
};

/** One list serves every tab, so that a tab switch keeps the header and the scroll offset. */
export function ProfileContent({ userId, header, onRefresh, onScroll }: ProfileContentProps) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser()?.id === userId;
  const [tabName, setTabName] = useState(DEFAULT_TAB.name);
  const tab = PROFILE_TABS.find(({ name }) => name === tabName) ?? DEFAULT_TAB;

  const query = useInfiniteQuery(
    createPagedQueryOptions([...tab.queryKeyPrefix, 'user', userId], (cursor, signal) =>
      tab.fetchPage({ params: { query: { userId, cursor } }, signal }),
    ),
  );
  const refreshControl = useRefreshControl(() =>
    Promise.all([onRefresh(), query.refetch({ throwOnError: true })]),
  );
  const createAction = { label: t(`profile.tabs.${tabName}.create`), onPress: tab.createContent };

  return (
    <PagedList
      query={query}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => tab.renderCard(item)}
      ItemSeparatorComponent={Divider}
      refreshControl={refreshControl}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      ListHeaderComponent={
        <>
          {header}
          <TabSelector
            tabs={PROFILE_TABS.map(({ name }) => ({
              value: name,
              label: t(`profile.tabs.${name}.label`),
            }))}
            value={tabName}
            onChange={setTabName}
          />
          {isOwn && tab.ownerHeader}
        </>
      }
      skeleton={tab.skeleton}
      emptyView={
        <EmptyView
          icon={tab.icon}
          title={t(`profile.tabs.${tabName}.emptyTitle`)}
          message={t(isOwn ? `profile.tabs.${tabName}.ownEmptyMessage` : 'profile.emptyMessage')}
          action={isOwn ? createAction : undefined}
        />
      }
    />
  );
}
