import { useWindowDimensions } from 'react-native';

/** In points at the default text size. Below it, long words break inside side-by-side columns. */
const MIN_MULTI_COLUMN_WIDTH = 280;

/** Returns true when the system text size requires stacking columns of text in this window. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_MULTI_COLUMN_WIDTH;
}
