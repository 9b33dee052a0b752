import { useState } from 'react';

import { isInRange } from '@/utils/trends/timeAxis';
import { snapCursor, stepCursor } from '@/utils/trends/trendCursor';
import type { TrendFrame } from '@/utils/trends/trendFrame';

export type TrendCursor = {
  /** Null without a cursor. */
  timeMs: number | null;
  moveToFraction(fraction: number): void;
  /** Without a cursor, `previous` selects the newest sample. */
  moveToSample(direction: 'previous' | 'next'): void;
  clear(): void;
};

/** The cursor is a time, so it stays on its sample as new data arrives, until it leaves the window. */
export function useTrendCursor(frame: TrendFrame): TrendCursor {
  const [timeMs, setTimeMs] = useState<number | null>(null);
  if (timeMs !== null && !isInRange(frame.timeRange, timeMs)) setTimeMs(null);

  return {
    timeMs,
    moveToFraction: (fraction) => setTimeMs(snapCursor(frame, fraction)),
    moveToSample: (direction) =>
      setTimeMs(stepCursor(frame, timeMs ?? frame.timeRange.endMs + 1, direction)),
    clear: () => setTimeMs(null),
  };
}
