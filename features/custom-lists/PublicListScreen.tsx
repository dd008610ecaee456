import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { LikeButton } from '@/features/comments/LikeButton';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { ListItemRow } from '@/features/lists/ListItemRow';
import { getListQueryOptions, getPagedItemsQueryOptions } from '@/features/lists/queries';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CopyListButton } from './CopyListButton';
import { ListHeading } from './ListHeading';
import { ListMenu } from './ListMenu';
import { PublicItemRow } from './PublicItemRow';

function PublicListSkeleton() {
  return (
    <>
      <Skeleton className="mb-gutter mt-1 h-touch w-40 rounded-full" />
      <Skeleton className="mb-2 h-3 w-32 rounded-md" />
      <Skeleton className="mb-4 h-8 w-4/5 rounded-lg" />
      <Skeleton className="mb-4 h-20 rounded-panel" />
      <RowListSkeleton />
    </>
  );
}

function PublicListHeader({ list }: { list: Schemas['ListDetail'] }) {
  return (
    <View className="pb-2">
      <View className="pb-gutter pt-1">
        <AuthorByline author={list.author} subtitle={`@${list.author.handle}`} />
      </View>
      <ListHeading list={list} watchedCount={list.watchedCount} />
      <View className="flex-row items-center justify-between pb-2">
        {list.isPublic && <LikeButton content={list} />}
        {list.itemCount <= LIMITS.listItems.maxCount && <CopyListButton list={list} />}
      </View>
      <Divider />
    </View>
  );
}

/** The read-only view of any list, which a card or a shared link opens. */
export function PublicListScreen({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const listQuery = useQuery(getListQueryOptions(listId));
  const itemsQuery = useInfiniteQuery(getPagedItemsQueryOptions(listId));
  const menu = listQuery.isSuccess && (
    <ListMenu list={listQuery.data} items={itemsQuery.data ?? []} />
  );

  return (
    <ScreenLayout header={<ScreenHeader actions={menu} />}>
      <QueryView query={listQuery} skeleton={<PublicListSkeleton />}>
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
            renderItem={({ item }) =>
              list.isSystem ? (
                <ListItemRow item={item} />
              ) : (
                <PublicItemRow item={item} isRanked={list.template === 'ranked'} />
              )
            }
            ListHeaderComponent={<PublicListHeader list={list} />}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
