import type { SessionClock } from '@/utils/session/sessionClock';

type PausableTimer = {
  /** Starts the timer or continues it. Has no effect while it runs. */
  resume: () => void;
  pause: () => void;
  /** Stops the timer and restores its full duration. */
  reset: () => void;
};

export function createPausableTimer(
  clock: SessionClock,
  durationMs: number,
  onTimeout: () => void,
): PausableTimer {
  let remainingMs = durationMs;
  let run: { timer: ReturnType<typeof setTimeout>; startedAtMs: number } | null = null;

  function pause(): void {
    if (run === null) return;
    clearTimeout(run.timer);
    remainingMs -= clock.getTimeMs() - run.startedAtMs;
    run = null;
  }

  return {
    pause,
    resume() {
      run ??= { timer: setTimeout(onTimeout, remainingMs), startedAtMs: clock.getTimeMs() };
    },
    reset() {
      pause();
      remainingMs = durationMs;
    },
  };
}
