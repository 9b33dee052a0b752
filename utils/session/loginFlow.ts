import { createStore } from 'zustand/vanilla';

import type { ControllerErrorCode, ControllerResult } from '@/utils/controller/controllerClient';
import { isHostAllowed } from '@/utils/hosts/hostPolicy';
import type { Services } from '@/utils/services';
import type { SessionTarget } from '@/utils/session/connection';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

type LoginFlowState =
  | { step: 'idle' }
  | { step: 'confirmingHost' | 'promptingPassword' | 'connecting'; target: SessionTarget }
  | { step: 'failed'; target: SessionTarget; errorCode: ControllerErrorCode };

export type LoginFlow = ReadonlyStore<LoginFlowState> & {
  /** Cancels any login in progress. */
  selectTarget: (target: SessionTarget) => Promise<void>;
  /** Logs in to the selected target, after a host confirmation or a failure. */
  retryLogin: () => Promise<void>;
  promptForPassword: () => void;
  submitPassword: (password: string) => Promise<void>;
  /** Has no effect on a session whose login has succeeded. */
  cancelLogin: () => void;
};

type LoginFlowServices = Pick<Services, 'sessionManager' | 'profileStore' | 'settingsStore'>;

/** The steps from choosing a target to its session. A cancelled login skips `onResult`. */
export function createLoginFlow(
  { sessionManager, profileStore, settingsStore }: LoginFlowServices,
  onResult: (target: SessionTarget, result: ControllerResult<null>) => void,
): LoginFlow {
  const { setState, ...store } = createStore<LoginFlowState>(() => ({ step: 'idle' }));
  // Kept so that Retry after a network failure does not ask again.
  let promptedPassword: string | null = null;

  function resetFlow(): void {
    promptedPassword = null;
    setState({ step: 'idle' }, true);
  }

  function cancelLogin(): void {
    if (store.getState().step === 'idle') return;
    resetFlow();
    sessionManager.disconnect();
  }

  async function logIn(target: SessionTarget): Promise<void> {
    const { confirmedHosts, shouldSavePasswords } = settingsStore.getValue();
    if (!isHostAllowed(target.host, confirmedHosts)) {
      setState({ step: 'confirmingHost', target }, true);
      return;
    }

    const connectingState: LoginFlowState = { step: 'connecting', target };
    const isCancelled = () => store.getState() !== connectingState;
    setState(connectingState, true);

    const password = promptedPassword ?? (await profileStore.getPassword(target));
    if (isCancelled()) return;
    if (!password) {
      setState({ step: 'promptingPassword', target }, true);
      return;
    }

    const shouldSavePassword = shouldSavePasswords && promptedPassword !== null;
    const result = await sessionManager.connect(target, password, { shouldSavePassword });
    if (isCancelled()) return;
    if (result.isOk) resetFlow();
    else setState({ step: 'failed', target, errorCode: result.errorCode }, true);
    onResult(target, result);
  }

  async function retryLogin(): Promise<void> {
    const state = store.getState();
    if (state.step !== 'idle' && state.step !== 'connecting') await logIn(state.target);
  }

  return {
    ...store,
    retryLogin,
    cancelLogin,
    selectTarget(target) {
      cancelLogin();
      return logIn(target);
    },
    promptForPassword() {
      const state = store.getState();
      if (state.step !== 'failed') return;
      setState({ step: 'promptingPassword', target: state.target }, true);
    },
    async submitPassword(password) {
      if (store.getState().step !== 'promptingPassword') return;
      promptedPassword = password;
      await retryLogin();
    },
  };
}
