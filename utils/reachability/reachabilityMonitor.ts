import { createStore } from 'zustand/vanilla';

import type { ControllerResult } from '@/utils/controller/controllerClient';
import type { Target } from '@/utils/profiles/profile';
import { getReachability, type Reachability } from '@/utils/reachability/reachability';
import type { Services } from '@/utils/services';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

export const PROBE_INTERVAL_MS = 10_000;

/**
 * Android's OkHttp runs 5 requests per host and queues the rest, which time out unsent behind the
 * unresponsive ports of one gateway. Repeated rounds correct that and leave one request for a login.
 * The first round has no limit, so that it takes one timeout.
 */
const MAX_REPEATED_PROBES_PER_HOST = 4;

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

  async function probeTarget({ id, host, port }: Target, signal: AbortSignal): Promise<void> {
    const result = await createClient({ host, port }).probeController(signal);
    if (!signal.aborted) recordResult(id, result);
  }

  async function probeHost(host: string, batchSize: number, signal: AbortSignal): Promise<void> {
    const pendingTargets = getTargets().filter((target) => target.host === host);
    while (pendingTargets.length > 0 && !signal.aborted) {
      const batch = pendingTargets.splice(0, batchSize);
      await Promise.all(batch.map((target) => probeTarget(target, signal)));
    }
  }

  async function probeHosts(batchSize: number, signal: AbortSignal): Promise<void> {
    const hosts = new Set(getTargets().map(({ host }) => host));
    await Promise.all([...hosts].map((host) => probeHost(host, batchSize, signal)));
    if (signal.aborted) return;
    timerId = setTimeout(
      () => void probeHosts(MAX_REPEATED_PROBES_PER_HOST, signal),
      PROBE_INTERVAL_MS,
    );
  }

  async function refreshResults(): Promise<void> {
    cancelProbes();
    setState(new Map(), true);
    if (appStatusStore.getState() === 'background') return;
    abortController = new AbortController();
    await probeHosts(Infinity, abortController.signal);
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
