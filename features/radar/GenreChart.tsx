import { useWindowDimensions, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/api/generated/limits';

import { AxisButton, type ChartProps } from './AxisButton';
import { RadarChart } from './RadarChart';
import { useRadarLabels } from './useRadarLabels';

const MIN_POLYGON_AXIS_COUNT = 3;
/** Larger labels do not fit around the polygon. */
const MAX_POLYGON_FONT_SCALE = 1.4;

function GenreBars({ radar, isStatic }: ChartProps) {
  const { getAxisLabels } = useRadarLabels();

  return (
    <View>
      {radar.axes.map((axis) => {
        const { genre, score } = getAxisLabels(axis);
        const color = radar.topAxes.includes(axis) ? 'accent' : 'foreground-muted';
        return (
          <AxisButton key={axis.genre} axis={axis} isStatic={isStatic} className="gap-2 py-3">
            <View className="flex-row items-center gap-gap">
              <Text variant="rowTitle" className="flex-1">
                {genre}
              </Text>
              <Text hasTabularDigits variant="section" color={color}>
                {score}
              </Text>
            </View>
            <ProgressBar progress={axis.exactMean / LIMITS.score.max} label={genre} color={color} />
          </AxisButton>
        );
      })}
    </View>
  );
}

export function GenreChart(chartProps: ChartProps) {
  const { fontScale } = useWindowDimensions();
  const isPolygon =
    chartProps.radar.axes.length >= MIN_POLYGON_AXIS_COUNT && fontScale <= MAX_POLYGON_FONT_SCALE;

  return isPolygon ? <RadarChart {...chartProps} /> : <GenreBars {...chartProps} />;
}
