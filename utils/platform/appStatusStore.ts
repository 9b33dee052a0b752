import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppStatus } from '@/utils/platform/dependencies';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

function getAppStatus(appState: AppStateStatus): AppStatus {
  return appState === 'background' || appState === 'inactive' ? appState : 'active';
}

export function createAppStatusStore(): ReadonlyStore<AppStatus> {
  const { setState, ...store } = createStore(() => getAppStatus(AppState.currentState));
  AppState.addEventListener('change', (appState) => setState(getAppStatus(appState), true));
  return store;
}
