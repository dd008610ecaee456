import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { PosterGrid } from '@/components/PosterGrid';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useScrollPadding } from '@/components/useScrollPadding';
import type { Schemas } from '@/lib/api/types';

import { ListItemCaption } from './ListItemCaption';
import { ListItemRow } from './ListItemRow';
import type { ListPreferences } from './listPreferences';

type ListItem = Schemas['ListItem'];

/** In points. Every cell within this distance of the screen renders again on a sort or filter. */
const DRAW_DISTANCE = 150;

interface ListItemsViewProps {
  items: ListItem[];
  layout: ListPreferences['layout'];
  showsAverage: boolean;
  header: ReactElement;
  emptyView: ReactElement;
  onRefresh: () => unknown;
}

function getTitle(item: ListItem) {
  return item.title;
}

function renderRow({ item }: ListRenderItemInfo<ListItem>) {
  return <ListItemRow item={item} />;
}

export function ListItemsView({
  items,
  layout,
  showsAverage,
  header,
  emptyView,
  onRefresh,
}: ListItemsViewProps) {
  const scrollPadding = useScrollPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const renderCaption = useCallback(
    (item: ListItem) => <ListItemCaption item={item} showsAverage={showsAverage} />,
    [showsAverage],
  );
  const listProps = {
    ListHeaderComponent: header,
    ListEmptyComponent: emptyView,
    refreshControl,
    drawDistance: DRAW_DISTANCE,
  };

  if (layout === 'grid') {
    return (
      <PosterGrid items={items} getTitle={getTitle} renderCaption={renderCaption} {...listProps} />
    );
  }
  return (
    <View className="-mx-gutter flex-1">
      <FlashList
        data={items}
        renderItem={renderRow}
        keyExtractor={(item) => item.titleId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={scrollPadding}
        {...listProps}
      />
    </View>
  );
}
