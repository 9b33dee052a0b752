import { useMemo } from 'react';

import { useProfiles } from '@/hooks/useProfiles';
import { useSettings } from '@/hooks/useSettings';
import { listKnownHosts, type KnownHost } from '@/utils/settings/privacyInventory';

export function useKnownHosts(): KnownHost[] {
  const profiles = useProfiles();
  const { confirmedHosts } = useSettings();
  return useMemo(() => listKnownHosts(profiles, confirmedHosts), [profiles, confirmedHosts]);
}
