import type { TrendPoint } from '@/utils/trends/trendSeries';

/** Consecutive points that one line joins. */
export type Segment = TrendPoint[];

/** Starts a new segment after each gap and after each change of value above `maxValueJump`. */
export function splitSegments(points: readonly TrendPoint[], maxValueJump: number): Segment[] {
  const segments: Segment[] = [];
  let startIndex = 0;
  let previousValue = 0;
  points.forEach(({ value, isAfterGap }, index) => {
    const isJump = value - previousValue > maxValueJump || previousValue - value > maxValueJump;
    if ((isAfterGap || isJump) && index > 0) {
      segments.push(points.slice(startIndex, index));
      startIndex = index;
    }
    previousValue = value;
  });
  if (points.length > 0) segments.push(points.slice(startIndex));
  return segments;
}

/**
 * Keeps both ends of `segment`, and the minimum and the maximum of each bucket. Buckets are
 * multiples of `bucketMs` since the epoch, so the kept points stay the same as the window moves.
 */
export function downsampleSegment(segment: Segment, bucketMs: number): Segment {
  const firstPoint = segment[0];
  const lastPoint = segment.at(-1);
  if (!firstPoint || !lastPoint) return segment;

  const keptPoints = [firstPoint];
  let minPoint = firstPoint;
  let maxPoint = firstPoint;
  let bucketEndMs = getBucketEndMs(firstPoint.timeMs, bucketMs);

  function keepExtremes(): void {
    const isMinFirst = minPoint.timeMs < maxPoint.timeMs;
    const earlierPoint = isMinFirst ? minPoint : maxPoint;
    if (earlierPoint !== firstPoint) keptPoints.push(earlierPoint);
    if (minPoint !== maxPoint) keptPoints.push(isMinFirst ? maxPoint : minPoint);
  }

  segment.forEach((point) => {
    if (point.timeMs >= bucketEndMs) {
      keepExtremes();
      minPoint = point;
      maxPoint = point;
      bucketEndMs = getBucketEndMs(point.timeMs, bucketMs);
    } else if (point.value < minPoint.value) {
      minPoint = point;
    } else if (point.value > maxPoint.value) {
      maxPoint = point;
    }
  });
  keepExtremes();

  if (keptPoints.at(-1) !== lastPoint) keptPoints.push(lastPoint);
  return keptPoints;
}

/** For a step line, whose codes have no order: the extremes of a bucket would omit states. */
export function dropRepeatedValues(segment: Segment): Segment {
  return segment.filter(
    ({ value }, index) => value !== segment[index - 1]?.value || index === segment.length - 1,
  );
}

function getBucketEndMs(timeMs: number, bucketMs: number): number {
  return (Math.floor(timeMs / bucketMs) + 1) * bucketMs;
}
