import { useScrollToTop } from 'expo-router';

const DETACHED_REF = { current: null };

/** Scrolls `scrollRef` to the top when Home's tab is pressed, unless its panel is hidden. */
export function useTabPressScroll(
  scrollRef: Parameters<typeof useScrollToTop>[0],
  isSelected: boolean,
): void {
  useScrollToTop(isSelected ? scrollRef : DETACHED_REF);
}
