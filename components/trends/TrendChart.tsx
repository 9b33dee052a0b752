import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { ChartStatus } from '@/components/trends/ChartStatus';
import { CursorSurface } from '@/components/trends/CursorSurface';
import { MarkerCaption } from '@/components/trends/MarkerCaption';
import { TimeAxisLabels } from '@/components/trends/TimeAxisLabels';
import { TrendSubplot } from '@/components/trends/TrendSubplot';
import { Card } from '@/components/ui/Card';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { useTrendCursor } from '@/hooks/useTrendCursor';
import { useTrendFrame } from '@/hooks/useTrendFrame';
import { useTrendedVariableIds } from '@/hooks/useTrendSelection';
import { SPACING } from '@/utils/theme/tokens';
import { createChartLayout, getMaxPlotWidth } from '@/utils/trends/chartLayout';

const HORIZONTAL_PADDING = SPACING.md;
/** On a phone in landscape, more legend rows above the plots would leave them too little height. */
const MAX_TOP_LEGEND_ROW_COUNT = 2;

type TrendChartProps = {
  /** Rendered beside the status, where the screen has no height for a row of controls. */
  controls?: ReactNode;
};

export function TrendChart({ controls }: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const pausedAtMs = useStore(
    useSession().trendStore,
    ({ pausedSnapshot }) => pausedSnapshot?.endTimeMs ?? null,
  );
  const seriesCount = useTrendedVariableIds().length;
  const hasSideLegend = useIsCompactHeight() && seriesCount > MAX_TOP_LEGEND_ROW_COUNT;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(() => {
    const width = Math.max(0, size.width - 2 * HORIZONTAL_PADDING);
    return { width, height: size.height, fontScale, hasSideLegend };
  }, [size, fontScale, hasSideLegend]);

  const frame = useTrendFrame(getMaxPlotWidth(viewport));
  const layout = useMemo(() => createChartLayout(frame.subplots, viewport), [frame, viewport]);
  const cursor = useTrendCursor(frame);

  function moveCursor(x: number): void {
    cursor.moveToFraction((x - HORIZONTAL_PADDING - layout.plotLeft) / layout.plotWidth);
  }

  // With large text, the caption can take most of the height, so it scrolls with the subplots.
  const caption = (
    <MarkerCaption markers={frame.markers} timeMs={cursor.timeMs ?? frame.timeRange.endMs} />
  );

  return (
    <Card style={styles.card}>
      <View
        style={[styles.header, pausedAtMs !== null && { backgroundColor: colors.warningSurface }]}
      >
        <ChartStatus cursor={cursor} pausedAtMs={pausedAtMs} />
        {controls}
      </View>
      {!hasLargeText && caption}
      <ScrollView
        testID="trend-viewport"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        {hasLargeText && caption}
        <CursorSurface onMove={moveCursor} style={styles.subplots}>
          {layout.plotWidth > 0 &&
            frame.subplots.map((subplot) => (
              <TrendSubplot
                key={subplot.key}
                frame={frame}
                subplot={subplot}
                layout={layout}
                cursorTimeMs={cursor.timeMs}
              />
            ))}
        </CursorSurface>
      </ScrollView>
      <TimeAxisLabels timeRange={frame.timeRange} layout={layout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs },
  subplots: { paddingHorizontal: HORIZONTAL_PADDING },
});
