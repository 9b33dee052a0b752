import type { StringStore } from '@/utils/platform/dependencies';
import {
  formatPasswordRef,
  formatSlotBitmap,
  parsePasswordRefs,
  parseSlotBitmap,
} from '@/utils/profiles/passwordSlots';
import { ProfileSaveError } from '@/utils/profiles/saveError';

const INDEX_KEY = 'uptower.passwordIndex';

type PasswordBatch = {
  /** Returns the ref that `password` will have. Stores nothing yet. */
  addPassword: (password: string) => string;
  writePasswords: () => Promise<void>;
};

type PasswordStore = {
  readPassword: (passwordRef: string | null) => Promise<string | null>;
  /** The batch never overwrites a password in `usedRefs`. */
  createBatch: (usedRefs: string[]) => PasswordBatch;
  deleteUnusedPasswords: (usedRefs: string[]) => Promise<void>;
};

/**
 * Secure store keys cannot be listed, and iOS keeps them after an uninstall. An index in the
 * secure store therefore lists each slot from before its write until after its deletion.
 */
export function createPasswordStore(secureStore: StringStore): PasswordStore {
  async function readEntry(key: string): Promise<string | null> {
    try {
      return await secureStore.getItem(key);
    } catch {
      throw new ProfileSaveError('secureStoreUnavailable', `Failed to read secure key ${key}`);
    }
  }

  /** An empty `value` deletes the entry. */
  async function writeEntry(key: string, value: string): Promise<void> {
    try {
      await (value === '' ? secureStore.removeItem(key) : secureStore.setItem(key, value));
    } catch {
      throw new ProfileSaveError('secureStoreUnavailable', `Failed to write secure key ${key}`);
    }
  }

  async function readIndex(): Promise<Set<number>> {
    return parseSlotBitmap((await readEntry(INDEX_KEY)) ?? '');
  }

  async function replaceIndex(oldSlots: Set<number>, newSlots: Set<number>): Promise<void> {
    const bitmap = formatSlotBitmap(newSlots);
    if (bitmap !== formatSlotBitmap(oldSlots)) await writeEntry(INDEX_KEY, bitmap);
  }

  function createBatch(usedRefs: string[]): PasswordBatch {
    const usedSlots = parsePasswordRefs(usedRefs);
    const passwordsByRef = new Map<string, string>();
    let slot = 0;

    return {
      addPassword(password) {
        while (usedSlots.has(slot)) slot += 1;
        usedSlots.add(slot);
        const passwordRef = formatPasswordRef(slot);
        passwordsByRef.set(passwordRef, password);
        return passwordRef;
      },
      async writePasswords() {
        // Profiles without any password stay editable on a phone whose secure store is broken.
        if (usedSlots.size === 0) return;
        const indexedSlots = await readIndex();
        await replaceIndex(indexedSlots, new Set([...indexedSlots, ...usedSlots]));
        for (const [passwordRef, password] of passwordsByRef) {
          await writeEntry(passwordRef, password);
        }
      },
    };
  }

  async function deleteUnusedPasswords(usedRefs: string[]): Promise<void> {
    const usedSlots = parsePasswordRefs(usedRefs);
    const indexedSlots = await readIndex();
    for (const slot of indexedSlots) {
      if (!usedSlots.has(slot)) await writeEntry(formatPasswordRef(slot), '');
    }
    await replaceIndex(indexedSlots, usedSlots);
  }

  return {
    readPassword: async (passwordRef) => (passwordRef === null ? null : readEntry(passwordRef)),
    createBatch,
    deleteUnusedPasswords,
  };
}
