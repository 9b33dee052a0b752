import { createStore } from 'zustand/vanilla';

import type { ControllerResult, CreateControllerClient } from '@/utils/controller/controllerClient';
import type { AppStatus } from '@/utils/platform/dependencies';
import type { ProfileStore } from '@/utils/profiles/profileStore';
import { CANCELLED_RESULT } from '@/utils/session/authenticator';
import type { SessionTarget } from '@/utils/session/connection';
import { createSession, type Session } from '@/utils/session/session';
import type { SettingsStore } from '@/utils/settings/settingsStore';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';
import type { WriteLogStore } from '@/utils/writes/writeLogStore';

export type SerialNumberMismatch = {
  target: SessionTarget;
  expectedSerialNumber: string | null;
  actualSerialNumber: string | null;
};

type SessionManagerState = {
  session: Session | null;
  /** Set when the session ended because a different turbine answered, until `disconnect`. */
  serialNumberMismatch: SerialNumberMismatch | null;
  hasPasswordSaveFailed: boolean;
};

export type SessionManager = ReadonlyStore<SessionManagerState> & {
  /** Replaces the current session at once. After a failed login the session stays, as failed. */
  connect: (
    target: SessionTarget,
    password: string,
    options?: { shouldSavePassword: boolean },
  ) => Promise<ControllerResult<null>>;
  /** Logs an offline or failed session in again. `newPassword` is saved once it is accepted. */
  reconnect: (newPassword?: string) => Promise<ControllerResult<null>>;
  /** Also cancels a pending `connect`. */
  disconnect: () => void;
};

type SessionManagerOptions = {
  createClient: CreateControllerClient;
  settingsStore: SettingsStore;
  profileStore: ProfileStore;
  writeLogStore: WriteLogStore;
  appStatusStore: ReadonlyStore<AppStatus>;
};

const INITIAL_STATE: SessionManagerState = {
  session: null,
  serialNumberMismatch: null,
  hasPasswordSaveFailed: false,
};

export function createSessionManager({
  createClient,
  settingsStore,
  profileStore,
  writeLogStore,
  appStatusStore,
}: SessionManagerOptions): SessionManager {
  const { setState, ...store } = createStore(() => INITIAL_STATE);
  let sessionPassword = '';
  let shouldSavePassword = false;

  function endSession(serialNumberMismatch: SerialNumberMismatch | null): void {
    store.getState().session?.connection.close();
    sessionPassword = '';
    setState({ ...INITIAL_STATE, serialNumberMismatch });
  }

  async function savePassword(target: SessionTarget): Promise<void> {
    if (!shouldSavePassword) return;
    shouldSavePassword = false;
    setState({ hasPasswordSaveFailed: false });
    try {
      await profileStore.savePassword(target.id, sessionPassword);
    } catch {
      setState({ hasPasswordSaveFailed: true });
    }
  }

  async function logIn({ connection }: Session): Promise<ControllerResult<null>> {
    const { target, signal } = connection;
    const result = await connection.logIn(sessionPassword);
    if (result.isOk && !signal.aborted) {
      // A storage failure must not keep the user from a controller that accepted the login.
      await Promise.allSettled([
        profileStore.recordConnection(target.profileId),
        savePassword(target),
      ]);
    }
    return signal.aborted ? CANCELLED_RESULT : result;
  }

  return {
    ...store,
    connect(target, password, options) {
      endSession(null);
      sessionPassword = password;
      shouldSavePassword = options?.shouldSavePassword ?? false;
      const session = createSession({
        target,
        client: createClient({ host: target.host, port: target.port }),
        appStatusStore,
        writeLogStore,
        getPollIntervalMs: () => settingsStore.getValue().pollIntervalMs,
        onDifferentTurbine(actualSerialNumber) {
          const expectedSerialNumber = session.connection.statusStore.getState().serialNumber;
          endSession({ target, expectedSerialNumber, actualSerialNumber });
        },
      });
      setState({ session });
      return logIn(session);
    },
    async reconnect(newPassword) {
      const { session } = store.getState();
      if (session === null) return CANCELLED_RESULT;
      if (newPassword !== undefined) {
        sessionPassword = newPassword;
        shouldSavePassword = true;
      }
      return logIn(session);
    },
    disconnect: () => endSession(null),
  };
}
