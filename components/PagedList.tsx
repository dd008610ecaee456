import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { isUnavailableError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';
import { useScrollPadding } from './useScrollPadding';

/** In viewport heights from the end of the list. */
const NEXT_PAGE_THRESHOLD = 1;

type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> & {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  /** Defaults to `query.data`. Pass it to filter the items or overlay pending edits. */
  items?: readonly Item[];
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

/**
 * Renders a query from `createPagedQueryOptions` in a non-scrolling `ScreenLayout`.
 * `ListHeaderComponent` stays mounted in every state.
 */
export function PagedList<Item>({
  query,
  items = query.data ?? [],
  skeleton,
  emptyView,
  ...listProps
}: PagedListProps<Item>) {
  const scrollPadding = useScrollPadding();
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <View className="-mx-gutter flex-1">
      <FlashList
        data={isUnavailableError(query.error) ? [] : items}
        contentContainerStyle={scrollPadding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Anchoring would leave the items that a refresh prepends above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReached={handleEndReached}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
        ListEmptyComponent={
          <QueryView query={query} skeleton={skeleton}>
            {() => emptyView}
          </QueryView>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        {...listProps}
      />
    </View>
  );
}
