import { useEffect, useState } from 'react';

import { useSession } from '@/hooks/useSession';
import { useVariableReading } from '@/hooks/useVariableReading';
import { useVariableSubscription } from '@/hooks/useVariableSubscription';
import { isLive, type VariableReading } from '@/utils/variables/variableReading';

/**
 * Polls the variable of an edit sheet. A sheet that opens without a live value, as for a restore,
 * also reads it at once, so that the confirmation has an old value to show.
 */
export function useWriteReading(variableId: string): {
  reading: VariableReading;
  isLoading: boolean;
} {
  const { connection } = useSession();
  useVariableSubscription([variableId]);
  const reading = useVariableReading(variableId);
  const [isReadPending, setIsReadPending] = useState(!isLive(reading));

  useEffect(() => {
    if (isReadPending) void connection.readVariable(variableId).then(() => setIsReadPending(false));
  }, [connection, variableId, isReadPending]);

  return { reading, isLoading: isReadPending && !isLive(reading) };
}
