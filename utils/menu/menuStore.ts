import { createStore } from 'zustand/vanilla';

import type { ControllerErrorCode } from '@/utils/controller/controllerClient';
import { buildMenu, type Menu, type MenuLimitErrorCode } from '@/utils/menu/menu';
import type { Connection } from '@/utils/session/connection';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

export type MenuErrorCode = ControllerErrorCode | MenuLimitErrorCode;

export type MenuState =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: MenuErrorCode }
  | { status: 'ready'; menu: Menu };

export type MenuStore = ReadonlyStore<MenuState> & {
  /** For Retry. Does nothing while a request is in flight. Never rejects. */
  loadMenu: () => Promise<void>;
};

/** Loads the menu when `connection` first becomes connected, and caches it for the session. */
export function createMenuStore(connection: Connection): MenuStore {
  const { setState, ...store } = createStore<MenuState>(() => ({ status: 'loading' }));
  let isRequestInFlight = false;

  async function loadMenu(): Promise<void> {
    if (isRequestInFlight) return;
    isRequestInFlight = true;
    setState({ status: 'loading' }, true);
    const response = await connection.readMenu();
    isRequestInFlight = false;
    if (connection.signal.aborted) return;

    const result = response.isOk ? buildMenu(response.value) : response;
    if (result.isOk) setState({ status: 'ready', menu: result.value }, true);
    else setState({ status: 'failed', errorCode: result.errorCode }, true);
  }

  const unsubscribe = connection.statusStore.subscribe(({ state }) => {
    if (state !== 'connected') return;
    unsubscribe();
    void loadMenu();
  });

  return { ...store, loadMenu };
}
