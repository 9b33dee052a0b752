import {
  createNewProfile,
  createPassword,
  getStoredPasswords,
  PROFILES_KEY,
  readProfiles,
  startProfileStore,
} from '@/tests/support/profileStorage';
import { failCalls } from '@/tests/support/storeFaults';
import { getSaveErrorAdvice } from '@/utils/profiles/saveError';

const PARK_A = createNewProfile('Park A');
const PARK_B = createNewProfile('Park B');

async function startWithParkA() {
  const context = await startProfileStore();
  const [profile] = await context.profileStore.addProfiles([PARK_A]);
  return { ...context, profile };
}

describe('addProfiles', () => {
  test('stores profiles and passwords across a restart', async () => {
    const { dependencies } = await startWithParkA();

    const { profileStore } = await startProfileStore(dependencies);

    expect(await readProfiles(profileStore)).toEqual([PARK_A]);
  });

  test('writes no password to the key-value store', async () => {
    const { keyValueStore } = await startWithParkA();

    expect(keyValueStore.entries.get(PROFILES_KEY)).not.toContain(createPassword(''));
  });

  test('keeps both of two concurrent additions', async () => {
    const { profileStore } = await startProfileStore();

    await Promise.all([profileStore.addProfiles([PARK_A]), profileStore.addProfiles([PARK_B])]);

    expect(await readProfiles(profileStore)).toEqual([PARK_A, PARK_B]);
  });

  test('adds nothing if one name is in use', async () => {
    const { profileStore } = await startWithParkA();

    const addition = profileStore.addProfiles([PARK_B, createNewProfile('park a')]);

    await expect(addition).rejects.toThrow('distinct names');
    expect(await readProfiles(profileStore)).toEqual([PARK_A]);
  });

  test('refuses a document that Android could not read back', async () => {
    const { profileStore } = await startProfileStore();
    const profiles = Array.from({ length: 800 }, (_, index) =>
      createNewProfile(`Park ${index}`, 16),
    );

    const advice = await profileStore.addProfiles(profiles).catch(getSaveErrorAdvice);

    expect(advice).toContain('The profile list is full');
  });
});

describe('updateProfile', () => {
  test('keeps the id and password of each reordered target whose password is empty', async () => {
    const { profileStore, profile } = await startWithParkA();
    const targets = profile.targets.map((target) => ({ ...target, password: '' })).reverse();

    await profileStore.updateProfile(profile.id, { name: 'Park A', targets });

    expect(profileStore.getValue().profiles[0].targets).toEqual([...profile.targets].reverse());
  });

  test('deletes the password of a removed target', async () => {
    const { profileStore, secureStore, profile } = await startWithParkA();
    const targets = [{ ...profile.targets[1], password: '' }];

    await profileStore.updateProfile(profile.id, { name: 'Park A', targets });

    expect(getStoredPasswords(secureStore)).toEqual([PARK_A.targets[1].password]);
  });
});

describe('duplicateProfile', () => {
  test('leaves the copy usable after the original is deleted', async () => {
    const { profileStore, profile } = await startWithParkA();

    await profileStore.duplicateProfile(profile.id);
    await profileStore.deleteProfile(profile.id);

    expect(await readProfiles(profileStore)).toEqual([{ ...PARK_A, name: 'Park A copy' }]);
  });

  test('leaves the original usable after the copy is deleted', async () => {
    const { profileStore, profile } = await startWithParkA();

    const copy = await profileStore.duplicateProfile(profile.id);
    await profileStore.deleteProfile(copy.id);

    expect(await readProfiles(profileStore)).toEqual([PARK_A]);
  });

  test('does not copy lastConnectedAt', async () => {
    const { profileStore, profile } = await startWithParkA();
    await profileStore.recordConnection(profile.id);

    await profileStore.duplicateProfile(profile.id);

    const times = profileStore.getValue().profiles.map(({ lastConnectedAt }) => lastConnectedAt);
    expect(times).toEqual([expect.any(String), null]);
  });
});

describe('deleteProfile', () => {
  test('empties the secure store with the last profile', async () => {
    const { profileStore, secureStore, profile } = await startWithParkA();

    await profileStore.deleteProfile(profile.id);

    expect(secureStore.entries.size).toBe(0);
  });

  test('keeps the profile while the secure store is unavailable', async () => {
    const { profileStore, secureStore, profile } = await startWithParkA();
    failCalls(secureStore);

    await expect(profileStore.deleteProfile(profile.id)).rejects.toThrow('secure key');
    expect(profileStore.getValue().profiles).toEqual([profile]);
  });
});

describe('getPassword', () => {
  test('resolves to null while the secure store is unavailable', async () => {
    const { profileStore, secureStore, profile } = await startWithParkA();
    failCalls(secureStore);

    expect(await profileStore.getPassword(profile.targets[0])).toBeNull();
  });

  test('resolves to null for a deleted target whose ref was reused', async () => {
    const { profileStore, profile } = await startWithParkA();
    await profileStore.deleteProfile(profile.id);

    const [otherProfile] = await profileStore.addProfiles([PARK_B]);

    expect(otherProfile.targets[0].passwordRef).toBe(profile.targets[0].passwordRef);
    expect(await profileStore.getPassword(profile.targets[0])).toBeNull();
  });
});

describe('savePassword', () => {
  test('replaces the password of that target only', async () => {
    const { profileStore, profile } = await startWithParkA();

    await profileStore.savePassword(profile.targets[1].id, createPassword('new'));

    const [{ targets }] = await readProfiles(profileStore);
    expect(targets).toEqual([
      PARK_A.targets[0],
      { ...PARK_A.targets[1], password: createPassword('new') },
    ]);
  });

  test('stores nothing for a deleted target', async () => {
    const { profileStore, secureStore, profile } = await startWithParkA();
    await profileStore.deleteProfile(profile.id);

    await profileStore.savePassword(profile.targets[0].id, createPassword('new'));

    expect(secureStore.entries.size).toBe(0);
  });
});

test.each(['deletePasswords', 'erase'])('%s rejects if a password remains', async (methodName) => {
  const { profileStore, secureStore } = await startWithParkA();
  failCalls(secureStore, ({ method }) => method === 'removeItem');

  await expect(profileStore[methodName]()).rejects.toThrow('secure key');
});

describe('while shouldSavePasswords is false', () => {
  function storeDisabledSetting(settingsStore) {
    return settingsStore.update((settings) => ({ ...settings, shouldSavePasswords: false }));
  }

  test('no operation stores a password', async () => {
    const { profileStore, settingsStore, secureStore } = await startProfileStore();
    await storeDisabledSetting(settingsStore);

    const [profile] = await profileStore.addProfiles([PARK_A]);
    await profileStore.savePassword(profile.targets[0].id, createPassword('new'));
    const copy = await profileStore.duplicateProfile(profile.id);
    await profileStore.updateProfile(copy.id, PARK_B);

    expect(secureStore.entries.size).toBe(0);
  });

  test('a profile is saved without the secure store', async () => {
    const { profileStore, settingsStore, secureStore } = await startProfileStore();
    await storeDisabledSetting(settingsStore);
    failCalls(secureStore);

    await profileStore.addProfiles([PARK_A]);

    expect(profileStore.getValue().profiles).toHaveLength(1);
  });

  test('load finishes an interrupted deletion', async () => {
    const { dependencies, settingsStore, secureStore } = await startWithParkA();
    await storeDisabledSetting(settingsStore);

    await startProfileStore(dependencies);

    expect(secureStore.entries.size).toBe(0);
  });
});
