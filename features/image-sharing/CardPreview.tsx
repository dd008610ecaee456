import { useState, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/lib/theme/tokens';

/** Fixed, so that the shared image has the same layout on every phone. */
const CARD_WIDTH = 350;
/** Leaves room for the sheet's heading and its button on the smallest phones. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

/** Scales `children` down to fit the screen. Their layout, which a capture reads, keeps its size. */
export function CardPreview({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const maxWidth = width - 2 * SPACING.gutter;
  const maxHeight = height * MAX_WINDOW_HEIGHT_FRACTION;
  const [cardHeight, setCardHeight] = useState(maxHeight);
  const scale = Math.min(maxWidth / CARD_WIDTH, maxHeight / cardHeight, 1);

  return (
    <View className="mt-1 items-center overflow-hidden" style={{ height: cardHeight * scale }}>
      {/* The corners are rounded outside the card, so the image has no transparent pixels. */}
      <View
        className="absolute overflow-hidden rounded-card border border-outline"
        style={{ width: CARD_WIDTH, transform: [{ scale }], transformOrigin: 'top' }}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}
