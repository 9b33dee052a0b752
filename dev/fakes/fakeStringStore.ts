import type { StringStore } from '@/utils/platform/dependencies';

type StoreCall = { method: keyof StringStore; key: string; value?: string };

export type FakeStringStore = StringStore & {
  entries: Map<string, string>;
  /** Runs before each call. Throwing from it makes that call reject and change nothing. */
  interceptCalls: (interceptor: ((call: StoreCall) => void) | null) => void;
};

const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

function createFakeStringStore(keyPattern: RegExp): FakeStringStore {
  const entries = new Map<string, string>();
  let currentInterceptor: ((call: StoreCall) => void) | null = null;

  function checkCall(call: StoreCall): void {
    if (!keyPattern.test(call.key)) throw new Error(`Key ${call.key} must match ${keyPattern}`);
    currentInterceptor?.(call);
  }

  return {
    entries,
    interceptCalls(interceptor) {
      currentInterceptor = interceptor;
    },
    async getItem(key) {
      checkCall({ method: 'getItem', key });
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      checkCall({ method: 'setItem', key, value });
      entries.set(key, value);
    },
    async removeItem(key) {
      checkCall({ method: 'removeItem', key });
      entries.delete(key);
    },
  };
}

export function createFakeKeyValueStore(): FakeStringStore {
  return createFakeStringStore(/./);
}

export function createFakeSecureStore(): FakeStringStore {
  return createFakeStringStore(SECURE_STORE_KEY_PATTERN);
}
