import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { COLORS } from '@/lib/theme/tokens';

import { AxisButton, type ChartProps } from './AxisButton';
import { computeChartLayout, createGridPath, getLabelFrame } from './chartGeometry';
import { ScorePolygon } from './ScorePolygon';
import { useRadarLabels } from './useRadarLabels';

export function RadarChart({ radar: { axes, topAxes }, isStatic }: ChartProps) {
  const { t } = useTranslation();
  const { getAxisLabels } = useRadarLabels();
  const windowWidth = useWindowDimensions().width;
  // A screen that is covered by another one may measure 0.
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const layout = computeChartLayout(measuredWidth || windowWidth);
  const { width, height, radius } = layout;

  return (
    <View
      className="-mx-gap"
      style={{ height }}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
    >
      <View accessible role="img" aria-label={t('radar.chart')}>
        <Svg
          width={width}
          height={height}
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        >
          <Path d={createGridPath(axes.length, radius)} fill="none" stroke={COLORS.outline} />
          <ScorePolygon
            key={axes.length}
            axes={axes}
            radius={radius}
            hasEntryAnimation={!isStatic}
          />
        </Svg>
      </View>
      {axes.map((axis, axisIndex) => {
        const { genre, score } = getAxisLabels(axis);
        return (
          <AxisButton
            key={axis.genre}
            axis={axis}
            isStatic={isStatic}
            className="absolute items-center justify-center"
            style={getLabelFrame(axisIndex, axes.length, layout)}
          >
            {/* One line per word at most, so that a long word shrinks instead of breaking. */}
            <Text
              adjustsFontSizeToFit
              numberOfLines={genre.split(' ').length}
              variant="metadata"
              color="foreground-muted"
              className="text-center"
            >
              {genre}
            </Text>
            <Text
              hasTabularDigits
              variant="label"
              weight="bold"
              color={topAxes.includes(axis) ? 'accent' : 'foreground'}
            >
              {score}
            </Text>
          </AxisButton>
        );
      })}
    </View>
  );
}
