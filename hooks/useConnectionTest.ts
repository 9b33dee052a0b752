import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { AccessLevel, ControllerErrorCode } from '@/utils/controller/controllerClient';
import { isHostAllowed } from '@/utils/hosts/hostPolicy';
import type { ConnectionFields } from '@/utils/profiles/profileForm';

type ConnectionTestState =
  | { step: 'idle' | 'confirmingHost' | 'promptingPassword' | 'testing' }
  | { step: 'passed'; accessLevel: AccessLevel; serialNumber: string | null }
  | { step: 'failed'; errorCode: ControllerErrorCode };

type ConnectionTest = {
  state: ConnectionTestState;
  /** Goes to the first step that `fields` still needs: host confirmation, password or login. */
  startTest: () => void;
  testLogin: (password: string) => Promise<void>;
  cancelTest: () => void;
};

/** Logs in without a session and discards the token. Unmounting aborts the request. */
export function useConnectionTest(fields: ConnectionFields): ConnectionTest {
  const { createClient, settingsStore } = useServices();
  const [state, setState] = useState<ConnectionTestState>({ step: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);
  const { host, port, login } = fields;

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function testLogin(password: string): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ step: 'testing' });
    const result = await createClient({ host, port }).logIn({ login, password }, signal);
    if (signal.aborted) return;
    if (result.isOk) {
      const { accessLevel, serialNumber } = result.value;
      setState({ step: 'passed', accessLevel, serialNumber });
    } else {
      setState({ step: 'failed', errorCode: result.errorCode });
    }
  }

  function startTest(): void {
    const { confirmedHosts } = settingsStore.getValue();
    if (!isHostAllowed(host, confirmedHosts)) setState({ step: 'confirmingHost' });
    else if (fields.password === '') setState({ step: 'promptingPassword' });
    else void testLogin(fields.password);
  }

  function cancelTest(): void {
    abortControllerRef.current?.abort();
    setState({ step: 'idle' });
  }

  return { state, startTest, testLogin, cancelTest };
}
