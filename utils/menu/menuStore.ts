import { createStore } from 'zustand/vanilla';

import type {
  ControllerErrorCode,
  ControllerResult,
  MenuResponse,
} from '@/utils/controller/controllerClient';
import { buildMenu, type Menu, type MenuLimitErrorCode } from '@/utils/menu/menu';
import type { Connection } from '@/utils/session/connection';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

const MAX_ATTEMPT_COUNT = 3;
/** On Android an interrupted download gives a truncated body, and therefore `invalidResponse`. */
const TRANSIENT_ERROR_CODES: ControllerErrorCode[] = ['noResponse', 'invalidResponse'];

export type MenuErrorCode = ControllerErrorCode | MenuLimitErrorCode;

export type MenuState =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: MenuErrorCode }
  | { status: 'ready'; menu: Menu };

export type MenuStore = ReadonlyStore<MenuState> & {
  /** For Retry. Does nothing while a request is in flight. Never rejects. */
  loadMenu: () => Promise<void>;
};

async function readMenuWithRetries(
  connection: Connection,
): Promise<ControllerResult<MenuResponse>> {
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const response = await connection.readMenu();
    if (response.isOk || !TRANSIENT_ERROR_CODES.includes(response.errorCode)) return response;
  }
  return connection.readMenu();
}

/** Loads the menu when `connection` becomes connected, and caches it for the session. */
export function createMenuStore(connection: Connection): MenuStore {
  const { setState, ...store } = createStore<MenuState>(() => ({ status: 'loading' }));
  let isRequestInFlight = false;

  async function loadMenu(): Promise<void> {
    if (isRequestInFlight) return;
    isRequestInFlight = true;
    setState({ status: 'loading' }, true);
    const response = await readMenuWithRetries(connection);
    isRequestInFlight = false;
    if (connection.signal.aborted) return;

    const result = response.isOk ? buildMenu(response.value) : response;
    if (result.isOk) setState({ status: 'ready', menu: result.value }, true);
    else setState({ status: 'failed', errorCode: result.errorCode }, true);
  }

  connection.statusStore.subscribe((status, previousStatus) => {
    const hasConnected = status.state === 'connected' && previousStatus.state !== 'connected';
    if (hasConnected && store.getState().status !== 'ready') void loadMenu();
  });

  return { ...store, loadMenu };
}
