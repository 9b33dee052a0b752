import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CursorOverlay } from '@/components/trends/CursorOverlay';
import { LegendRow } from '@/components/trends/LegendRow';
import { SubplotCanvas } from '@/components/trends/SubplotCanvas';
import { ValueAxisLabels } from '@/components/trends/ValueAxisLabels';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/utils/theme/tokens';
import type { ChartLayout } from '@/utils/trends/chartLayout';
import type { Subplot, TrendFrame } from '@/utils/trends/trendFrame';

type TrendSubplotProps = {
  frame: TrendFrame;
  subplot: Subplot;
  layout: ChartLayout;
  cursorTimeMs: number | null;
};

/** One unit group: its legend, value axis, lines and its part of the cursor. */
export function TrendSubplot({
  frame,
  subplot,
  layout,
  cursorTimeMs,
}: TrendSubplotProps): ReactElement {
  const theme = useTheme();
  const { plotLeft, plotWidth, sideLegendWidth } = layout;
  const hasSideLegend = sideLegendWidth > 0;
  const isEmpty = subplot.lines.every(({ segments }) => segments.length === 0);
  const plotStyle = { width: plotLeft + plotWidth, height: layout.getPlotHeight(subplot) };

  return (
    <View style={hasSideLegend && styles.sideBySide}>
      {hasSideLegend && (
        <View style={[styles.divider, { backgroundColor: theme.colors.background }]} />
      )}
      <View style={hasSideLegend && [styles.sideLegend, { width: sideLegendWidth }]}>
        {subplot.lines.map(({ series }) => (
          <LegendRow
            key={series.definition.id}
            series={series}
            cursorTimeMs={cursorTimeMs}
            minHeight={layout.legendRowHeight}
          />
        ))}
      </View>
      <View aria-hidden style={[styles.plot, plotStyle]}>
        <SubplotCanvas frame={frame} subplot={subplot} layout={layout} theme={theme} />
        {isEmpty ? (
          <Text size="caption" color="textMuted">
            No samples in this window
          </Text>
        ) : (
          <ValueAxisLabels subplot={subplot} layout={layout} />
        )}
        {cursorTimeMs !== null && (
          <CursorOverlay
            timeMs={cursorTimeMs}
            timeRange={frame.timeRange}
            subplot={subplot}
            layout={layout}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'center' },
  divider: { position: 'absolute', top: -1, left: -SPACING.md, right: -SPACING.md, height: 2 },
  sideLegend: { paddingLeft: SPACING.lg },
  plot: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
