import { createStore } from 'zustand/vanilla';

import type {
  ControllerClient,
  ControllerResult,
  LoginResponse,
} from '@/utils/controller/controllerClient';
import type { AppStatus } from '@/utils/platform/dependencies';
import {
  CANCELLED_RESULT,
  createAuthenticator,
  type Authenticator,
  type SendAuthenticatedRequest,
} from '@/utils/session/authenticator';
import type { Connection, PollEvent, SessionTarget } from '@/utils/session/connection';
import { createPausableTimer } from '@/utils/session/pausableTimer';
import { createPollLoop } from '@/utils/session/pollLoop';
import type { SessionClock } from '@/utils/session/sessionClock';
import {
  IDLE_STATUS,
  isDifferentTurbine,
  isLoggedIn,
  RECONNECT_TIMEOUT_MS,
  reduceSession,
  type SessionEvent,
} from '@/utils/session/sessionStatus';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';
import { createSubscriptions } from '@/utils/variables/subscriptions';
import { MISSING_READING } from '@/utils/variables/variableReading';
import { createVariableStore, type ReadingsById } from '@/utils/variables/variableStore';

/** A connection together with the operations that only its session may use. */
export type ManagedConnection = Connection & {
  variableStore: ReadonlyStore<ReadingsById>;
  /** False in the background, and in each state other than connected and reconnecting. */
  isPollingStore: ReadonlyStore<boolean>;
  /** Applies in the idle, offline and failed states; otherwise returns `cancelled`. */
  logIn: (password: string) => Promise<ControllerResult<null>>;
  /** Final: no request is sent and no timer runs afterwards. */
  close: () => void;
};

export type ConnectionOptions = {
  target: SessionTarget;
  client: ControllerClient;
  clock: SessionClock;
  appStatusStore: ReadonlyStore<AppStatus>;
  getPollIntervalMs: () => number;
  /** A login returned another serial number. The callback must close the connection. */
  onDifferentTurbine: (serialNumber: string | null) => void;
};

export function createConnection(options: ConnectionOptions): ManagedConnection {
  const { target, client, clock, appStatusStore } = options;
  const abortController = new AbortController();
  const statusStore = createStore(() => IDLE_STATUS);
  const isPollingStore = createStore(() => false);
  const subscriptions = createSubscriptions();
  const variableStore = createVariableStore({ clock, isSubscribed: subscriptions.isSubscribed });
  const pollListeners = new Set<(event: PollEvent) => void>();
  const pollLoop = createPollLoop({ clock, getIntervalMs: options.getPollIntervalMs, sendPoll });
  const reconnectTimer = createPausableTimer(clock, RECONNECT_TIMEOUT_MS, () =>
    dispatchEvent({ type: 'reconnectTimedOut' }),
  );
  const unsubscribeAppStatus = appStatusStore.subscribe(applyState);
  // Null in the idle, offline and failed states, in which nothing may be sent.
  let authenticator: Authenticator | null = null;

  // This is the first listener, so the first poll is sent ahead of the menu request.
  statusStore.subscribe((status, previousStatus) => {
    if (status.state !== previousStatus.state) applyState();
  });

  function dispatchEvent(event: SessionEvent): void {
    statusStore.setState((status) => reduceSession(status, event), true);
  }

  function emitPollEvent(event: PollEvent): void {
    for (const listener of pollListeners) listener(event);
  }

  /** Starts and stops requests and timers to match the session state and the app status. */
  function applyState(): void {
    const { state } = statusStore.getState();
    const isForeground = appStatusStore.getState() !== 'background';

    if (state !== 'connecting' && !isLoggedIn(state)) {
      authenticator?.dispose();
      authenticator = null;
    }

    if (state !== 'reconnecting') reconnectTimer.reset();
    else if (isForeground) reconnectTimer.resume();
    else reconnectTimer.pause();

    setIsPolling(isLoggedIn(state) && isForeground);
  }

  function setIsPolling(isPolling: boolean): void {
    variableStore.setIsPolling(isPolling);
    if (isPolling === isPollingStore.getState()) return;
    if (isPolling) {
      pollLoop.start();
    } else {
      pollLoop.stop();
      emitPollEvent({ type: 'gap', timeMs: Date.now() });
    }
    isPollingStore.setState(isPolling);
  }

  async function sendRead<Value>(
    sendRequest: SendAuthenticatedRequest<Value>,
    signal?: AbortSignal,
  ): Promise<ControllerResult<Value>> {
    if (abortController.signal.aborted) return CANCELLED_RESULT;
    if (authenticator === null || !isLoggedIn(statusStore.getState().state)) {
      return { isOk: false, errorCode: statusStore.getState().errorCode ?? 'noResponse' };
    }
    return authenticator.sendRead(sendRequest, signal);
  }

  async function readVariables(
    variableIds: readonly string[],
    signal?: AbortSignal,
  ): Promise<ControllerResult<ReadingsById>> {
    return sendRead(async (context) => {
      const request = variableStore.createRequest(variableIds);
      const result = await client.readVariables(variableIds, context);
      if (context.signal.aborted) return CANCELLED_RESULT;
      if (!result.isOk) return result;
      return { isOk: true, value: variableStore.applyResponse(request, result.value) };
    }, signal);
  }

  async function sendPoll(signal: AbortSignal): Promise<void> {
    const result = await readVariables(subscriptions.getVariableIds(), signal);
    if (signal.aborted) return;
    const timeMs = Date.now();
    if (result.isOk) {
      dispatchEvent({ type: 'pollSucceeded', timeMs });
      emitPollEvent({ type: 'readings', timeMs, readings: result.value });
    } else {
      dispatchEvent({ type: 'pollMissed', errorCode: result.errorCode });
      emitPollEvent({ type: 'gap', timeMs });
    }
  }

  function acceptLogin({ accessLevel, serialNumber }: LoginResponse): void {
    if (isDifferentTurbine(statusStore.getState(), serialNumber)) {
      options.onDifferentTurbine(serialNumber);
    } else {
      dispatchEvent({ type: 'loginSucceeded', accessLevel, serialNumber, timeMs: Date.now() });
    }
  }

  return {
    target,
    statusStore,
    variableStore,
    isPollingStore,
    signal: abortController.signal,
    async logIn(password) {
      if (abortController.signal.aborted || authenticator !== null) return CANCELLED_RESULT;
      authenticator = createAuthenticator({
        client,
        credentials: { login: target.login, password },
        onLogin: acceptLogin,
        onRejection: (errorCode) => dispatchEvent({ type: 'authenticationRejected', errorCode }),
      });
      const pendingResult = authenticator.logIn();
      dispatchEvent({ type: 'connectRequested' });
      const result = await pendingResult;
      if (!result.isOk) dispatchEvent({ type: 'connectFailed', errorCode: result.errorCode });
      return result;
    },
    subscribeVariables(variableIds) {
      // With a poll interval of 10 s, a menu level would otherwise open without values for as long.
      if (!variableIds.every(subscriptions.isSubscribed)) pollLoop.requestEarlyPoll();
      return subscriptions.addSubscription(variableIds);
    },
    addPollListener(listener) {
      pollListeners.add(listener);
      return () => pollListeners.delete(listener);
    },
    async readVariable(variableId) {
      const result = await readVariables([variableId]);
      if (!result.isOk) return result;
      return { isOk: true, value: result.value.get(variableId) ?? MISSING_READING };
    },
    readMenu: () => sendRead(client.readMenu),
    readAlarms: () => sendRead(client.readAlarms),
    async writeVariable(variableId, value) {
      // There is no valid token, and tokenRejected tells the caller that nothing was applied.
      if (authenticator === null) return { isOk: false, errorCode: 'tokenRejected' };
      return authenticator.sendWrite((context) => client.writeVariable(variableId, value, context));
    },
    confirmIdentity: () => dispatchEvent({ type: 'identityConfirmed' }),
    close() {
      unsubscribeAppStatus();
      pollListeners.clear();
      abortController.abort();
      dispatchEvent({ type: 'disconnected' });
      variableStore.dispose();
    },
  };
}
