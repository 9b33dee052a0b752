import { getNextDurationMs } from '@/utils/settings/durationSteps';

test.each([
  ['pollIntervalMs', 1000, 'decrease', 1000],
  ['pollIntervalMs', 1000, 'increase', 2000],
  ['pollIntervalMs', 10_000, 'increase', 10_000],
  ['requestTimeoutMs', 1000, 'decrease', 1000],
  ['requestTimeoutMs', 10_000, 'increase', 15_000],
  ['requestTimeoutMs', 12_000, 'decrease', 10_000],
  ['requestTimeoutMs', 30_000, 'increase', 30_000],
])('steps %s from %d on %s to %d', (setting, currentMs, direction, expectedMs) => {
  expect(getNextDurationMs({ [setting]: currentMs }, setting, direction)).toBe(expectedMs);
});
