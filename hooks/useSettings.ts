import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { Settings } from '@/utils/settings/settingsStore';

export function useSettings(): Settings {
  const { settingsStore } = useServices();
  return useStore(settingsStore, settingsStore.getValue);
}
