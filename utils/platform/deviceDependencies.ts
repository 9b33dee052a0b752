import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';

import { createAppStatusStore } from '@/utils/platform/appStatusStore';
import type { Dependencies } from '@/utils/platform/dependencies';
import { createKeyValueStore, createSecureStore } from '@/utils/platform/deviceStorage';
import { createFileAccess } from '@/utils/platform/fileAccess';
import { createNetworkStore } from '@/utils/platform/networkStore';

export function createDeviceDependencies(): Dependencies {
  return {
    secureStore: createSecureStore(),
    keyValueStore: createKeyValueStore(),
    // Unlike React Native's XHR-based fetch, expo/fetch implements redirect: 'manual'.
    fetch,
    appStatusStore: createAppStatusStore(),
    networkStore: createNetworkStore(),
    files: createFileAccess(),
    createId: randomUUID,
  };
}
