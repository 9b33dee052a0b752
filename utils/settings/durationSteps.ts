import {
  POLL_INTERVAL_RANGE_MS,
  REQUEST_TIMEOUT_RANGE_MS,
  type Settings,
} from '@/utils/settings/settingsStore';

export type DurationSetting = 'pollIntervalMs' | 'requestTimeoutMs';
export type StepDirection = 'decrease' | 'increase';

// Steps are longer above 10 s, so that the longest timeout is a few taps away.
const STEPS_MS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 15, 20, 25, 30].map((seconds) => seconds * 1000);

const RANGES_MS = {
  pollIntervalMs: POLL_INTERVAL_RANGE_MS,
  requestTimeoutMs: REQUEST_TIMEOUT_RANGE_MS,
};

/** Returns the adjacent value of `setting`, or its current value at the end of its range. */
export function getNextDurationMs(
  settings: Settings,
  setting: DurationSetting,
  direction: StepDirection,
): number {
  const currentMs = settings[setting];
  const { min, max } = RANGES_MS[setting];
  const stepsMs = STEPS_MS.filter((stepMs) => stepMs >= min && stepMs <= max);
  const nextMs =
    direction === 'increase'
      ? stepsMs.find((stepMs) => stepMs > currentMs)
      : stepsMs.findLast((stepMs) => stepMs < currentMs);
  return nextMs ?? currentMs;
}
