import type { AccessLevel, ControllerErrorCode } from '@/utils/controller/controllerClient';

const MISSED_POLL_LIMIT = 3;
export const RECONNECT_TIMEOUT_MS = 30_000;

export type SessionState =
  'idle' | 'connecting' | 'connected' | 'reconnecting' | 'offline' | 'failed';

export type SessionStatus = {
  state: SessionState;
  /** `read` until a login grants more. */
  accessLevel: AccessLevel;
  serialNumber: string | null;
  /** The cause of the latest failure; null after a success. */
  errorCode: ControllerErrorCode | null;
  /** Epoch milliseconds, on the phone's clock, of the latest successful login or poll. */
  lastOkAt: number | null;
  /** True after a repeated login whose serial number could not be compared with the first. */
  isIdentityUnconfirmed: boolean;
  missedPollCount: number;
};

type LoginSucceededEvent = {
  type: 'loginSucceeded';
  accessLevel: AccessLevel;
  serialNumber: string | null;
  timeMs: number;
};

export type SessionEvent =
  | { type: 'connectRequested' }
  | LoginSucceededEvent
  | { type: 'connectFailed'; errorCode: ControllerErrorCode }
  | { type: 'authenticationRejected'; errorCode: ControllerErrorCode }
  | { type: 'pollSucceeded'; timeMs: number }
  | { type: 'pollMissed'; errorCode: ControllerErrorCode }
  | { type: 'reconnectTimedOut' }
  | { type: 'identityConfirmed' }
  | { type: 'disconnected' };

export const IDLE_STATUS: SessionStatus = {
  state: 'idle',
  accessLevel: 'read',
  serialNumber: null,
  errorCode: null,
  lastOkAt: null,
  isIdentityUnconfirmed: false,
  missedPollCount: 0,
};

export function isLoggedIn(state: SessionState): boolean {
  return state === 'connected' || state === 'reconnecting';
}

export function isDifferentTurbine(status: SessionStatus, serialNumber: string | null): boolean {
  return (
    status.serialNumber !== null && serialNumber !== null && serialNumber !== status.serialNumber
  );
}

function applyLogin(status: SessionStatus, event: LoginSucceededEvent): SessionStatus {
  const isFirstLogin = status.lastOkAt === null;
  const hasSameSerialNumber =
    event.serialNumber !== null && event.serialNumber === status.serialNumber;
  return {
    ...status,
    // Only a successful poll ends the reconnecting state.
    state: status.state === 'connecting' ? 'connected' : status.state,
    accessLevel: event.accessLevel,
    serialNumber: event.serialNumber ?? status.serialNumber,
    errorCode: null,
    lastOkAt: event.timeMs,
    isIdentityUnconfirmed: status.isIdentityUnconfirmed || (!isFirstLogin && !hasSameSerialNumber),
  };
}

/** Returns `status` itself for an event that does not apply in the current state. */
export function reduceSession(status: SessionStatus, event: SessionEvent): SessionStatus {
  const { state } = status;
  const isActive = state === 'connecting' || isLoggedIn(state);

  switch (event.type) {
    case 'connectRequested':
      if (isActive) return status;
      return { ...status, state: 'connecting', errorCode: null, missedPollCount: 0 };
    case 'loginSucceeded':
      return isActive ? applyLogin(status, event) : status;
    case 'connectFailed': {
      if (state !== 'connecting') return status;
      const nextState = status.lastOkAt === null ? 'failed' : 'offline';
      return { ...status, state: nextState, errorCode: event.errorCode };
    }
    case 'authenticationRejected':
      return isActive ? { ...status, state: 'failed', errorCode: event.errorCode } : status;
    case 'pollSucceeded':
      if (!isLoggedIn(state)) return status;
      return {
        ...status,
        state: 'connected',
        errorCode: null,
        lastOkAt: event.timeMs,
        missedPollCount: 0,
      };
    case 'pollMissed': {
      if (!isLoggedIn(state)) return status;
      const missedPollCount = status.missedPollCount + 1;
      const nextState = missedPollCount >= MISSED_POLL_LIMIT ? 'reconnecting' : state;
      return { ...status, state: nextState, errorCode: event.errorCode, missedPollCount };
    }
    case 'reconnectTimedOut':
      return state === 'reconnecting' ? { ...status, state: 'offline' } : status;
    case 'identityConfirmed':
      return { ...status, isIdentityUnconfirmed: false };
    case 'disconnected':
      return { ...status, state: 'idle', errorCode: null };
  }
}
