import { startTransition, useCallback, useLayoutEffect, useOptimistic, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems, type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { reorderListMutation } from '@/features/lists/mutations';
import { saveEdit } from '@/features/mutations/saveEdit';
import type { Schemas } from '@/lib/api/types';
import { playToggleHaptic } from '@/lib/device/haptics';
import { translate } from '@/lib/i18n/translate';

/** A dropped row must render at its new index at once, while the queue is still storing the order. */
export function useItemOrder(listId: string, items: Schemas['ListItem'][]) {
  const [orderedItems, setOrderedItems] = useOptimistic(items);
  // Keeps `moveItem` stable, so that an edit of one item does not render every row.
  const itemsRef = useRef(orderedItems);
  useLayoutEffect(() => {
    itemsRef.current = orderedItems;
  }, [orderedItems]);

  const moveItem = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => {
      if (from === to || !itemsRef.current[from] || !itemsRef.current[to]) return;

      const movedItems = reorderItems(itemsRef.current, from, to);
      const titleIds = movedItems.map((item) => item.titleId);
      playToggleHaptic();
      AccessibilityInfo.announceForAccessibility(
        translate('customLists.item.moved', { position: to + 1 }),
      );
      startTransition(async () => {
        setOrderedItems(movedItems);
        await saveEdit(reorderListMutation, { listId, titleIds });
      });
    },
    [listId, setOrderedItems],
  );

  return { orderedItems, moveItem };
}
