import { useStore } from 'zustand';

import { useSession } from '@/hooks/useSession';
import { MISSING_READING, type VariableReading } from '@/utils/variables/variableReading';

/** Renders only when this reading changes. `useVariableSubscription` adds the id to the polls. */
export function useVariableReading(variableId: string): VariableReading {
  const { variableStore } = useSession().connection;
  return useStore(variableStore, (readings) => readings.get(variableId) ?? MISSING_READING);
}
