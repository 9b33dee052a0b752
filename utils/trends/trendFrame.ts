import {
  downsampleSegment,
  dropRepeatedValues,
  splitSegments,
  type Segment,
} from '@/utils/trends/downsample';
import { createTimeRange, isInRange, type TimeRange } from '@/utils/trends/timeAxis';
import { findFirstIndexFrom, type TrendSeries } from '@/utils/trends/trendSeries';
import type { TrendSnapshot } from '@/utils/trends/trendStore';
import { groupSeriesByUnit, HALF_TURN_DEGREES, isAngle } from '@/utils/trends/unitGroups';
import { createValueAxis, type ValueAxis } from '@/utils/trends/valueAxis';
import type { WriteMarker } from '@/utils/trends/writeMarker';
import { isNumeric } from '@/utils/variables/variable';

export const LINE_WIDTH = 2;
// A bucket draws one stroke to its minimum and one to its maximum. In a narrower bucket they overlap.
const BUCKET_WIDTH = 2 * LINE_WIDTH;

type TrendLine = { series: TrendSeries; segments: Segment[] };

export type Subplot = { key: string; axis: ValueAxis; lines: TrendLine[] };

/** Everything that the chart draws for one snapshot, except the cursor. */
export type TrendFrame = { timeRange: TimeRange; subplots: Subplot[]; markers: WriteMarker[] };

export function createTrendFrame(
  snapshot: TrendSnapshot,
  windowMinutes: number,
  plotWidth: number,
): TrendFrame {
  const timeRange = createTimeRange(snapshot.endTimeMs, windowMinutes);
  const bucketCount = Math.max(1, plotWidth / BUCKET_WIDTH);
  const bucketMs = Math.ceil((timeRange.endMs - timeRange.startMs) / bucketCount);

  const subplots = groupSeriesByUnit(snapshot.series).map((group) => {
    const lines = group.series.map((series) => ({
      series,
      segments: getVisibleSegments(series, timeRange, bucketMs),
    }));
    const values = lines.flatMap(({ segments }) => segments.flat().map(({ value }) => value));
    return { key: group.key, axis: createValueAxis(group, values), lines };
  });
  const markers = snapshot.markers.filter(({ timeMs }) => isInRange(timeRange, timeMs));
  return { timeRange, subplots, markers };
}

function getVisibleSegments(series: TrendSeries, range: TimeRange, bucketMs: number): Segment[] {
  const { definition, points } = series;
  // The bucket at the left edge is read whole, or its extremes would change with each frame. The
  // point before it lets the line reach that edge.
  const startIndex = findFirstIndexFrom(points, range.startMs - (range.startMs % bucketMs));
  // An angle that changes by over half a turn between two samples has wrapped around.
  const maxValueJump = isAngle(definition) ? HALF_TURN_DEGREES : Infinity;

  return splitSegments(points.slice(Math.max(0, startIndex - 1)), maxValueJump)
    .filter((segment) => segment.some(({ timeMs }) => timeMs >= range.startMs))
    .map((segment) =>
      isNumeric(definition) ? downsampleSegment(segment, bucketMs) : dropRepeatedValues(segment),
    );
}
