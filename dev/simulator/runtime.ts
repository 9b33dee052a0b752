import { clampValue } from '@/dev/simulator/model/dynamics';
import type { Random } from '@/dev/simulator/random';
import { STEP_DURATION_MS, type Turbine, type TurbineSnapshot } from '@/dev/simulator/turbine';

export type Runtime = { getSnapshot: () => TurbineSnapshot };

// Bounds the work of one request after the system clock jumps or the computer resumes from sleep.
const MAX_PENDING_STEP_COUNT = 3600;

/**
 * Runs the turbine's pending steps on each read, so the simulator needs no timer, and adds the
 * measurements of the controller's operating system.
 */
export function createRuntime(turbine: Turbine, random: Random): Runtime {
  let stepTimeMs = Date.now();
  let uptimeSeconds = 0;
  let snapshot = createSnapshot();

  function createSnapshot(): TurbineSnapshot {
    const { measurements, alarms } = turbine.runStep(stepTimeMs);
    return {
      alarms,
      measurements: {
        ...measurements,
        'SYS.CpuLoad': 34 + random.getNormal(2),
        'SYS.MemUsed': 187 + random.getNormal(0.3),
        'SYS.CycleTime': 10 + random.getNormal(0.02),
        'SYS.Uptime': uptimeSeconds,
      },
    };
  }

  return {
    getSnapshot() {
      const nowMs = Date.now();
      const earliestTimeMs = nowMs - MAX_PENDING_STEP_COUNT * STEP_DURATION_MS;
      stepTimeMs = clampValue(stepTimeMs, earliestTimeMs, nowMs);
      while (stepTimeMs + STEP_DURATION_MS <= nowMs) {
        stepTimeMs += STEP_DURATION_MS;
        uptimeSeconds += 1;
        snapshot = createSnapshot();
      }
      return snapshot;
    },
  };
}
