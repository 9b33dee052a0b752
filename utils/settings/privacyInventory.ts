import { isHostAllowed } from '@/utils/hosts/hostPolicy';
import type { Profile } from '@/utils/profiles/profile';

export type HostAccess = 'confirmed' | 'blocked' | 'private';

export type KnownHost = {
  host: string;
  access: HostAccess;
  /** Empty for a confirmed host whose targets were deleted or never saved. */
  targets: { label: string; profileName: string }[];
};

type StoredCounts = { profileCount: number; targetCount: number; passwordCount: number };

const ACCESS_ORDER: HostAccess[] = ['confirmed', 'blocked', 'private'];

export function countStoredItems(profiles: Profile[]): StoredCounts {
  const targets = profiles.flatMap((profile) => profile.targets);
  return {
    profileCount: profiles.length,
    targetCount: targets.length,
    passwordCount: targets.filter(({ passwordRef }) => passwordRef !== null).length,
  };
}

function getHostAccess(host: string, confirmedHosts: string[]): HostAccess {
  if (!isHostAllowed(host, confirmedHosts)) return 'blocked';
  return confirmedHosts.includes(host) ? 'confirmed' : 'private';
}

/** Lists each stored host once. Hosts outside the private ranges come first. */
export function listKnownHosts(profiles: Profile[], confirmedHosts: string[]): KnownHost[] {
  const targetsByHost = new Map<string, KnownHost['targets']>(
    confirmedHosts.map((host) => [host, []]),
  );
  for (const profile of profiles) {
    for (const { host, label } of profile.targets) {
      const targets = targetsByHost.get(host) ?? [];
      targets.push({ label, profileName: profile.name });
      targetsByHost.set(host, targets);
    }
  }
  const knownHosts = [...targetsByHost].map(([host, targets]) => ({
    host,
    access: getHostAccess(host, confirmedHosts),
    targets,
  }));
  return ACCESS_ORDER.flatMap((access) =>
    knownHosts.filter((knownHost) => knownHost.access === access),
  );
}
