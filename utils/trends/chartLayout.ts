import { FONT_SIZE, MAX_FONT_SCALE, SPACING } from '@/utils/theme/tokens';
import type { Subplot } from '@/utils/trends/trendFrame';
import { selectTicks, type AxisTick } from '@/utils/trends/valueAxis';

const MIN_VISIBLE_SUBPLOT_COUNT = 4;
const MIN_TICK_COUNT = 2;
const MIN_AXIS_LABEL_LENGTH = 4;
const MAX_AXIS_WIDTH_FRACTION = 0.35;
const MAX_SIDE_LEGEND_WIDTH_FRACTION = 0.4;

// Sizes at a font scale of 1.
const DIGIT_WIDTH = 0.6 * FONT_SIZE.caption;
const LABEL_HEIGHT = 17;
const LEGEND_ROW_HEIGHT = 22;
const SIDE_LEGEND_WIDTH = 216;
const MIN_PLOT_HEIGHT = 30;
const MIN_SCROLLED_PLOT_HEIGHT = 44;
const PREFERRED_SUBPLOT_HEIGHT = 120;

/** The area that the subplots share, without the time axis. */
type ChartViewport = {
  width: number;
  height: number;
  fontScale: number;
  /** Each legend is beside its plot instead of above it, which saves height. */
  hasSideLegend: boolean;
};

export type ChartLayout = {
  digitWidth: number;
  labelHeight: number;
  legendRowHeight: number;
  /** 0 if each legend is above its plot. */
  sideLegendWidth: number;
  /** The same for all subplots, so that they share one time axis. */
  plotLeft: number;
  plotWidth: number;
  getPlotHeight(subplot: Subplot): number;
};

/** An upper bound of `plotWidth` that, unlike `plotWidth`, does not depend on the data. */
export function getMaxPlotWidth(viewport: ChartViewport): number {
  return createChartLayout([], viewport).plotWidth;
}

export function createChartLayout(subplots: Subplot[], viewport: ChartViewport): ChartLayout {
  const { width, height, hasSideLegend } = viewport;
  const fontScale = Math.min(viewport.fontScale, MAX_FONT_SCALE);
  const digitWidth = DIGIT_WIDTH * fontScale;
  const legendRowHeight = LEGEND_ROW_HEIGHT * fontScale;

  // The labels of a discrete axis are words, which are drawn inside the plot.
  const labelLengths = subplots
    .flatMap(({ axis }) => (axis.isDiscrete ? [] : axis.ticks))
    .map(({ label }) => label.length);
  const labelWidth = Math.max(MIN_AXIS_LABEL_LENGTH, ...labelLengths) * digitWidth;
  const plotLeft = Math.ceil(Math.min(labelWidth + SPACING.sm, width * MAX_AXIS_WIDTH_FRACTION));
  const sideLegendWidth = hasSideLegend
    ? Math.floor(Math.min(SIDE_LEGEND_WIDTH * fontScale, width * MAX_SIDE_LEGEND_WIDTH_FRACTION))
    : 0;

  const fittingCount = Math.floor(height / (PREFERRED_SUBPLOT_HEIGHT * fontScale));
  const visibleSubplots = subplots.slice(0, Math.max(MIN_VISIBLE_SUBPLOT_COUNT, fittingCount));
  const isScrolled = subplots.length > visibleSubplots.length;
  // The first legend row of the next subplot stays in view, as the sign that the chart scrolls.
  const legendRowCount = visibleSubplots.flatMap(({ lines }) => lines).length + Number(isScrolled);
  const sharedHeight = (height - legendRowCount * legendRowHeight) / visibleSubplots.length;
  const minHeight = (isScrolled ? MIN_SCROLLED_PLOT_HEIGHT : MIN_PLOT_HEIGHT) * fontScale;

  return {
    digitWidth,
    labelHeight: LABEL_HEIGHT * fontScale,
    legendRowHeight,
    sideLegendWidth,
    plotLeft,
    plotWidth: width - plotLeft - sideLegendWidth,
    getPlotHeight({ lines }) {
      const legendHeight = hasSideLegend ? lines.length * legendRowHeight : 0;
      return Math.floor(Math.max(minHeight, sharedHeight + legendHeight));
    },
  };
}

/** Maps a fraction of the value axis to its distance from the top of the plot. */
export function createYScale(layout: ChartLayout, subplot: Subplot): (fraction: number) => number {
  // A number is centred on its grid line, so the outer ones need half a label beyond the axis.
  const inset = subplot.axis.isDiscrete ? 0 : layout.labelHeight / 2;
  const axisHeight = layout.getPlotHeight(subplot) - 2 * inset;
  return (fraction) => inset + (1 - fraction) * axisHeight;
}

/** The ticks that get a grid line and a label. */
export function getVisibleTicks(layout: ChartLayout, subplot: Subplot): AxisTick[] {
  const spacing = layout.labelHeight + (subplot.axis.isDiscrete ? 0 : SPACING.xs);
  const fittingCount = Math.floor(layout.getPlotHeight(subplot) / spacing);
  return selectTicks(subplot.axis, Math.max(MIN_TICK_COUNT, fittingCount));
}
