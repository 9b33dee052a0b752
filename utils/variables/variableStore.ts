import { createStore } from 'zustand/vanilla';

import type { VariablesResponse } from '@/utils/controller/controllerClient';
import type { SessionClock } from '@/utils/session/sessionClock';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';
import { createControllerClock, type TimedSample } from '@/utils/variables/controllerClock';
import {
  createReading,
  isSameReading,
  MISSING_READING,
  STALE_THRESHOLD_MS,
  type VariableReading,
} from '@/utils/variables/variableReading';

const AGE_UPDATE_INTERVAL_MS = 1000;
const UNSUBSCRIBED_RETENTION_MS = 60_000;

export type ReadingsById = ReadonlyMap<string, VariableReading>;

type ReadRequest = {
  variableIds: readonly string[];
  sentAtMs: number;
  sequenceNumber: number;
};

/** A reading keeps its object identity until it changes. */
type VariableStore = ReadonlyStore<ReadingsById> & {
  /** Call immediately before the request is sent. */
  createRequest: (variableIds: readonly string[]) => ReadRequest;
  /** Returns the newest known reading of each requested variable. */
  applyResponse: (request: ReadRequest, response: VariablesResponse) => ReadingsById;
  /**
   * While polling is stopped each reading is stale, and it stays stale until it is read again. The
   * system shows an app's last frame before any JavaScript runs, so that frame must be grey already.
   */
  setIsPolling: (isPolling: boolean) => void;
  dispose: () => void;
};

type Entry = { request: ReadRequest; sample: TimedSample | null };

type VariableStoreOptions = {
  clock: SessionClock;
  isSubscribed: (variableId: string) => boolean;
};

export function createVariableStore({ clock, isSubscribed }: VariableStoreOptions): VariableStore {
  const { setState, ...store } = createStore<ReadingsById>(() => new Map());
  const entries = new Map<string, Entry>();
  const controllerClock = createControllerClock((id) => entries.get(id)?.sample ?? null);
  let nextSequenceNumber = 0;
  // The first request since polling last started; null while polling is stopped.
  let firstLiveSequenceNumber: number | null = null;
  let ageTimer: ReturnType<typeof setTimeout> | undefined;

  function getReading({ request, sample }: Entry, nowMs: number): VariableReading {
    if (sample === null) return MISSING_READING;
    const isOutdated =
      firstLiveSequenceNumber === null || request.sequenceNumber < firstLiveSequenceNumber;
    const quality = isOutdated ? 'stale' : sample.quality;
    return createReading({ ...sample, quality }, nowMs - sample.sampledAtMs);
  }

  function removeExpiredEntries(nowMs: number): void {
    for (const [variableId, { request }] of entries) {
      const isExpired = nowMs - request.sentAtMs > UNSUBSCRIBED_RETENTION_MS;
      if (isExpired && !isSubscribed(variableId)) entries.delete(variableId);
    }
  }

  function scheduleAgeUpdate(nowMs: number): void {
    clearTimeout(ageTimer);
    if (entries.size === 0) return;
    let delayMs = AGE_UPDATE_INTERVAL_MS;
    for (const { sample } of entries.values()) {
      if (sample === null) continue;
      const remainingLiveMs = sample.sampledAtMs + STALE_THRESHOLD_MS - nowMs;
      if (remainingLiveMs >= 0) delayMs = Math.min(delayMs, remainingLiveMs + 1);
    }
    ageTimer = setTimeout(publishReadings, delayMs);
  }

  function publishReadings(): void {
    const nowMs = clock.getTimeMs();
    removeExpiredEntries(nowMs);
    scheduleAgeUpdate(nowMs);
    const readings = new Map<string, VariableReading>();
    for (const [variableId, entry] of entries) {
      const previous = store.getState().get(variableId);
      const reading = getReading(entry, nowMs);
      readings.set(variableId, previous && isSameReading(previous, reading) ? previous : reading);
    }
    setState(readings, true);
  }

  function applyResponse(request: ReadRequest, response: VariablesResponse): ReadingsById {
    const samples = controllerClock.createTimedSamples(response, request.sentAtMs);
    const samplesById = new Map(samples.map((sample) => [sample.id, sample]));
    for (const variableId of request.variableIds) {
      const previous = entries.get(variableId);
      if (previous && previous.request.sequenceNumber > request.sequenceNumber) continue;
      entries.set(variableId, { request, sample: samplesById.get(variableId) ?? null });
    }
    publishReadings();
    const readings = store.getState();
    return new Map(request.variableIds.map((id) => [id, readings.get(id) ?? MISSING_READING]));
  }

  return {
    ...store,
    applyResponse,
    createRequest(variableIds) {
      const sequenceNumber = nextSequenceNumber;
      nextSequenceNumber += 1;
      return { variableIds, sentAtMs: clock.getTimeMs(), sequenceNumber };
    },
    setIsPolling(isPolling) {
      firstLiveSequenceNumber = isPolling ? (firstLiveSequenceNumber ?? nextSequenceNumber) : null;
      publishReadings();
    },
    dispose: () => clearTimeout(ageTimer),
  };
}
