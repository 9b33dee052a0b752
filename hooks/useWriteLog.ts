import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { DocumentState } from '@/utils/storage/documentStore';
import type { WriteRequest } from '@/utils/writes/writeLogStore';

export function useWriteLog(): DocumentState<{ entries: WriteRequest[] }> {
  return useStore(useServices().writeLogStore);
}
