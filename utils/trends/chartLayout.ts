import { FONT_SIZE, MAX_FONT_SCALE, SPACING } from '@/utils/theme/tokens';
import type { Subplot } from '@/utils/trends/trendFrame';

const MAX_UNSCROLLED_SUBPLOT_COUNT = 4;
const MIN_AXIS_LABEL_LENGTH = 4;
const MAX_AXIS_WIDTH_FRACTION = 0.35;
const SIDE_LEGEND_WIDTH_FRACTION = 0.3;

// Sizes at a font scale of 1.
const DIGIT_WIDTH = 0.6 * FONT_SIZE.caption;
const LABEL_HEIGHT = 17;
const LEGEND_ROW_HEIGHT = 22;
const MIN_PLOT_HEIGHT = 2 * LABEL_HEIGHT;
const MIN_SCROLLED_PLOT_HEIGHT = 3 * LABEL_HEIGHT;

/** The area that the subplots share, without the time axis. */
export type ChartViewport = {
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
  const sideLegendWidth = hasSideLegend ? Math.round(width * SIDE_LEGEND_WIDTH_FRACTION) : 0;

  const visibleSubplots = subplots.slice(0, MAX_UNSCROLLED_SUBPLOT_COUNT);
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

/** The axis is inset by half a label at both ends, so that its outer labels fit in the plot. */
export function getPlotY(layout: ChartLayout, subplot: Subplot, fraction: number): number {
  const axisHeight = layout.getPlotHeight(subplot) - layout.labelHeight;
  return layout.labelHeight / 2 + (1 - fraction) * axisHeight;
}
