import { formatUtcTime } from '@/dev/simulator/replay/csvRows';
import type { Turbine, TurbineSnapshot } from '@/dev/simulator/turbine';

/** One snapshot for each row of a measurements file, with the row's time. */
export type Recording = (TurbineSnapshot & { timeMs: number })[];

/** Rotates `recording` so that it starts at the first row at or after `startTimeMs`. */
export function seekRecording(recording: Recording, startTimeMs: number): Recording {
  const startIndex = recording.findIndex((snapshot) => snapshot.timeMs >= startTimeMs);
  if (startIndex === -1) {
    throw new Error(`The recording has no row at or after ${formatUtcTime(startTimeMs)}`);
  }
  return [...recording.slice(startIndex), ...recording.slice(0, startIndex)];
}

/** Plays one snapshot for each step, and restarts after the last. */
export function createReplay(recording: Recording): Turbine {
  let stepCount = 0;

  return {
    runStep() {
      const snapshot = recording[stepCount % recording.length];
      if (!snapshot) throw new Error('recording is empty; expected at least one snapshot');
      stepCount += 1;
      return snapshot;
    },
  };
}
