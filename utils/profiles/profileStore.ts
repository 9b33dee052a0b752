import type { StringStore } from '@/utils/platform/dependencies';
import { createCopyName } from '@/utils/profiles/names';
import { createPasswordStore } from '@/utils/profiles/passwordStore';
import type { NewProfile, Profile, ProfileUpdate, Target } from '@/utils/profiles/profile';
import {
  applyProfileUpdate,
  createProfile,
  findTarget,
  getPasswordRefs,
  getProfile,
  mapTargets,
  type ChangeContext,
} from '@/utils/profiles/profileChanges';
import {
  assertDocumentSize,
  assertUniqueNames,
  createProfileDocumentStore,
  type ProfileDocument,
} from '@/utils/profiles/profileDocument';
import type { SettingsStore } from '@/utils/settings/settingsStore';
import type { StoredDocument } from '@/utils/storage/documentStore';
import { createTaskQueue } from '@/utils/storage/taskQueue';

/** Each change is atomic across the profile document and the secure store: see docs/storage.md. */
export type ProfileStore = StoredDocument<ProfileDocument> & {
  addProfiles: (profiles: NewProfile[]) => Promise<Profile[]>;
  updateProfile: (profileId: string, update: ProfileUpdate) => Promise<void>;
  /** Resolves to the copy. */
  duplicateProfile: (profileId: string) => Promise<Profile>;
  deleteProfile: (profileId: string) => Promise<void>;
  recordConnection: (profileId: string) => Promise<void>;
  /** Never rejects: resolves to null if the password is missing or unreadable. */
  getPassword: (target: Pick<Target, 'id'>) => Promise<string | null>;
  savePassword: (targetId: string, password: string) => Promise<void>;
  deletePasswords: () => Promise<void>;
};

type ProfileStoreOptions = {
  keyValueStore: StringStore;
  secureStore: StringStore;
  settingsStore: SettingsStore;
  createId: () => string;
};

type Transaction = ChangeContext & { commitProfiles: (profiles: Profile[]) => Promise<void> };

export function createProfileStore({
  keyValueStore,
  secureStore,
  settingsStore,
  createId,
}: ProfileStoreOptions): ProfileStore {
  const { update: updateDocument, ...documentStore } = createProfileDocumentStore(keyValueStore);
  const passwordStore = createPasswordStore(secureStore);
  const enqueueTask = createTaskQueue();

  function getProfiles(): Profile[] {
    return documentStore.getValue().profiles;
  }

  /** False while the settings are unreadable, so that a failed load deletes no password. */
  function isPasswordSavingDisabled(): boolean {
    const settings = settingsStore.getState();
    return settings.status === 'ready' && !settings.value.shouldSavePasswords;
  }

  async function deleteUnusedPasswords(): Promise<void> {
    await passwordStore.deleteUnusedPasswords(getPasswordRefs(getProfiles()));
  }

  function beginTransaction(): Transaction {
    const batch = passwordStore.createBatch(getPasswordRefs(getProfiles()));
    return {
      createId,
      createPasswordRef: (password) =>
        password === '' || isPasswordSavingDisabled() ? null : batch.addPassword(password),
      async commitProfiles(profiles) {
        assertUniqueNames(profiles);
        const isDeletion = profiles.length < getProfiles().length;
        if (!isDeletion) assertDocumentSize(profiles);
        try {
          await batch.writePasswords();
          // The commit point: before this write, no target refers to a new password.
          await updateDocument(() => ({ profiles }));
        } finally {
          // The outcome is already decided. The next transaction or load repeats a failed deletion.
          await deleteUnusedPasswords().catch(() => undefined);
        }
      },
    };
  }

  async function loadProfiles(): Promise<void> {
    await documentStore.load();
    if (documentStore.getState().status !== 'ready') return;
    const deletion = isPasswordSavingDisabled() ? deletePasswords() : deleteUnusedPasswords();
    // Profiles are usable without the secure store, and the next load repeats the deletion.
    await deletion.catch(() => undefined);
  }

  async function eraseProfiles(): Promise<void> {
    await documentStore.erase();
    await deleteUnusedPasswords();
  }

  async function addProfiles(newProfiles: NewProfile[]): Promise<Profile[]> {
    const transaction = beginTransaction();
    const addedProfiles = newProfiles.map((profile) => createProfile(profile, transaction));
    await transaction.commitProfiles([...getProfiles(), ...addedProfiles]);
    return addedProfiles;
  }

  async function updateProfile(profileId: string, update: ProfileUpdate): Promise<void> {
    const profiles = getProfiles();
    const transaction = beginTransaction();
    const updatedProfile = applyProfileUpdate(getProfile(profiles, profileId), update, transaction);
    await transaction.commitProfiles(
      profiles.map((profile) => (profile.id === profileId ? updatedProfile : profile)),
    );
  }

  async function duplicateProfile(profileId: string): Promise<Profile> {
    const profiles = getProfiles();
    const original = getProfile(profiles, profileId);
    const existingNames = profiles.map(({ name }) => name);
    const name = createCopyName(original.name, existingNames);
    const targets = await Promise.all(
      original.targets.map(async (target) => ({
        ...target,
        password: (await passwordStore.readPassword(target.passwordRef)) ?? '',
      })),
    );
    const transaction = beginTransaction();
    const copy = createProfile({ name, targets }, transaction);
    await transaction.commitProfiles([...profiles, copy]);
    return copy;
  }

  async function deleteProfile(profileId: string): Promise<void> {
    await beginTransaction().commitProfiles(getProfiles().filter(({ id }) => id !== profileId));
  }

  async function recordConnection(profileId: string): Promise<void> {
    const lastConnectedAt = new Date().toISOString();
    await updateDocument(({ profiles }) => ({
      profiles: profiles.map((profile) =>
        profile.id === profileId ? { ...profile, lastConnectedAt } : profile,
      ),
    }));
  }

  async function getPassword(targetId: string): Promise<string | null> {
    if (isPasswordSavingDisabled()) return null;
    // Refs are reused, so the ref in a caller's outdated Target could belong to another target.
    const target = findTarget(getProfiles(), targetId);
    return passwordStore.readPassword(target?.passwordRef ?? null);
  }

  async function savePassword(targetId: string, password: string): Promise<void> {
    const transaction = beginTransaction();
    const passwordRef = transaction.createPasswordRef(password);
    if (passwordRef === null || !findTarget(getProfiles(), targetId)) return;
    await transaction.commitProfiles(
      mapTargets(getProfiles(), (target) =>
        target.id === targetId ? { ...target, passwordRef } : target,
      ),
    );
  }

  async function deletePasswords(): Promise<void> {
    if (getPasswordRefs(getProfiles()).length > 0) {
      await updateDocument(({ profiles }) => ({
        profiles: mapTargets(profiles, (target) => ({ ...target, passwordRef: null })),
      }));
    }
    await deleteUnusedPasswords();
  }

  // One queue: a concurrent deletion would remove passwords that are written but not yet committed.
  return {
    ...documentStore,
    load: () => enqueueTask(loadProfiles),
    erase: () => enqueueTask(eraseProfiles),
    addProfiles: (profiles) => enqueueTask(() => addProfiles(profiles)),
    updateProfile: (profileId, update) => enqueueTask(() => updateProfile(profileId, update)),
    duplicateProfile: (profileId) => enqueueTask(() => duplicateProfile(profileId)),
    deleteProfile: (profileId) => enqueueTask(() => deleteProfile(profileId)),
    recordConnection: (profileId) => enqueueTask(() => recordConnection(profileId)),
    getPassword: ({ id }) => enqueueTask(() => getPassword(id)).catch(() => null),
    savePassword: (targetId, password) => enqueueTask(() => savePassword(targetId, password)),
    deletePasswords: () => enqueueTask(deletePasswords),
  };
}
