import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';

import { COLORS, type ColorName } from '@/lib/theme/tokens';

const STROKE_WIDTH_FRACTION = 0.07;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  progress: SharedValue<number>;
  size: number;
  color: ColorName;
  /** Read by screen readers instead of `children`. */
  label: string;
  children: ReactNode;
}

export function ProgressRing({ progress, size, color, label, children }: ProgressRingProps) {
  const center = size / 2;
  const strokeWidth = size * STROKE_WIDTH_FRACTION;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size}>
        <G transform={`rotate(-90 ${center} ${center})`}>
          <Circle {...circleProps} stroke={COLORS.track} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={COLORS[color]}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
