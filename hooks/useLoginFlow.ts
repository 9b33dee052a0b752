import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import type { ControllerResult } from '@/utils/controller/controllerClient';
import { createLoginFlow, type LoginFlow } from '@/utils/session/loginFlow';

/**
 * Opens the Turbine home after a successful login, and cancels an unfinished login when the
 * calling screen loses focus. `onResult` must be stable.
 */
export function useLoginFlow(
  onResult: (targetId: string, result: ControllerResult<null>) => void,
): LoginFlow {
  const services = useServices();
  const loginFlow = useMemo(
    () =>
      createLoginFlow(services, (target, result) => {
        onResult(target.id, result);
        if (result.isOk) router.push('/turbine/panel');
      }),
    [services, onResult],
  );
  useFocusEffect(
    useCallback(() => {
      return () => loginFlow.cancelLogin();
    }, [loginFlow]),
  );
  return loginFlow;
}
