import { z } from 'zod';

import { createFakeKeyValueStore } from '@/dev/fakes/fakeStringStore';
import { failCalls } from '@/tests/support/storeFaults';
import { createDocumentStore } from '@/utils/storage/documentStore';

const KEY = 'counter';

async function loadCounterStore(storedText) {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.entries.set(KEY, storedText);
  const store = createDocumentStore({
    keyValueStore,
    key: KEY,
    schemaVersion: 1,
    schema: z.object({ count: z.int() }),
    initialValue: { count: 0 },
  });
  await store.load();
  return { store, keyValueStore };
}

function incrementCount({ count }) {
  return { count: count + 1 };
}

test.each([
  ['{', 'unreadable'],
  ['', 'unreadable'],
  ['{"count":1}', 'unreadable'],
  ['{"schemaVersion":1,"count":"1"}', 'unreadable'],
  ['{"schemaVersion":2,"count":1}', 'newerVersion'],
])('loading %j fails as %s', async (storedText, failure) => {
  const { store } = await loadCounterStore(storedText);
  expect(store.getState()).toEqual({ status: 'failed', failure });
});

test('update does not overwrite a document that failed to load', async () => {
  const { store, keyValueStore } = await loadCounterStore('{');
  await expect(store.update(() => ({ count: 1 }))).rejects.toThrow('expected ready');
  expect(keyValueStore.entries.get(KEY)).toBe('{');
});

test('concurrent updates each see the previous result', async () => {
  const { store } = await loadCounterStore('{"schemaVersion":1,"count":1}');
  await Promise.all([store.update(incrementCount), store.update(incrementCount)]);
  expect(store.getValue()).toEqual({ count: 3 });
});

test('a failed write keeps the old value', async () => {
  const { store, keyValueStore } = await loadCounterStore('{"schemaVersion":1,"count":1}');
  failCalls(keyValueStore);
  await expect(store.update(incrementCount)).rejects.toThrow('Injected failure');
  expect(store.getValue()).toEqual({ count: 1 });
});
