import { z } from 'zod';

import type { Dependencies } from '@/utils/platform/dependencies';
import { createDocumentStore, type StoredDocument } from '@/utils/storage/documentStore';

export const MAX_WRITE_LOG_ENTRY_COUNT = 200;

// Names and values are stored as text, so an entry is readable without its profile or menu.
const writeRequestSchema = z.object({
  id: z.string(),
  targetId: z.string(),
  profileName: z.string(),
  targetLabel: z.string(),
  serialNumber: z.string().nullable(),
  variableId: z.string(),
  itemName: z.string(),
  unit: z.string(),
  oldValue: z.string(),
  /** The old value as the controller reported it, for a restore. Null if it had none. */
  rawOldValue: z.union([z.number(), z.boolean()]).nullable(),
  newValue: z.string(),
  /** Set only if the controller accepted the write and then reported another value. */
  mismatchedReadBack: z.string().nullable(),
  sentAt: z.iso.datetime(),
  result: z.enum(['ok', 'rejected', 'timeout', 'denied']),
  message: z.string(),
});

const writeLogSchema = z.object({ entries: z.array(writeRequestSchema) });

export type WriteRequest = z.infer<typeof writeRequestSchema>;
export type WriteResult = Pick<WriteRequest, 'result' | 'message' | 'mismatchedReadBack'>;

/** `entries` is ordered newest first. Each method rejects if the log cannot be stored. */
export type WriteLogStore = StoredDocument<z.infer<typeof writeLogSchema>> & {
  addEntry: (fields: Omit<WriteRequest, 'id'>) => Promise<WriteRequest>;
  setResult: (entryId: string, result: WriteResult) => Promise<void>;
  removeEntry: (entryId: string) => Promise<void>;
};

/** A refused write certainly changed nothing. Any other write may have changed the value. */
export function isRefused({ result }: WriteRequest): boolean {
  return result === 'rejected' || result === 'denied';
}

export function createWriteLogStore({
  keyValueStore,
  createId,
}: Pick<Dependencies, 'keyValueStore' | 'createId'>): WriteLogStore {
  const { update, ...document } = createDocumentStore({
    keyValueStore,
    key: 'uptower.writeLog',
    schemaVersion: 1,
    schema: writeLogSchema,
    initialValue: { entries: [] },
  });

  return {
    ...document,
    async addEntry(fields) {
      const entry = { ...fields, id: createId() };
      await update(({ entries }) => ({
        entries: [entry, ...entries].slice(0, MAX_WRITE_LOG_ENTRY_COUNT),
      }));
      return entry;
    },
    setResult: (entryId, result) =>
      update(({ entries }) => ({
        entries: entries.map((entry) => (entry.id === entryId ? { ...entry, ...result } : entry)),
      })),
    removeEntry: (entryId) =>
      update(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== entryId) })),
  };
}
