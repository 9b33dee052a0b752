import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/utils/theme/tokens';
import { createYScale, type ChartLayout } from '@/utils/trends/chartLayout';
import { getSeriesColor } from '@/utils/trends/seriesColor';
import { getTimeFraction, type TimeRange } from '@/utils/trends/timeAxis';
import { getRecordedReading } from '@/utils/trends/trendCursor';
import type { Subplot } from '@/utils/trends/trendFrame';

const CURSOR_WIDTH = 1;
const DOT_SIZE = 12;

type CursorOverlayProps = {
  timeMs: number;
  timeRange: TimeRange;
  subplot: Subplot;
  layout: ChartLayout;
};

/** Plain views above the canvas, so that the cursor moves without a Skia redraw. */
export function CursorOverlay({
  timeMs,
  timeRange,
  subplot,
  layout,
}: CursorOverlayProps): ReactElement {
  const theme = useTheme();
  const x = layout.plotLeft + getTimeFraction(timeRange, timeMs) * layout.plotWidth;
  const getY = createYScale(layout, subplot);

  return (
    <>
      <View
        style={[styles.line, { left: x - CURSOR_WIDTH / 2, backgroundColor: theme.colors.text }]}
      />
      {subplot.lines.map(({ series }) => {
        const { value } = getRecordedReading(series, timeMs);
        if (typeof value !== 'number') return null;
        const dotStyle = {
          left: x - DOT_SIZE / 2,
          top: getY(subplot.axis.getFraction(value)) - DOT_SIZE / 2,
          backgroundColor: getSeriesColor(theme, series.colorIndex),
          borderColor: theme.colors.surface,
        };
        return <View key={series.definition.id} style={[styles.dot, dotStyle]} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: CURSOR_WIDTH },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
