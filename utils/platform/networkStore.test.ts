import NetInfo from '@react-native-community/netinfo';

import { createNetworkStore } from '@/utils/platform/networkStore';

let mockNativeListener;

// NetInfo's own JavaScript runs, on the part of an iPhone's native side that it calls.
jest.mock('react-native', () => {
  const RNCNetInfo = {
    configure: () => undefined,
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  };
  return {
    Platform: { OS: 'ios' },
    NativeModules: { RNCNetInfo },
    TurboModuleRegistry: { get: () => RNCNetInfo, getEnforcing: () => RNCNetInfo },
    NativeEventEmitter: class {
      addListener(_eventName, listener) {
        mockNativeListener = listener;
        return { remove: () => undefined };
      }
    },
  };
});

const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useFakeTimers();
  fetchSpy.mockReset().mockResolvedValue(new Response(null, { status: 204 }));
});

test("prevents NetInfo's internet reachability requests", async () => {
  createNetworkStore();

  await jest.advanceTimersByTimeAsync(180_000);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('observes reachability requests with the default NetInfo configuration', async () => {
  NetInfo.configure({});
  NetInfo.addEventListener(() => undefined);

  await jest.advanceTimersByTimeAsync(0);

  expect(fetchSpy.mock.calls[0][0]).toContain('google.com');
});

test.each([
  ['wifi', true],
  ['ethernet', true],
  ['vpn', true],
  ['unknown', true],
  ['cellular', false],
  ['none', false],
])('maps network type %s to hasLocalNetwork %s', async (type, hasLocalNetwork) => {
  const networkStore = createNetworkStore();
  await jest.advanceTimersByTimeAsync(0);

  mockNativeListener({ type, isConnected: type !== 'none' });

  expect(networkStore.getState()).toEqual({ hasLocalNetwork });
});
