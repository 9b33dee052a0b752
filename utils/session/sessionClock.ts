// Date.now has a resolution of 1 ms, so the two clocks never advance by exactly the same amount.
const CLOCK_JITTER_MS = 5;

/** Measures durations. Its time never decreases and includes the time that the phone slept. */
export type SessionClock = { getTimeMs: () => number };

/**
 * `performance.now` stops while the phone sleeps, and `Date.now` can be set back. This clock follows
 * the first and adds each interval by which the second advanced further.
 */
export function createSessionClock(): SessionClock {
  let previousOffsetMs = Date.now() - performance.now();
  let sleepDurationMs = 0;

  return {
    getTimeMs() {
      const monotonicTimeMs = performance.now();
      const offsetMs = Date.now() - monotonicTimeMs;
      const offsetChangeMs = offsetMs - previousOffsetMs;
      if (offsetChangeMs > CLOCK_JITTER_MS) sleepDurationMs += offsetChangeMs;
      previousOffsetMs = offsetMs;
      return monotonicTimeMs + sleepDurationMs;
    },
  };
}
