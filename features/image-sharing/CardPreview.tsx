import { useState, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Leaves room for the sheet's heading and its button on the smallest phones. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.6;

/** Scales `children` down to fit the screen. Their layout, which a capture reads, keeps its size. */
export function CardPreview({ children }: PropsWithChildren) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [cardHeight, setCardHeight] = useState(0);
  const scale = cardHeight > maxHeight ? maxHeight / cardHeight : 1;

  return (
    <View className="mt-1 overflow-hidden" style={{ maxHeight }}>
      {/* The corners are rounded outside the card, so the image has no transparent pixels. */}
      <View
        className="overflow-hidden rounded-card border border-outline"
        style={{ transform: [{ scale }], transformOrigin: 'top' }}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}
