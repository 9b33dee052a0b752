import { useFocusEffect } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { Profile, Target } from '@/utils/profiles/profile';
import { shouldWarnAboutNetwork, type Reachability } from '@/utils/reachability/reachability';
import {
  createReachabilityMonitor,
  type ReachabilityMonitor,
} from '@/utils/reachability/reachabilityMonitor';

type ProfileReachability = Pick<ReachabilityMonitor, 'refreshResults' | 'recordResult'> & {
  getTargetReachability: (target: Target) => Reachability;
  hasNetworkWarning: boolean;
};

/** Probes the targets of `profile` while the calling screen is focused. */
export function useReachability(profile: Profile): ProfileReachability {
  const services = useServices();
  const monitor = useMemo(
    () => createReachabilityMonitor(services, profile.id),
    [services, profile.id],
  );
  const results = useStore(monitor);
  const { hasLocalNetwork } = useStore(services.networkStore);
  useFocusEffect(monitor.startProbing);

  function getTargetReachability({ id }: Target): Reachability {
    return results.get(id) ?? 'checking';
  }

  return {
    getTargetReachability,
    hasNetworkWarning: shouldWarnAboutNetwork(
      profile.targets.map(getTargetReachability),
      hasLocalNetwork,
    ),
    refreshResults: monitor.refreshResults,
    recordResult: monitor.recordResult,
  };
}
