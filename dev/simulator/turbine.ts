import type { Alarm } from '@/utils/controller/controllerClient';
import type { VariableValue } from '@/utils/variables/variable';

export const RATED_POWER_KW = 2050;

export const STEP_DURATION_MS = 1000;

const DAY_MS = 24 * 60 * 60 * 1000;

/** The values of `WTUR.TurSt`, by label. */
export const OPERATING_STATE = { Stopped: 0, Idle: 1, Starting: 2, Producing: 3 };

/** Keyed by variable id. Null has bad quality. */
export type Measurements = Record<string, VariableValue | null>;

export type ActiveAlarm = Omit<Alarm, 'activatedAt'> & { activatedAtMs: number };

export type TurbineSnapshot = { measurements: Measurements; alarms: ActiveAlarm[] };

/** The data source of a simulator: the model or a replay. */
export type Turbine = {
  /** Advances by `STEP_DURATION_MS`, to `timeMs`. */
  runStep: (timeMs: number) => TurbineSnapshot;
};

/** `WTUR.TotWh.dly` restarts at midnight UTC. */
export function isSameUtcDay(firstTimeMs: number, secondTimeMs: number): boolean {
  return Math.floor(firstTimeMs / DAY_MS) === Math.floor(secondTimeMs / DAY_MS);
}
