import fc from 'fast-check';

import { downsampleSegment, splitSegments } from '@/utils/trends/downsample';

const pointsArbitrary = fc
  .array(
    fc.record({
      intervalMs: fc.integer({ min: 1, max: 3000 }),
      value: fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer()),
      isAfterGap: fc.nat(20).map((number) => number === 0),
    }),
    { maxLength: 200, size: 'max' },
  )
  .map((records) => {
    let timeMs = 0;
    return records.map(({ intervalMs, ...point }) => ({
      ...point,
      timeMs: (timeMs += intervalMs),
    }));
  });

function checkProperty(assertProperty) {
  const bucketArbitrary = fc.integer({ min: 1, max: 30_000 });
  fc.assert(fc.property(pointsArbitrary, bucketArbitrary, assertProperty), { seed: 7 });
}

function downsamplePoints(points, bucketMs) {
  return splitSegments(points, Infinity).map((segment) => downsampleSegment(segment, bucketMs));
}

function getExtremesByBucket(points, bucketMs) {
  const extremesByBucket = {};
  for (const { timeMs, value } of points) {
    const bucketIndex = Math.floor(timeMs / bucketMs);
    const [min, max] = extremesByBucket[bucketIndex] ?? [value, value];
    extremesByBucket[bucketIndex] = [Math.min(min, value), Math.max(max, value)];
  }
  return extremesByBucket;
}

test('keeps the minimum and the maximum of each bucket', () => {
  checkProperty((points, bucketMs) => {
    const keptPoints = downsamplePoints(points, bucketMs).flat();

    expect(getExtremesByBucket(keptPoints, bucketMs)).toEqual(
      getExtremesByBucket(points, bucketMs),
    );
  });
});

test('starts a segment exactly at each point after a gap', () => {
  checkProperty((points, bucketMs) => {
    const firstPoints = downsamplePoints(points, bucketMs).map((segment) => segment[0]);

    expect(firstPoints).toEqual(points.filter((point, index) => index === 0 || point.isAfterGap));
  });
});

test('ends a segment exactly at each point before a gap', () => {
  checkProperty((points, bucketMs) => {
    const lastPoints = downsamplePoints(points, bucketMs).map((segment) => segment.at(-1));

    expect(lastPoints).toEqual(points.filter((_, index) => points[index + 1]?.isAfterGap ?? true));
  });
});

test('returns only recorded points, once each and in order', () => {
  checkProperty((points, bucketMs) => {
    const keptPoints = downsamplePoints(points, bucketMs).flat();

    expect(keptPoints).toEqual(points.filter((point) => keptPoints.includes(point)));
  });
});

test('keeps at most two points of a bucket besides the ends of the segment', () => {
  checkProperty((points, bucketMs) => {
    const bucketCount = Object.keys(getExtremesByBucket(points, bucketMs)).length;

    expect(downsampleSegment(points, bucketMs).length).toBeLessThanOrEqual(2 * bucketCount + 2);
  });
});
