import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { isUnavailableError } from '@/lib/api/ApiError';

import { usePagedListProps, type PagingOptions } from './usePagedListProps';
import { useScrollPadding } from './useScrollPadding';

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> &
  PagingOptions<Item> & {
    ref?: Ref<FlashListRef<Item>>;
    /** Defaults to `query.data`. Pass it to filter the items or overlay pending edits. */
    items?: readonly Item[];
  };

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
  const pagedListProps = usePagedListProps({ query, skeleton, emptyView });

  return (
    <View className="-mx-gutter flex-1">
      <FlashList
        data={isUnavailableError(query.error) ? [] : items}
        contentContainerStyle={{ flexGrow: 1, ...scrollPadding }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Anchoring would leave the items that a refresh prepends above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        {...pagedListProps}
        {...listProps}
      />
    </View>
  );
}
