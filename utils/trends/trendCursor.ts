import { isInRange } from '@/utils/trends/timeAxis';
import type { TrendFrame } from '@/utils/trends/trendFrame';
import { findFirstIndexFrom, type TrendPoint, type TrendSeries } from '@/utils/trends/trendSeries';
import { MISSING_READING, type VariableReading } from '@/utils/variables/variableReading';

/** In a gap, the cursor snaps only to a sample within this fraction of the time axis. */
const GAP_SNAP_FRACTION = 0.02;

/**
 * The time of the sample nearest to `fraction` of the time axis. Inside a gap of all series it is
 * the time at `fraction` itself, for which no series has a sample.
 */
export function snapCursor(frame: TrendFrame, fraction: number): number {
  const { startMs, endMs } = frame.timeRange;
  const timeMs = startMs + Math.min(1, Math.max(0, fraction)) * (endMs - startMs);
  const snapDistanceMs = GAP_SNAP_FRACTION * (endMs - startMs);

  return findNearestTime(frame, timeMs, (points) => {
    const nextIndex = findFirstIndexFrom(points, timeMs);
    const isOnLine = points[nextIndex]?.isAfterGap === false;
    return [points[nextIndex - 1], points[nextIndex]].filter(
      (point) => point && (isOnLine || Math.abs(point.timeMs - timeMs) <= snapDistanceMs),
    );
  });
}

/** The time of the adjacent sample of any series, or `timeMs` if the window has none. */
export function stepCursor(
  frame: TrendFrame,
  timeMs: number,
  direction: 'previous' | 'next',
): number {
  return findNearestTime(frame, timeMs, (points) => [
    direction === 'previous'
      ? points[findFirstIndexFrom(points, timeMs) - 1]
      : points[findFirstIndexFrom(points, timeMs + 1)],
  ]);
}

/** The sample recorded exactly at `timeMs`, from the full series rather than the downsampled one. */
export function getRecordedReading(series: TrendSeries, timeMs: number): VariableReading {
  const point = series.points[findFirstIndexFrom(series.points, timeMs)];
  return point?.timeMs === timeMs ? { ...MISSING_READING, value: point.value } : MISSING_READING;
}

function findNearestTime(
  frame: TrendFrame,
  timeMs: number,
  getCandidates: (points: readonly TrendPoint[]) => (TrendPoint | undefined)[],
): number {
  const candidateTimesMs = frame.subplots
    .flatMap(({ lines }) => lines)
    .flatMap(({ series }) => getCandidates(series.points))
    .flatMap((point) => (point && isInRange(frame.timeRange, point.timeMs) ? [point.timeMs] : []));
  candidateTimesMs.sort((first, second) => Math.abs(first - timeMs) - Math.abs(second - timeMs));
  return candidateTimesMs[0] ?? timeMs;
}
