import { NativeModules } from 'react-native';

import { getBundleHost } from '@/dev/getBundleHost';

test.each([
  ['Expo Go', 'http://127.0.0.2:8081/index.ts.bundle?platform=ios'],
  ['a debug build', 'http://127.0.0.2:8081/.expo/.virtual-metro-entry.bundle?platform=ios'],
])('returns the host from which %s loaded the bundle', (_client, scriptURL) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

  expect(getBundleHost()).toBe('127.0.0.2');
});
