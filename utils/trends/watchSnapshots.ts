import type { TrendSnapshot, TrendStore } from '@/utils/trends/trendStore';

// Longer than the default poll interval, so that a healthy connection draws one frame for each poll.
const IDLE_REFRESH_INTERVAL_MS = 1500;

export function takeSnapshot(trendStore: TrendStore): TrendSnapshot {
  const { series, markers, pausedSnapshot } = trendStore.getState();
  return pausedSnapshot ?? { series, markers, endTimeMs: Date.now() };
}

/**
 * Calls `listener` now and after each change of `trendStore`. It also calls it while no poll
 * arrives, because a line that stayed at the right edge would look live. Returns a stop function.
 */
export function watchSnapshots(
  trendStore: TrendStore,
  listener: (snapshot: TrendSnapshot) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishSnapshot(): void {
    trendStore.synchronizeClock();
    clearTimeout(timer);
    timer = setTimeout(publishSnapshot, IDLE_REFRESH_INTERVAL_MS);
    listener(takeSnapshot(trendStore));
  }

  const unsubscribe = trendStore.subscribe(publishSnapshot);
  publishSnapshot();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
