import { useCallback, useMemo, type ReactElement } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { EmptyView } from '@/components/EmptyView';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

import { removeItem } from './actions';
import { EditableItemRow } from './EditableItemRow';
import { ItemSheet } from './ItemSheet';
import { ListSuggestions } from './ListSuggestions';
import { useDragWindow } from './useDragWindow';
import { useItemOrder } from './useItemOrder';
import { useNoteEditor } from './useNoteEditor';

/** In points. Only vertical movement starts the pan, which leaves iOS its swipe to go back. */
const PAN_ACTIVATION_OFFSET = 4;
/** Fills the tallest phone below the list's heading. */
const INITIAL_ROW_COUNT = 8;
/** Batches are small and frequent, because each blocks the JavaScript thread, where a drag starts. */
const ROWS_PER_BATCH = 2;
const BATCH_INTERVAL_MS = 16;
const CELL_ANIMATIONS = { opacity: 1 };
const CONTENT_STYLE = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap };

interface EditableItemsProps {
  list: Schemas['List'];
  items: Schemas['ListItem'][];
  header: ReactElement;
}

function getItemKey(item: Schemas['ListItem']): string {
  return item.titleId;
}

export function EditableItems({ list, items, header }: EditableItemsProps) {
  const { t } = useTranslation();
  const { orderedItems, moveItem } = useItemOrder(list.id, items);
  const { editedItem, openItem, closeItem } = useNoteEditor(list.id);
  const editedIndex = orderedItems.findIndex((item) => item.titleId === editedItem?.titleId);
  const dragWindowProps = useDragWindow();
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET]),
    [],
  );
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Schemas['ListItem']>) => (
      <EditableItemRow
        listId={list.id}
        item={item}
        index={index}
        isRanked={list.template === 'ranked'}
        onEdit={openItem}
        onMove={moveItem}
      />
    ),
    [list.id, list.template, openItem, moveItem],
  );

  return (
    <View className="-mx-gutter flex-1">
      <ReorderableList
        data={orderedItems}
        keyExtractor={getItemKey}
        renderItem={renderRow}
        onReorder={moveItem}
        panGesture={panGesture}
        shouldUpdateActiveItem
        cellAnimations={CELL_ANIMATIONS}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
        {...dragWindowProps}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyView title={t('customLists.emptyTitle')} message={t('customLists.emptyMessage')} />
        }
        ListFooterComponent={<ListSuggestions list={list} items={orderedItems} />}
      />
      {editedItem && (
        <ItemSheet
          item={editedItem}
          onMoveToTop={() => moveItem({ from: editedIndex, to: 0 })}
          onMoveToBottom={() => moveItem({ from: editedIndex, to: orderedItems.length - 1 })}
          onRemove={(note) => removeItem(list.id, { ...editedItem, note }, editedIndex)}
          onClose={closeItem}
        />
      )}
    </View>
  );
}
