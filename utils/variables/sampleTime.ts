import type { VariablesResponse } from '@/utils/controller/controllerClient';
import type { VariableSample } from '@/utils/variables/variable';

/**
 * One instant on both clocks. Controller clocks are often wrong by hours, so a controller time is
 * only ever subtracted from another controller time.
 */
export type ClockReference = { controllerTimeMs: number; sessionTimeMs: number };

/** `sampledAtMs` is on the session clock; the sample's age is the time since then. */
export type TimedSample = VariableSample & { sampledAtMs: number };

export function getClockReference(
  response: VariablesResponse,
  sentAtMs: number,
  previousReference: ClockReference | null,
): ClockReference {
  const controllerTimeMs =
    response.serverTimeMs ??
    response.samples.reduce(
      (newestMs, sample) => Math.max(newestMs, sample.timestampMs),
      -Infinity,
    );
  // If the controller's time has stopped, a variable that is read for the first time is old too.
  if (controllerTimeMs === previousReference?.controllerTimeMs) return previousReference;
  return { controllerTimeMs, sessionTimeMs: sentAtMs };
}

export function createTimedSample(
  sample: VariableSample,
  reference: ClockReference,
  previousSample: TimedSample | null,
): TimedSample {
  const distanceMs = Math.abs(reference.controllerTimeMs - sample.timestampMs);
  const sampledAtMs = reference.sessionTimeMs - distanceMs;
  // A repeated timestamp is the same sample, and its age cannot decrease.
  if (previousSample?.timestampMs === sample.timestampMs) {
    return { ...sample, sampledAtMs: Math.min(sampledAtMs, previousSample.sampledAtMs) };
  }
  return { ...sample, sampledAtMs };
}
