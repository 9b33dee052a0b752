import { z } from 'zod';

import type { StringStore } from '@/utils/platform/dependencies';
import { createDocumentStore, type DocumentStore } from '@/utils/storage/documentStore';

export const POLL_INTERVAL_RANGE_MS = { min: 1000, max: 10_000 };
export const REQUEST_TIMEOUT_RANGE_MS = { min: 1000, max: 30_000 };

const settingsSchema = z.object({
  pollIntervalMs: z.int().min(POLL_INTERVAL_RANGE_MS.min).max(POLL_INTERVAL_RANGE_MS.max),
  requestTimeoutMs: z.int().min(REQUEST_TIMEOUT_RANGE_MS.min).max(REQUEST_TIMEOUT_RANGE_MS.max),
  /** False while the "Clear saved passwords" toggle is on. */
  shouldSavePasswords: z.boolean(),
  /** Hosts outside the private ranges that the user confirmed to be inside the park network. */
  confirmedHosts: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = DocumentStore<Settings>;

export function createSettingsStore(keyValueStore: StringStore): SettingsStore {
  return createDocumentStore({
    keyValueStore,
    key: 'uptower.settings',
    schemaVersion: 1,
    schema: settingsSchema,
    initialValue: {
      pollIntervalMs: 1000,
      requestTimeoutMs: 3000,
      shouldSavePasswords: true,
      confirmedHosts: [],
    },
  });
}
