import { createStore } from 'zustand/vanilla';

import { sortAlarms } from '@/utils/alarms/sortAlarms';
import type { Alarm } from '@/utils/controller/controllerClient';
import { ALARM_COUNT } from '@/utils/panel/panelLayout';
import type { ManagedConnection } from '@/utils/session/managedConnection';
import type { SessionClock } from '@/utils/session/sessionClock';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';
import { getLiveNumber, MISSING_READING } from '@/utils/variables/variableReading';

const REFRESH_INTERVAL_MS = 5000;
const NO_RESPONSE_RETRY_INTERVAL_MS = 1000;
// Each refresh has 1 s to answer; otherwise the banner would turn grey once in every interval.
const STALE_LIST_THRESHOLD_MS = REFRESH_INTERVAL_MS + 1000;
const AGE_UPDATE_INTERVAL_MS = 1000;

export type AlarmState = {
  /** Most severe first. */
  alarms: Alarm[];
  /** Null unless the list is stale. */
  ageSeconds: number | null;
};

export type AlarmStore = ReadonlyStore<AlarmState>;

type AlarmRequest = { sentAtMs: number; revision: number };

const EMPTY_STATE: AlarmState = { alarms: [], ageSeconds: null };

export function createAlarmStore(connection: ManagedConnection, clock: SessionClock): AlarmStore {
  const { setState, ...store } = createStore(() => EMPTY_STATE);
  // Null while the count is missing or stale. Alarms may be active then, so the list is refreshed.
  let alarmCount: number | null = 0;
  // Increases when the count changes or polling stops. A list from an earlier revision is stale.
  let revision = 0;
  let list: { alarms: Alarm[]; request: AlarmRequest } | null = null;
  let lastRequest: AlarmRequest | null = null;
  let refreshIntervalMs = REFRESH_INTERVAL_MS;
  let isRequestPending = false;
  let isSupported = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getAlarmState(nowMs: number): AlarmState {
    if (list === null) return EMPTY_STATE;
    const ageMs = nowMs - list.request.sentAtMs;
    const isStale = list.request.revision !== revision || ageMs >= STALE_LIST_THRESHOLD_MS;
    return { alarms: list.alarms, ageSeconds: isStale ? Math.floor(ageMs / 1000) : null };
  }

  function isRefreshDue(nowMs: number): boolean {
    if (isRequestPending || !connection.isPollingStore.getState()) return false;
    if (lastRequest?.revision !== revision) return true;
    return nowMs - lastRequest.sentAtMs >= refreshIntervalMs;
  }

  async function refreshList(request: AlarmRequest): Promise<void> {
    lastRequest = request;
    isRequestPending = true;
    const result = await connection.readAlarms();
    isRequestPending = false;
    if (connection.signal.aborted) return;
    if (result.isOk) list = { alarms: sortAlarms(result.value), request };
    else if (result.errorCode === 'unsupported') isSupported = false;
    const isUnanswered = !result.isOk && result.errorCode === 'noResponse';
    refreshIntervalMs = isUnanswered ? NO_RESPONSE_RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS;
    updateAlarms();
  }

  function updateAlarms(): void {
    clearTimeout(timer);
    const nowMs = clock.getTimeMs();
    if (alarmCount === 0 || !isSupported) {
      list = null;
    } else {
      if (isRefreshDue(nowMs)) void refreshList({ sentAtMs: nowMs, revision });
      const elapsedMs = nowMs - (lastRequest?.sentAtMs ?? nowMs);
      const delayMs = AGE_UPDATE_INTERVAL_MS - (elapsedMs % AGE_UPDATE_INTERVAL_MS);
      timer = setTimeout(updateAlarms, Math.ceil(delayMs));
    }
    setState(getAlarmState(nowMs), true);
  }

  connection.addPollListener((event) => {
    if (event.type !== 'readings') return;
    const newAlarmCount = getLiveNumber(event.readings.get(ALARM_COUNT.id) ?? MISSING_READING);
    if (newAlarmCount === alarmCount) return;
    alarmCount = newAlarmCount;
    revision += 1;
    updateAlarms();
  });
  connection.isPollingStore.subscribe((isPolling) => {
    if (connection.signal.aborted) return;
    if (!isPolling) revision += 1;
    updateAlarms();
  });
  connection.signal.addEventListener('abort', () => clearTimeout(timer));

  return store;
}
