import type { Turbine, TurbineSnapshot } from '@/dev/simulator/turbine';

/** One snapshot for each row of a measurements file. */
export type Recording = TurbineSnapshot[];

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
