import type { ReactElement } from 'react';
import { Line, Scatter, type PointsArray } from 'victory-native';

import type { Segment } from '@/utils/trends/downsample';
import { LINE_WIDTH } from '@/utils/trends/trendFrame';

/** victory-native ends a line at a point whose `y` is null. */
const SEGMENT_SEPARATOR = { x: 0, xValue: 0, y: null, yValue: null };

type SeriesLineProps = {
  segments: Segment[];
  color: string;
  isStepped: boolean;
  getX: (timeMs: number) => number;
  getY: (value: number) => number;
};

export function SeriesLine({
  segments,
  color,
  isStepped,
  getX,
  getY,
}: SeriesLineProps): ReactElement {
  const linePoints: PointsArray = [];
  const isolatedPoints: PointsArray = [];
  for (const segment of segments) {
    const points = segment.map(({ timeMs, value }) => ({
      x: getX(timeMs),
      xValue: timeMs,
      y: getY(value),
      yValue: value,
    }));
    if (points.length === 1) isolatedPoints.push(...points);
    else linePoints.push(...points, SEGMENT_SEPARATOR);
  }

  return (
    <>
      <Line
        points={linePoints}
        color={color}
        curveType={isStepped ? 'stepAfter' : 'linear'}
        strokeWidth={LINE_WIDTH}
        strokeCap="round"
        strokeJoin="round"
      />
      {isolatedPoints.length > 0 && (
        <Scatter points={isolatedPoints} color={color} radius={LINE_WIDTH} />
      )}
    </>
  );
}
