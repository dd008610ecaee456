import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { COLORS } from '@/lib/theme/tokens';

import { createDotsPath, createPolygonPath, getVertices } from './chartGeometry';
import type { GenreRatings } from './computeRadar';

const TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
const FILL_OPACITY = 0.2;
const OUTLINE_WIDTH = 2.5;
const DOT_DIAMETER = 8;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ScorePolygonProps {
  /** Its length must not change while the component is mounted. */
  axes: GenreRatings[];
  radius: number;
  hasEntryAnimation: boolean;
}

export function ScorePolygon({ axes, radius, hasEntryAnimation }: ScorePolygonProps) {
  const scores = useSharedValue(axes.map((axis) => (hasEntryAnimation ? 0 : axis.exactMean)));

  useEffect(() => {
    const targetScores = axes.map((axis) => axis.exactMean);
    scores.set(withTiming(targetScores, TIMING));
  }, [axes, scores]);

  const polygonProps = useAnimatedProps(() => ({
    d: createPolygonPath(getVertices(scores.get(), radius)),
  }));
  const dotsProps = useAnimatedProps(() => ({
    d: createDotsPath(getVertices(scores.get(), radius)),
  }));

  return (
    <>
      <AnimatedPath
        animatedProps={polygonProps}
        fill={COLORS.accent}
        fillOpacity={FILL_OPACITY}
        stroke={COLORS.accent}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinejoin="round"
      />
      <AnimatedPath
        animatedProps={dotsProps}
        stroke={COLORS.accent}
        strokeWidth={DOT_DIAMETER}
        strokeLinecap="round"
      />
    </>
  );
}
