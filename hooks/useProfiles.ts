import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { Profile } from '@/utils/profiles/profile';

/** Returns the profiles in stored order. The root layout renders routes only once they loaded. */
export function useProfiles(): Profile[] {
  const { profileStore } = useServices();
  return useStore(profileStore, () => profileStore.getValue().profiles);
}

export function useProfile(profileId: string): Profile | undefined {
  return useProfiles().find(({ id }) => id === profileId);
}
