import { DashPathEffect, Line } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { CartesianChart } from 'victory-native';

import { SeriesLine } from '@/components/trends/SeriesLine';
import { SPACING, type Theme } from '@/utils/theme/tokens';
import { getVisibleTicks, type ChartLayout } from '@/utils/trends/chartLayout';
import { getSeriesColor } from '@/utils/trends/seriesColor';
import { getTimeFraction } from '@/utils/trends/timeAxis';
import type { Subplot, TrendFrame } from '@/utils/trends/trendFrame';

const MARKER_DASH_INTERVALS = [4, 4];
const MARKER_LINE_WIDTH = 1.5;
/** Room for the half of the newest point that extends beyond the time axis. */
const RIGHT_PADDING = SPACING.xs;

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
  const verticalPadding = layout.labelHeight / 2;
  // CartesianChart needs one row for each time of any series, but each series keeps different times
  // after downsampling. So `data` only spans the scales, and each SeriesLine maps its own points.
  // The value scale runs from 0 to 1 because CartesianChart would round any other domain outwards.
  const corners = [
    { timeMs: frame.timeRange.startMs, fraction: 0 },
    { timeMs: frame.timeRange.endMs, fraction: 1 },
  ];

  return (
    <CartesianChart
      data={corners}
      xKey="timeMs"
      yKeys={['fraction']}
      explicitSize={{
        width: layout.plotWidth + RIGHT_PADDING,
        height: layout.getPlotHeight(subplot),
      }}
      padding={{ top: verticalPadding, bottom: verticalPadding, right: RIGHT_PADDING }}
      yAxis={[
        {
          domain: [0, 1],
          tickValues: getVisibleTicks(layout, subplot).map(({ fraction }) => fraction),
          tickCount: axis.ticks.length,
          lineColor: theme.colors.surfaceMuted,
          lineWidth: 1,
        },
      ]}
      // The children are clipped to the scales, which would halve a line along the lowest tick.
      renderOutside={({ chartBounds: { left, right, top, bottom } }) =>
        lines.map(({ series, segments }) => (
          <SeriesLine
            key={series.definition.id}
            segments={segments}
            color={getSeriesColor(theme, series.colorIndex)}
            isStepped={axis.isDiscrete}
            getX={(timeMs) => left + getTimeFraction(frame.timeRange, timeMs) * (right - left)}
            getY={(value) => bottom - axis.getFraction(value) * (bottom - top)}
          />
        ))
      }
    >
      {({ xScale, chartBounds }) =>
        frame.markers.map(({ timeMs }, index) => (
          <Line
            key={index}
            p1={{ x: xScale(timeMs), y: chartBounds.top }}
            p2={{ x: xScale(timeMs), y: chartBounds.bottom }}
            color={theme.colors.warning}
            strokeWidth={MARKER_LINE_WIDTH}
          >
            <DashPathEffect intervals={MARKER_DASH_INTERVALS} />
          </Line>
        ))
      }
    </CartesianChart>
  );
});
