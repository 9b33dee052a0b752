import { Canvas, DashPathEffect, Points } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import { SeriesLine } from '@/components/trends/SeriesLine';
import { SPACING, type Theme } from '@/utils/theme/tokens';
import { createYScale, getVisibleTicks, type ChartLayout } from '@/utils/trends/chartLayout';
import { getSeriesColor } from '@/utils/trends/seriesColor';
import { getTimeFraction } from '@/utils/trends/timeAxis';
import type { Subplot, TrendFrame } from '@/utils/trends/trendFrame';

const MARKER_DASH_INTERVALS = [4, 4];
const MARKER_LINE_WIDTH = 1.5;
const GRID_LINE_WIDTH = 1;
/** Room for the half of the newest point that extends beyond the time axis. */
const RIGHT_PADDING = SPACING.xs;

type SubplotCanvasProps = {
  frame: TrendFrame;
  subplot: Subplot;
  layout: ChartLayout;
  theme: Theme;
};

/**
 * The grid, markers and lines. It is memoised and has no cursor prop, so a drag rebuilds no path.
 * victory-native's lines are on a plain canvas, because its CartesianChart expects all series to
 * share their times, which they do not after downsampling.
 */
export const SubplotCanvas = memo(function SubplotCanvas({
  frame,
  subplot,
  layout,
  theme,
}: SubplotCanvasProps): ReactElement {
  const { axis, lines } = subplot;
  const { plotLeft, plotWidth } = layout;
  const height = layout.getPlotHeight(subplot);
  const getX = (timeMs: number) => getTimeFraction(frame.timeRange, timeMs) * plotWidth;
  const getY = createYScale(layout, subplot);

  const gridPoints = getVisibleTicks(layout, subplot).flatMap(({ fraction }) => [
    { x: 0, y: getY(fraction) },
    { x: plotWidth, y: getY(fraction) },
  ]);
  const markerPoints = frame.markers.flatMap(({ timeMs }) => [
    { x: getX(timeMs), y: getY(1) },
    { x: getX(timeMs), y: getY(0) },
  ]);

  return (
    <Canvas
      style={{ position: 'absolute', left: plotLeft, width: plotWidth + RIGHT_PADDING, height }}
    >
      {gridPoints.length > 0 && (
        <Points
          mode="lines"
          points={gridPoints}
          color={theme.colors.surfaceMuted}
          style="stroke"
          strokeWidth={GRID_LINE_WIDTH}
        />
      )}
      {markerPoints.length > 0 && (
        <Points
          mode="lines"
          points={markerPoints}
          color={theme.colors.warning}
          style="stroke"
          strokeWidth={MARKER_LINE_WIDTH}
        >
          <DashPathEffect intervals={MARKER_DASH_INTERVALS} />
        </Points>
      )}
      {lines.map(({ series, segments }) => (
        <SeriesLine
          key={series.definition.id}
          segments={segments}
          color={getSeriesColor(theme, series.colorIndex)}
          isStepped={axis.isDiscrete}
          getX={getX}
          getY={(value) => getY(axis.getFraction(value))}
        />
      ))}
    </Canvas>
  );
});
