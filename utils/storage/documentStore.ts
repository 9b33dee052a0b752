import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { StringStore } from '@/utils/platform/dependencies';
import { createTaskQueue } from '@/utils/storage/taskQueue';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

export type DocumentLoadFailure = 'unreadable' | 'newerVersion';

export type DocumentState<Value> =
  | { status: 'loading' }
  | { status: 'ready'; value: Value }
  | { status: 'failed'; failure: DocumentLoadFailure };

/** The part of a document store that screens use to show it, retry a load or erase it. */
export type StoredDocument<Value> = ReadonlyStore<DocumentState<Value>> & {
  /** Never rejects: a failure becomes the `failed` status. */
  load: () => Promise<void>;
  /** Throws unless the status is `ready`, so unreadable data is never treated as empty. */
  getValue: () => Value;
  erase: () => Promise<void>;
};

export type DocumentStore<Value> = StoredDocument<Value> & {
  /** Stores the new value, then publishes it. A rejection leaves the old value in place. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
};

type DocumentStoreOptions<Value> = {
  keyValueStore: StringStore;
  key: string;
  schemaVersion: number;
  schema: z.ZodType<Value>;
  initialValue: Value;
};

const versionSchema = z.object({ schemaVersion: z.int() });

/** One validated JSON document, stored under `key` as `{ schemaVersion, ...value }`. */
export function createDocumentStore<Value extends object>({
  keyValueStore,
  key,
  schemaVersion,
  schema,
  initialValue,
}: DocumentStoreOptions<Value>): DocumentStore<Value> {
  // zustand's persist middleware is unsuitable: it overwrites stored data after a failed read.
  const { setState, ...store } = createStore<DocumentState<Value>>(() => ({ status: 'loading' }));
  const enqueueTask = createTaskQueue();

  async function readState(): Promise<DocumentState<Value>> {
    try {
      const text = await keyValueStore.getItem(key);
      if (text === null) return { status: 'ready', value: initialValue };
      const json: unknown = JSON.parse(text);
      if (versionSchema.parse(json).schemaVersion > schemaVersion) {
        return { status: 'failed', failure: 'newerVersion' };
      }
      return { status: 'ready', value: schema.parse(json) };
    } catch {
      return { status: 'failed', failure: 'unreadable' };
    }
  }

  function getValue(): Value {
    const state = store.getState();
    if (state.status !== 'ready') {
      throw new Error(`Document ${key} has status ${state.status}; expected ready`);
    }
    return state.value;
  }

  return {
    ...store,
    getValue,
    load: () => enqueueTask(async () => setState(await readState(), true)),
    update: (getNextValue) =>
      enqueueTask(async () => {
        // A value that fails the schema would make the whole document unreadable at the next start.
        const value = schema.parse(getNextValue(getValue()));
        await keyValueStore.setItem(key, JSON.stringify({ schemaVersion, ...value }));
        setState({ status: 'ready', value }, true);
      }),
    erase: () =>
      enqueueTask(async () => {
        await keyValueStore.removeItem(key);
        setState({ status: 'ready', value: initialValue }, true);
      }),
  };
}
