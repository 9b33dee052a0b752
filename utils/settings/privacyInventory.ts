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

/** Lists each stored host once. Hosts outside the private ranges come first. */
export function listKnownHosts(profiles: Profile[], confirmedHosts: string[]): KnownHost[] {
  const knownHosts = new Map<string, KnownHost>(
    confirmedHosts.map((host) => [host, { host, access: 'confirmed', targets: [] }]),
  );
  for (const profile of profiles) {
    for (const { host, label } of profile.targets) {
      const knownHost: KnownHost = knownHosts.get(host) ?? {
        host,
        access: isHostAllowed(host, []) ? 'private' : 'blocked',
        targets: [],
      };
      knownHost.targets.push({ label, profileName: profile.name });
      knownHosts.set(host, knownHost);
    }
  }
  return ACCESS_ORDER.flatMap((access) =>
    [...knownHosts.values()].filter((knownHost) => knownHost.access === access),
  );
}
