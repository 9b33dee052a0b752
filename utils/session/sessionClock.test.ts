import { createSessionClock } from '@/utils/session/sessionClock';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

// jest.setSystemTime moves Date.now but not performance.now, as sleep and a clock change do.
test.each([
  ['runs normally', [], 2000],
  ['is set back', [-HOUR_MS], 2000],
  ['advances during sleep', [HOUR_MS], HOUR_MS + 2000],
  ['advances during sleep and is then set back', [HOUR_MS, -HOUR_MS], HOUR_MS + 2000],
])('measures the elapsed time when the wall clock %s', (_, wallClockStepsMs, expectedMs) => {
  const clock = createSessionClock();
  const startMs = clock.getTimeMs();

  for (const stepMs of wallClockStepsMs) {
    jest.setSystemTime(Date.now() + stepMs);
    clock.getTimeMs();
  }
  jest.advanceTimersByTime(2000);

  expect(clock.getTimeMs() - startMs).toBe(expectedMs);
});
