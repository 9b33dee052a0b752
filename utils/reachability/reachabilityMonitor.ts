import { createStore } from 'zustand/vanilla';

import type { ControllerResult } from '@/utils/controller/controllerClient';
import type { Target } from '@/utils/profiles/profile';
import { getReachability, type Reachability } from '@/utils/reachability/reachability';
import type { Services } from '@/utils/services';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

export const PROBE_INTERVAL_MS = 10_000;

/** By target id. A target without an entry is still being checked. */
type ReachabilityMap = ReadonlyMap<string, Reachability>;

export type ReachabilityMonitor = ReadonlyStore<ReachabilityMap> & {
  /** Probes repeatedly while the app is in the foreground, until the returned function is called. */
  startProbing: () => () => void;
  /** Discards the results and probes at once. */
  refreshResults: () => Promise<void>;
  recordResult: (targetId: string, result: ControllerResult<unknown>) => void;
};

type MonitorServices = Pick<
  Services,
  'createClient' | 'profileStore' | 'appStatusStore' | 'networkStore'
>;

export function createReachabilityMonitor(
  { createClient, profileStore, appStatusStore, networkStore }: MonitorServices,
  profileId: string,
): ReachabilityMonitor {
  const { setState, ...store } = createStore<ReachabilityMap>(() => new Map());
  let abortController: AbortController | undefined;
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function getTargets(): Target[] {
    return profileStore.getValue().profiles.find(({ id }) => id === profileId)?.targets ?? [];
  }

  function recordResult(targetId: string, result: ControllerResult<unknown>): void {
    setState((results) => new Map(results).set(targetId, getReachability(result)), true);
  }

  function cancelProbes(): void {
    abortController?.abort();
    clearTimeout(timerId);
  }

  async function probeTargets(signal: AbortSignal): Promise<void> {
    await Promise.all(
      getTargets().map(async ({ id, host, port }) => {
        const result = await createClient({ host, port }).probeController(signal);
        if (!signal.aborted) recordResult(id, result);
      }),
    );
    if (!signal.aborted) timerId = setTimeout(() => void probeTargets(signal), PROBE_INTERVAL_MS);
  }

  async function refreshResults(): Promise<void> {
    cancelProbes();
    setState(new Map(), true);
    if (appStatusStore.getState() === 'background') return;
    abortController = new AbortController();
    await probeTargets(abortController.signal);
  }

  function startProbing(): () => void {
    // The first probes can fail while iOS shows its local network prompt, which ends in `active`.
    const unsubscribeAppStatus = appStatusStore.subscribe((appStatus) => {
      if (appStatus !== 'inactive') void refreshResults();
    });
    const unsubscribeNetwork = networkStore.subscribe((network, previousNetwork) => {
      if (network.hasLocalNetwork !== previousNetwork.hasLocalNetwork) void refreshResults();
    });
    void refreshResults();

    return () => {
      unsubscribeAppStatus();
      unsubscribeNetwork();
      cancelProbes();
    };
  }

  return { ...store, startProbing, refreshResults, recordResult };
}
