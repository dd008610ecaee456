import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

/** In viewport heights from the end of the list. */
const NEXT_PAGE_THRESHOLD = 1;

type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export type PagingOptions<Item> = {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  emptyView: ReactNode;
};

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={COLORS['foreground-muted']}
        className="py-6"
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.fetchNextPage() }}
        className="mt-gap"
      />
    );
  }
  return null;
}

/** Returns the props that make a FlashList or a `PosterGrid` page, refresh and show query states. */
export function usePagedListProps<Item>({ query, skeleton, emptyView }: PagingOptions<Item>) {
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return {
    // A hardware keyboard must be able to scroll rows and skeletons that have no control.
    tabIndex: 0 as const,
    refreshControl,
    onEndReached: handleEndReached,
    onEndReachedThreshold: NEXT_PAGE_THRESHOLD,
    ListEmptyComponent: (
      <QueryView query={query} skeleton={skeleton}>
        {() => emptyView}
      </QueryView>
    ),
    ListFooterComponent: <NextPageStatus query={query} />,
  };
}
