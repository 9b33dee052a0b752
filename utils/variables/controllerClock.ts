import type { VariablesResponse } from '@/utils/controller/controllerClient';
import type { VariableSample } from '@/utils/variables/variable';
import { STALE_THRESHOLD_MS } from '@/utils/variables/variableReading';

/** `sampledAtMs` is on the session clock; the sample's age is the time since then. */
export type TimedSample = VariableSample & { sampledAtMs: number };

/**
 * Converts controller timestamps to the session clock. Controller clocks are often wrong by hours,
 * so a controller time is only ever subtracted from another controller time.
 */
type ControllerClock = {
  createTimedSamples: (response: VariablesResponse, sentAtMs: number) => TimedSample[];
};

/** One instant on both clocks, taken from the response to the request sent at `sentAtMs`. */
type ClockReference = { controllerTimeMs: number; sessionTimeMs: number; sentAtMs: number };

function getSessionTimeMs({ timestampMs }: VariableSample, reference: ClockReference): number {
  return reference.sessionTimeMs + (timestampMs - reference.controllerTimeMs);
}

function getNewestTimestampMs(samples: VariableSample[]): number {
  return Math.max(...samples.map((sample) => sample.timestampMs));
}

export function createControllerClock(
  getPreviousSample: (variableId: string) => TimedSample | null,
): ControllerClock {
  // `highest` has the highest controller time. It differs from `latest` after the clock is set back.
  let references: { latest: ClockReference; highest: ClockReference } | null = null;

  /** False for a frozen sample, and for a first read, which may be frozen too. */
  function isUpdating(sample: VariableSample, sentAtMs: number): boolean {
    const previous = getPreviousSample(sample.id);
    if (previous === null) return false;
    const isStillLive = sentAtMs - previous.sampledAtMs <= STALE_THRESHOLD_MS;
    return isStillLive || sample.timestampMs !== previous.timestampMs;
  }

  function getNextReference(
    { serverTimeMs, samples }: VariablesResponse,
    sentAtMs: number,
  ): ClockReference {
    if (references === null) {
      const controllerTimeMs = serverTimeMs ?? getNewestTimestampMs(samples);
      return { controllerTimeMs, sessionTimeMs: sentAtMs, sentAtMs };
    }
    const { latest } = references;
    const updatingSamples = samples.filter((sample) => isUpdating(sample, sentAtMs));
    // A single variable always has the newest timestamp of its response, however old it is.
    if (serverTimeMs === null && (samples.length === 1 || updatingSamples.length === 0)) {
      return latest;
    }

    const controllerTimeMs = serverTimeMs ?? getNewestTimestampMs(updatingSamples);
    const advanceMs = controllerTimeMs - latest.controllerTimeMs;
    // If the controller's time has stopped, a variable that is read for the first time is old too.
    if (advanceMs === 0) return latest;
    if (serverTimeMs !== null) return { controllerTimeMs, sessionTimeMs: sentAtMs, sentAtMs };
    // If the newest timestamp advanced less than the session clock, sampling stopped in between.
    const sessionTimeMs = Math.min(sentAtMs, latest.sentAtMs + Math.max(0, advanceMs));
    return { controllerTimeMs, sessionTimeMs, sentAtMs };
  }

  function createTimedSamples(response: VariablesResponse, sentAtMs: number): TimedSample[] {
    if (response.samples.length === 0) return [];
    const latest = getNextReference(response, sentAtMs);
    const highest =
      references && references.highest.controllerTimeMs > latest.controllerTimeMs
        ? references.highest
        : latest;
    references = { latest, highest };

    return response.samples.map((sample) => {
      // A frozen timestamp ahead of the controller's clock dates from before it was set back.
      const isAhead = sample.timestampMs > latest.controllerTimeMs;
      const reference = isAhead && !isUpdating(sample, sentAtMs) ? highest : latest;
      const sampledAtMs = sentAtMs - Math.abs(sentAtMs - getSessionTimeMs(sample, reference));
      const previous = getPreviousSample(sample.id);
      if (previous?.timestampMs !== sample.timestampMs) return { ...sample, sampledAtMs };
      // A repeated timestamp is the same sample, and its age cannot decrease.
      return { ...sample, sampledAtMs: Math.min(sampledAtMs, previous.sampledAtMs) };
    });
  }

  return { createTimedSamples };
}
