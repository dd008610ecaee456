import { useMemo } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  useReorderableDrag,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { Icon } from '@/components/Icon';
import { playSelectionHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface DragHandleProps {
  name: string;
  index: number;
  /** Called by the screen-reader actions. */
  onMove: (event: ReorderableListReorderEvent) => void;
}

/** Starts dragging its row as soon as it is touched. */
export function DragHandle({ name, index, onMove }: DragHandleProps) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const touchGesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onBegin(() => {
          startDrag();
          playSelectionHaptic();
        }),
    [startDrag],
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    onMove({ from: index, to: nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1 });
  }

  return (
    <GestureDetector gesture={touchGesture}>
      <View
        accessible
        role="button"
        aria-label={t('customLists.item.reorder', { name, position: index + 1 })}
        accessibilityActions={[
          { name: 'moveUp', label: t('customLists.item.moveUp') },
          { name: 'moveDown', label: t('customLists.item.moveDown') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        className="w-touch items-center justify-center self-stretch"
      >
        <Icon name="reorder-three-outline" size={24} color="foreground-subtle" />
      </View>
    </GestureDetector>
  );
}
