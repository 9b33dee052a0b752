import type { SessionClock } from '@/utils/session/sessionClock';
import { POLL_INTERVAL_RANGE_MS } from '@/utils/settings/settingsStore';

type PollLoop = {
  /** Polls at once, then at each interval. */
  start: () => void;
  /** Also aborts the poll in flight. */
  stop: () => void;
  /** Uses the minimum poll interval for the next poll only. */
  requestEarlyPoll: () => void;
};

type PollLoopOptions = {
  clock: SessionClock;
  getIntervalMs: () => number;
  sendPoll: (signal: AbortSignal) => Promise<void>;
};

/** Runs one poll at a time. The interval counts from a poll's start, so latency adds no delay. */
export function createPollLoop({ clock, getIntervalMs, sendPoll }: PollLoopOptions): PollLoop {
  let abortController: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;
  let startedAtMs = 0;
  let isEarlyPollRequested = false;

  function cancelTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function schedulePoll(): void {
    cancelTimer();
    const intervalMs = isEarlyPollRequested ? POLL_INTERVAL_RANGE_MS.min : getIntervalMs();
    timer = setTimeout(runPoll, Math.max(0, startedAtMs + intervalMs - clock.getTimeMs()));
  }

  function runPoll(): void {
    cancelTimer();
    isEarlyPollRequested = false;
    startedAtMs = clock.getTimeMs();
    abortController = new AbortController();
    const { signal } = abortController;
    void sendPoll(signal).finally(() => {
      if (!signal.aborted) schedulePoll();
    });
  }

  return {
    start: runPoll,
    stop() {
      cancelTimer();
      abortController?.abort();
    },
    requestEarlyPoll() {
      isEarlyPollRequested = true;
      if (timer !== null) schedulePoll();
    },
  };
}
