import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFakeFiles, type FakeFiles } from '@/dev/fakes/fakeFiles';
import {
  createFakeKeyValueStore,
  createFakeSecureStore,
  type FakeStringStore,
} from '@/dev/fakes/fakeStringStore';
import type {
  AppStatus,
  Dependencies,
  FetchFunction,
  NetworkState,
} from '@/utils/platform/dependencies';

export type FakeDependencies = Dependencies & {
  secureStore: FakeStringStore;
  keyValueStore: FakeStringStore;
  appStatusStore: StoreApi<AppStatus>;
  networkStore: StoreApi<NetworkState>;
  files: FakeFiles;
};

export function createFakeDependencies(fetch: FetchFunction): FakeDependencies {
  let idCount = 0;
  return {
    secureStore: createFakeSecureStore(),
    keyValueStore: createFakeKeyValueStore(),
    fetch,
    appStatusStore: createStore<AppStatus>(() => 'active'),
    networkStore: createStore<NetworkState>(() => ({ hasLocalNetwork: true })),
    files: createFakeFiles(),
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
