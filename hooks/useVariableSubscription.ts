import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/hooks/useSession';

/** Polls `variableIds` while the component is mounted. The array needs no stable identity. */
export function useVariableSubscription(variableIds: readonly string[]): void {
  const { connection } = useSession();
  const getStableIds = useShallow((ids: readonly string[]) => ids);
  const stableIds = getStableIds(variableIds);

  useEffect(() => connection.subscribeVariables(stableIds), [connection, stableIds]);
}
