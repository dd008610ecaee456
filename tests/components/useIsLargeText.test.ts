import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLargeText } from '@/components/useIsLargeText';

it.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 320, fontScale: 1.3, expected: true },
  { width: 390, fontScale: 1.3, expected: false },
  { width: 390, fontScale: 2, expected: true },
])('returns $expected at width=$width and fontScale=$fontScale', ({ expected, ...metrics }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...metrics } });

  expect(renderHook(useIsLargeText).result.current).toBe(expected);
});
