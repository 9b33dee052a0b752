import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createSecureStore } from '@/utils/platform/deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ setItem: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  setItemAsync: jest.fn(),
}));

test('stores a secure entry as WHEN_UNLOCKED_THIS_DEVICE_ONLY', async () => {
  await createSecureStore().setItem('key', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('key', 'secret', {
    keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  });
});

test('rejects without a fallback to AsyncStorage when the secure store fails', async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(createSecureStore().setItem('key', 'secret')).rejects.toThrow('unavailable');
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
