import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { UserRow } from '@/components/UserRow';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ListItemRow } from './ListItemRow';
import { getListQueryOptions, getPagedItemsQueryOptions } from './queries';
import { getListName } from './systemLists';

/** The read-only screen that a shared link opens. */
export function PublicListScreen({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const listQuery = useQuery(getListQueryOptions(listId));
  const itemsQuery = useInfiniteQuery(getPagedItemsQueryOptions(listId));

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <QueryView query={listQuery} skeleton={<RowListSkeleton />}>
        {(list) => (
          <PagedList
            query={itemsQuery}
            skeleton={<RowListSkeleton />}
            emptyView={
              <EmptyView
                title={t('lists.publicEmptyTitle')}
                message={t('lists.publicEmptyMessage')}
              />
            }
            keyExtractor={(item) => item.titleId}
            renderItem={({ item }) => <ListItemRow item={item} />}
            ListHeaderComponent={
              <View className="pb-2">
                <PageHeading
                  title={getListName(list, t)}
                  subtitle={t('lists.titleCount', { count: list.itemCount })}
                />
                <UserRow user={list.author} />
              </View>
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
