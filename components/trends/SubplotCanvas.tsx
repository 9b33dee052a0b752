import { DashPathEffect, Line } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { CartesianChart, type ChartBounds } from 'victory-native';

import { SeriesLine } from '@/components/trends/SeriesLine';
import { SPACING, type Theme } from '@/utils/theme/tokens';
import { getVisibleTicks, type ChartLayout } from '@/utils/trends/chartLayout';
import { getSeriesColor } from '@/utils/trends/seriesColor';
import { getTimeFraction } from '@/utils/trends/timeAxis';
import type { Subplot, TrendFrame } from '@/utils/trends/trendFrame';

const MARKER_DASH_INTERVALS = [4, 4];
const MARKER_LINE_WIDTH = 1.5;
const GRID_LINE_WIDTH = 1;
/** Room for the half of the newest point that extends beyond the time axis. */
const RIGHT_PADDING = SPACING.xs;

// CartesianChart expects all series to share their times, which they do not after downsampling, and
// it rebuilds its scales whenever one of these props changes. So they are constants that only span
// the plot, and each SeriesLine maps its own points.
const PLOT_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];
const Y_KEYS: 'y'[] = ['y'];
const Y_AXES = [{ tickCount: 0 }];

type SubplotCanvasProps = {
  frame: TrendFrame;
  subplot: Subplot;
  layout: ChartLayout;
  theme: Theme;
};

/** The grid, markers and lines. It is memoised and has no cursor prop, so a drag rebuilds no path. */
export const SubplotCanvas = memo(function SubplotCanvas({
  frame,
  subplot,
  layout,
  theme,
}: SubplotCanvasProps): ReactElement {
  const { axis, lines } = subplot;
  const inset = layout.labelHeight / 2;
  const padding = useMemo(() => ({ top: inset, bottom: inset, right: RIGHT_PADDING }), [inset]);
  const size = { width: layout.plotWidth + RIGHT_PADDING, height: layout.getPlotHeight(subplot) };

  function renderPlot({ left, right, top, bottom }: ChartBounds): ReactElement {
    const getX = (timeMs: number) =>
      left + getTimeFraction(frame.timeRange, timeMs) * (right - left);
    const getY = (fraction: number) => bottom - fraction * (bottom - top);
    return (
      <>
        {getVisibleTicks(layout, subplot).map(({ fraction }) => (
          <Line
            key={fraction}
            p1={{ x: left, y: getY(fraction) }}
            p2={{ x: right, y: getY(fraction) }}
            color={theme.colors.surfaceMuted}
            strokeWidth={GRID_LINE_WIDTH}
          />
        ))}
        {frame.markers.map(({ timeMs }, index) => (
          <Line
            key={index}
            p1={{ x: getX(timeMs), y: top }}
            p2={{ x: getX(timeMs), y: bottom }}
            color={theme.colors.warning}
            strokeWidth={MARKER_LINE_WIDTH}
          >
            <DashPathEffect intervals={MARKER_DASH_INTERVALS} />
          </Line>
        ))}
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
      </>
    );
  }

  return (
    <CartesianChart
      data={PLOT_CORNERS}
      xKey="x"
      yKeys={Y_KEYS}
      yAxis={Y_AXES}
      padding={padding}
      explicitSize={size}
      // Children are clipped to chartBounds, which would halve a line along the lowest tick.
      renderOutside={({ chartBounds }) => renderPlot(chartBounds)}
    >
      {() => null}
    </CartesianChart>
  );
});
