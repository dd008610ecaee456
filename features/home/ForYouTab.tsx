import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { useRefreshControl } from '@/components/useRefreshControl';
import { forYouQueryOptions, restartFeed } from '@/features/feed/queries';
import { useTabPressScroll } from '@/features/feed/useTabPressScroll';
import { ReviewListSkeleton } from '@/features/reviews/ReviewSkeletons';
import { EmptyCatalogView } from '@/features/titles/EmptyCatalogView';
import { titleCollectionsQueryOptions } from '@/features/titles/queries';
import { getTrendsQueryOptions } from '@/features/trends/queries';
import type { Page } from '@/lib/api/pagination';
import type { Schemas } from '@/lib/api/types';

import { buildForYouRows, type ForYouRow } from './buildForYouRows';
import { ForYouRowView, ForYouSeparator } from './ForYouRowView';
import { selectFeaturedTitle } from './selectFeaturedTitle';

function ForYouSkeleton() {
  return (
    <View className="gap-2.5 pt-4">
      <Skeleton className="h-56 rounded-card" />
      <PosterCarouselSkeleton />
      <ReviewListSkeleton variant="feed" rowCount={2} />
    </View>
  );
}

/** Each carousel has its own type, because a recycled one would keep another's scroll offset. */
function getRecyclingType(row: ForYouRow): string {
  return row.type === 'card' ? row.item.type : row.key;
}

type ForYouTabProps = { isSelected: boolean; onOpenTrends: () => void };

export function ForYouTab({ isSelected, onOpenTrends }: ForYouTabProps) {
  const listRef = useRef<FlashListRef<ForYouRow>>(null);
  useTabPressScroll(listRef, isSelected);

  const trendsQuery = useQuery(getTrendsQueryOptions());
  const collectionsQuery = useQuery(titleCollectionsQueryOptions);
  const refreshControl = useRefreshControl(() =>
    Promise.all([
      restartFeed(forYouQueryOptions),
      trendsQuery.refetch(),
      collectionsQuery.refetch(),
    ]),
  );

  const { data: collections, dataUpdatedAt } = collectionsQuery;
  const trendEntries = trendsQuery.data?.recap?.entries;
  const selectRows = useCallback(
    ({ pages }: InfiniteData<Page<Schemas['FeedItem']>>) =>
      buildForYouRows({
        items: pages.flatMap((page) => page.items),
        hasNextPage: Boolean(pages.at(-1)?.nextCursor),
        trendingTitles: trendEntries?.map((entry) => entry.title) ?? [],
        collections: collections ?? [],
        fallbackTitle: selectFeaturedTitle(collections?.[0]?.titles ?? [], dataUpdatedAt),
      }),
    [trendEntries, collections, dataUpdatedAt],
  );
  const feedQuery = useInfiniteQuery({ ...forYouQueryOptions, select: selectRows });
  // A carousel that arrived after the cards would push them down.
  const isCarouselLoading = [trendsQuery, collectionsQuery].some(
    (query) => query.isLoading && !query.isFetched,
  );

  return (
    <PagedList
      ref={listRef}
      query={feedQuery}
      items={isCarouselLoading ? [] : feedQuery.data}
      keyExtractor={(row) => row.key}
      getItemType={getRecyclingType}
      renderItem={({ item: row }) => <ForYouRowView row={row} onOpenTrends={onOpenTrends} />}
      ItemSeparatorComponent={ForYouSeparator}
      refreshControl={refreshControl}
      skeleton={<ForYouSkeleton />}
      emptyView={
        isCarouselLoading ? (
          <ForYouSkeleton />
        ) : (
          <EmptyCatalogView onRetry={() => void collectionsQuery.refetch()} />
        )
      }
    />
  );
}
