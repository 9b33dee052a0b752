import type { Menu } from '@/utils/menu/menu';
import { addMenuOptions } from '@/utils/panel/panelLayout';
import type { VariableDefinition } from '@/utils/variables/variable';
import { isLive, type VariableReading } from '@/utils/variables/variableReading';

export const MAX_POINT_COUNT = 900;

// A poll interval is at most 10 s and a response that takes over 5 s is stale, so two consecutive
// samples are further apart only if the phone's clock jumped or the process was suspended.
const MAX_SAMPLE_INTERVAL_MS = 16_000;

export type TrendPoint = {
  /** Phone clock. */
  timeMs: number;
  /** A boolean is 0 or 1. */
  value: number;
  /** True if no line may join this point to the previous one. */
  isAfterGap: boolean;
};

/** Immutable, so that a paused snapshot is unaffected when the buffer rolls over. */
export type TrendSeries = {
  definition: VariableDefinition;
  /** Index into the theme's `seriesColors`. */
  colorIndex: number;
  /** The newest `MAX_POINT_COUNT` points, in strictly ascending order of `timeMs`. */
  points: readonly TrendPoint[];
  /** True if a gap began after the last point. */
  hasOpenGap: boolean;
};

export function createSeries(definition: VariableDefinition, colorIndex: number): TrendSeries {
  return { definition, colorIndex, points: [], hasOpenGap: true };
}

export function recordGap(series: TrendSeries): TrendSeries {
  return { ...series, hasOpenGap: true };
}

export function recordReading(
  series: TrendSeries,
  reading: VariableReading,
  timeMs: number,
): TrendSeries {
  if (!isLive(reading)) return recordGap(series);

  const intervalMs = timeMs - (series.points.at(-1)?.timeMs ?? -Infinity);
  // A clock correction that is too small for the store to detect must not break the sort order.
  if (intervalMs <= 0) return series;

  const isAfterGap = series.hasOpenGap || intervalMs > MAX_SAMPLE_INTERVAL_MS;
  const points = series.points.slice(1 - MAX_POINT_COUNT);
  points.push({ timeMs, value: Number(reading.value), isAfterGap });
  return { ...series, points, hasOpenGap: false };
}

/** The panel's enum has no labels of its own, and it can be trended before the menu arrives. */
export function addEnumLabels(allSeries: readonly TrendSeries[], menu: Menu | null): TrendSeries[] {
  return allSeries.map((series) => ({
    ...series,
    definition: addMenuOptions(series.definition, menu),
  }));
}

/** Binary search for the first point at or after `timeMs`; `points.length` if there is none. */
export function findFirstIndexFrom(points: readonly TrendPoint[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const point = points[middleIndex];
    if (point && point.timeMs < timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
