import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createDeviceDependencies } from '@/utils/platform/deviceDependencies';

jest.mock('@react-native-async-storage/async-storage', () => ({ setItem: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  setItemAsync: jest.fn(),
}));

test('stores a secure entry as WHEN_UNLOCKED_THIS_DEVICE_ONLY', async () => {
  const { secureStore } = createDeviceDependencies();

  await secureStore.setItem('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('key', 'secret', {
    keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  });
});

test('rejects without a fallback to AsyncStorage when the secure store fails', async () => {
  const { secureStore } = createDeviceDependencies();
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(secureStore.setItem('key', 'secret')).rejects.toThrow('unavailable');
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
