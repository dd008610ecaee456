import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In viewports. Every mounted row reacts to each frame of a drag, so the window starts small. */
const MIN_WINDOW_SIZE = 5;
const MAX_WINDOW_SIZE = 31;
/** An estimate for the smallest screens. */
const ROWS_PER_VIEWPORT = 5;

/**
 * Returns `ReorderableList` props that widen the render window as a row is dragged away from its
 * index. The list would otherwise unmount the dragged row during a long auto-scroll.
 */
export function useDragWindow() {
  const [draggedViewportCount, setDraggedViewportCount] = useState(0);
  const startIndex = useSharedValue(0);

  const onDragStart = useCallback(
    ({ index }: { index: number }) => {
      'worklet';
      startIndex.set(index);
    },
    [startIndex],
  );
  const onIndexChange = useCallback(
    ({ index }: { index: number }) => {
      'worklet';
      const rowCount = Math.abs(index - startIndex.get());
      scheduleOnRN(setDraggedViewportCount, Math.floor(rowCount / ROWS_PER_VIEWPORT));
    },
    [startIndex],
  );
  const onDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setDraggedViewportCount, 0);
  }, []);

  // The window extends equally above and below the viewport.
  const windowSize = Math.min(MIN_WINDOW_SIZE + 2 * draggedViewportCount, MAX_WINDOW_SIZE);
  return { windowSize, onDragStart, onIndexChange, onDragEnd };
}
