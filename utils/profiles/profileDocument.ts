import { z } from 'zod';

import type { StringStore } from '@/utils/platform/dependencies';
import { getNameKey } from '@/utils/profiles/names';
import { profileSchema, type Profile } from '@/utils/profiles/profile';
import { ProfileSaveError } from '@/utils/profiles/saveError';
import { createDocumentStore, type DocumentStore } from '@/utils/storage/documentStore';

/** AsyncStorage on Android accepts a value above 2 MB but cannot read it back. */
const MAX_DOCUMENT_BYTE_COUNT = 1_900_000;

/**
 * AsyncStorage on iOS moves a shorter value from its own file into a manifest, and deletes the file
 * before it writes the manifest. A crash in between would lose each profile.
 */
const MIN_STORED_TEXT_LENGTH = 1025;

const profileDocumentSchema = z.object({ profiles: z.array(profileSchema) });

export type ProfileDocument = z.infer<typeof profileDocumentSchema>;

export function createProfileDocumentStore(
  keyValueStore: StringStore,
): DocumentStore<ProfileDocument> {
  return createDocumentStore({
    keyValueStore: {
      ...keyValueStore,
      setItem: (key, json) => keyValueStore.setItem(key, json.padEnd(MIN_STORED_TEXT_LENGTH)),
    },
    key: 'uptower.profiles',
    schemaVersion: 1,
    schema: profileDocumentSchema,
    initialValue: { profiles: [] },
  });
}

export function assertUniqueNames(profiles: Profile[]): void {
  const nameCount = new Set(profiles.map(({ name }) => getNameKey(name))).size;
  if (nameCount < profiles.length) {
    throw new Error(`${profiles.length} profiles have only ${nameCount} distinct names`);
  }
}

export function assertDocumentSize(profiles: Profile[]): void {
  const byteCount = new TextEncoder().encode(JSON.stringify(profiles)).length;
  if (byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    throw new ProfileSaveError(
      'documentTooLarge',
      `Profiles take ${byteCount} bytes; expected at most ${MAX_DOCUMENT_BYTE_COUNT}`,
    );
  }
}
