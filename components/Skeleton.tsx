import { useEffect } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { COLORS } from '@/lib/theme/tokens';

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.5;
const INFINITE_REPEAT_COUNT = -1;
const FILL_STYLE = { flex: 1, backgroundColor: COLORS.control };

type SkeletonProps = {
  /** Sets the size and the corner radius. */
  className?: string;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({ className = '', style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        INFINITE_REPEAT_COUNT,
        true,
      ),
    );
  }, [opacity]);

  return (
    <View aria-hidden className={`overflow-hidden ${className}`} style={style}>
      <Animated.View style={[FILL_STYLE, pulseStyle]} />
    </View>
  );
}
