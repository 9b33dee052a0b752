import dayjs from 'dayjs';

import { formatClockTime } from '@/utils/text/formatClockTime';
import type { AxisTick } from '@/utils/trends/valueAxis';

const MINUTE_MS = 60_000;
const TICK_STEPS_MS = [10, 15, 20, 30, 60, 120, 180, 300].map((seconds) => seconds * 1000);
const FALLBACK_TICK_STEP_MS = 10 * MINUTE_MS;

/** Phone clock; both ends are inclusive. */
export type TimeRange = { startMs: number; endMs: number };

export function createTimeRange(endMs: number, windowMinutes: number): TimeRange {
  return { startMs: endMs - windowMinutes * MINUTE_MS, endMs };
}

export function isInRange({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return timeMs >= startMs && timeMs <= endMs;
}

/** Maps `timeMs` to its position: 0 at the left edge and 1 at the right edge. */
export function getTimeFraction({ startMs, endMs }: TimeRange, timeMs: number): number {
  return (timeMs - startMs) / (endMs - startMs);
}

/** Ticks at round clock times that divide `range` into at most `maxIntervalCount` intervals. */
export function createTimeTicks(range: TimeRange, maxIntervalCount: number): AxisTick[] {
  const minStepMs = (range.endMs - range.startMs) / maxIntervalCount;
  const stepMs = TICK_STEPS_MS.find((candidate) => candidate >= minStepMs) ?? FALLBACK_TICK_STEP_MS;
  const firstTickMs = Math.ceil(range.startMs / stepMs) * stepMs;

  const ticks: AxisTick[] = [];
  for (let timeMs = firstTickMs; timeMs <= range.endMs; timeMs += stepMs) {
    ticks.push({
      fraction: getTimeFraction(range, timeMs),
      label: stepMs < MINUTE_MS ? formatClockTime(timeMs) : dayjs(timeMs).format('HH:mm'),
    });
  }
  return ticks;
}
