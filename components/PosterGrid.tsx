import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Schemas } from '@/lib/api/types';
import { SPACING } from '@/lib/theme/tokens';

import { TitlePoster } from './TitlePoster';
import { useScrollPadding } from './useScrollPadding';

const COLUMN_COUNT = 3;
// FlashList has no column gap, so each cell pads itself by half of one.
const CELL_STYLE = { paddingHorizontal: SPACING.gap / 2 };

type PosterGridProps<Item> = Omit<FlashListProps<Item>, 'data' | 'renderItem'> & {
  items: readonly Item[];
  getTitle: (item: Item) => Schemas['TitleSummary'];
  renderCaption?: (item: Item) => ReactNode;
  /** Replaces opening the title page. */
  onPressItem?: (item: Item) => void;
  isItemSelected?: (item: Item) => boolean;
};

/** Pads the view that FlashList positions, so that a cell needs no second one. */
function GridCell({ ref, style, onLayout, children }: ViewProps & { ref: Ref<View> }) {
  return (
    <View ref={ref} className="gap-1.5 pb-gap" style={[CELL_STYLE, style]} onLayout={onLayout}>
      {children}
    </View>
  );
}

/** A virtualized grid that fills a non-scrolling `ScreenLayout`. */
export function PosterGrid<Item>({
  items,
  getTitle,
  renderCaption,
  onPressItem,
  isItemSelected,
  ...listProps
}: PosterGridProps<Item>) {
  const scrollPadding = useScrollPadding();
  // FlashList renders every cell again when `renderItem` changes.
  const renderCell = useCallback(
    ({ item }: ListRenderItemInfo<Item>) => (
      <>
        <TitlePoster
          title={getTitle(item)}
          onPress={onPressItem && (() => onPressItem(item))}
          isSelected={isItemSelected?.(item)}
        />
        {renderCaption?.(item)}
      </>
    ),
    [getTitle, renderCaption, onPressItem, isItemSelected],
  );

  return (
    <View className="-mx-gutter flex-1">
      <FlashList
        data={items}
        numColumns={COLUMN_COUNT}
        keyExtractor={(item) => getTitle(item).id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Anchoring would scroll to follow the first visible item when the sort order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          flexGrow: 1,
          ...scrollPadding,
          paddingHorizontal: SPACING.gutter - CELL_STYLE.paddingHorizontal,
        }}
        ListHeaderComponentStyle={CELL_STYLE}
        ListFooterComponentStyle={CELL_STYLE}
        CellRendererComponent={GridCell}
        renderItem={renderCell}
        {...listProps}
      />
    </View>
  );
}
