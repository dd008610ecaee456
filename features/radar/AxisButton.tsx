import { router } from 'expo-router';
import { View, type ViewProps } from 'react-native';

import { Touchable } from '@/components/Touchable';

import type { GenreRatings, Radar } from './computeRadar';
import { useRadarLabels } from './useRadarLabels';

export interface ChartProps {
  radar: Radar;
  /** For a shared image: the chart neither animates in nor responds to presses. */
  isStatic?: boolean;
}

type AxisButtonProps = Pick<ViewProps, 'children' | 'className' | 'style'> &
  Pick<ChartProps, 'isStatic'> & { axis: GenreRatings };

/** Opens the genre's rated titles. Its label is the text equivalent of the axis. */
export function AxisButton({ axis, isStatic, ...viewProps }: AxisButtonProps) {
  const { getAxisLabels } = useRadarLabels();

  if (isStatic) return <View {...viewProps} />;
  return (
    <Touchable
      aria-label={getAxisLabels(axis).description}
      onPress={() => router.push(`/lists/radar/${axis.genre}`)}
      {...viewProps}
    />
  );
}
