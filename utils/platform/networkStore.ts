import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkState } from '@/utils/platform/dependencies';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

const NON_LOCAL_NETWORK_TYPES = ['none', 'cellular'];

export function createNetworkStore(): ReadonlyStore<NetworkState> {
  // By default NetInfo requests a Google URL every 60 s on iOS. This call must precede any other
  // use, and NetInfo's hooks can reset the option, so no other module imports NetInfo.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const { setState, ...store } = createStore<NetworkState>(() => ({ hasLocalNetwork: true }));
  NetInfo.addEventListener(({ type }) => {
    setState({ hasLocalNetwork: !NON_LOCAL_NETWORK_TYPES.includes(type) });
  });
  return store;
}
