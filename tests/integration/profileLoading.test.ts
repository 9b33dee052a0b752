import { createFakeDependencies } from '@/dev/fakes/fakeDependencies';
import version1Document from '@/tests/fixtures/profilesVersion1.json';
import {
  createNewProfile,
  createPassword,
  getStoredPasswords,
  PASSWORD_INDEX_KEY,
  PROFILES_KEY,
  readProfiles,
  recordCalls,
  startProfileStore,
} from '@/tests/support/profileStorage';
import { failCalls } from '@/tests/support/storeFaults';

const PARK_A = createNewProfile('Park A');

async function storeProfiles(profiles = [PARK_A]) {
  const { profileStore, dependencies } = await startProfileStore();
  await profileStore.addProfiles(profiles);
  return dependencies;
}

describe('stored version 1 data', () => {
  function startWithVersion1() {
    const dependencies = createFakeDependencies();
    dependencies.keyValueStore.entries.set('uptower.profiles', JSON.stringify(version1Document));
    dependencies.secureStore.entries
      .set('uptower.passwordIndex', '1a')
      .set('uptower.password.0', createPassword(0))
      .set('uptower.password.5', createPassword(5))
      .set('uptower.password.7', createPassword(7));
    return startProfileStore(dependencies);
  }

  test('loads each field', async () => {
    const { profileStore } = await startWithVersion1();

    expect(profileStore.getValue().profiles).toEqual(version1Document.profiles);
  });

  test('resolves each passwordRef', async () => {
    const { profileStore } = await startWithVersion1();

    const targets = (await readProfiles(profileStore)).flatMap((profile) => profile.targets);

    expect(targets.map(({ password }) => password)).toEqual([
      createPassword(5),
      null,
      createPassword(0),
    ]);
  });

  test('deletes the indexed password that no target refers to', async () => {
    const { secureStore } = await startWithVersion1();

    expect(getStoredPasswords(secureStore)).toEqual([createPassword(0), createPassword(5)]);
  });
});

describe.each([
  ['truncated JSON', '{"schemaVersion":1,"profi', 'unreadable'],
  ['an invalid profile', '{"schemaVersion":1,"profiles":[{"name":"Park A"}]}', 'unreadable'],
  ['a newer schemaVersion', '{"schemaVersion":2,"profiles":[]}', 'newerVersion'],
])('a document with %s', (_defect, text, failure) => {
  async function startWithDefect() {
    const dependencies = await storeProfiles();
    dependencies.keyValueStore.entries.set(PROFILES_KEY, text);
    return startProfileStore(dependencies);
  }

  test(`fails to load as ${failure}`, async () => {
    const { profileStore } = await startWithDefect();

    expect(profileStore.getState()).toEqual({ status: 'failed', failure });
  });

  test('is not overwritten by a save', async () => {
    const { profileStore, keyValueStore } = await startWithDefect();

    await expect(profileStore.addProfiles([createNewProfile('Park B')])).rejects.toThrow('failed');
    expect(keyValueStore.entries.get(PROFILES_KEY)).toBe(text);
  });

  test('keeps its passwords', async () => {
    const { secureStore } = await startWithDefect();

    expect(getStoredPasswords(secureStore)).toHaveLength(2);
  });

  test('is erased together with its passwords', async () => {
    const { profileStore, keyValueStore, secureStore } = await startWithDefect();

    await profileStore.erase();

    expect([...keyValueStore.entries, ...secureStore.entries]).toEqual([]);
  });
});

test('a second load recovers from a failed read', async () => {
  const dependencies = await storeProfiles();
  failCalls(dependencies.keyValueStore, ({ key }) => key === PROFILES_KEY);
  const { profileStore } = await startProfileStore(dependencies);
  dependencies.keyValueStore.interceptCalls(null);

  await profileStore.load();

  expect(await readProfiles(profileStore)).toEqual([PARK_A]);
});

test('profiles load while the secure store is unavailable', async () => {
  const dependencies = await storeProfiles();
  failCalls(dependencies.secureStore);

  const { profileStore } = await startProfileStore(dependencies);

  expect(profileStore.getValue().profiles).toHaveLength(1);
});

test('unreadable settings delete no password', async () => {
  const dependencies = await storeProfiles();
  dependencies.keyValueStore.entries.set('uptower.settings', '{');

  const { profileStore } = await startProfileStore(dependencies);

  expect(await readProfiles(profileStore)).toEqual([PARK_A]);
});

test('the first start after an iOS reinstall empties the secure store', async () => {
  const dependencies = await storeProfiles();
  dependencies.keyValueStore.entries.clear();

  await startProfileStore(dependencies);

  expect(dependencies.secureStore.entries.size).toBe(0);
});

test('a small document is too long for the AsyncStorage manifest on iOS', async () => {
  const { keyValueStore } = await storeProfiles();

  expect(keyValueStore.entries.get(PROFILES_KEY).length).toBeGreaterThan(1024);
});

test('a start rebuilds a lost password index', async () => {
  const dependencies = await storeProfiles();
  const expectedEntries = new Map(dependencies.secureStore.entries);
  dependencies.secureStore.entries.delete(PASSWORD_INDEX_KEY);

  await startProfileStore(dependencies);

  expect(dependencies.secureStore.entries).toEqual(expectedEntries);
});

describe('with 200 profiles of 16 targets, after 10 more were deleted', () => {
  async function storeLargeDocument() {
    const { profileStore, dependencies } = await startProfileStore();
    const profiles = await profileStore.addProfiles(
      Array.from({ length: 210 }, (_, index) => createNewProfile(`Park ${index}`, 16)),
    );
    for (const { id } of profiles.slice(0, 10)) await profileStore.deleteProfile(id);
    return { profileStore, dependencies };
  }

  test('a start makes 1 secure store call', async () => {
    const { dependencies } = await storeLargeDocument();
    const calls = recordCalls(dependencies.secureStore);

    await startProfileStore(dependencies);

    expect(calls).toEqual([{ method: 'getItem', key: PASSWORD_INDEX_KEY }]);
  });

  test('changing a password makes 6 secure store calls', async () => {
    const { profileStore, dependencies } = await storeLargeDocument();
    const [target] = profileStore.getValue().profiles[0].targets;
    const calls = recordCalls(dependencies.secureStore);

    await profileStore.savePassword(target.id, createPassword('new'));

    expect(calls).toHaveLength(6);
  });
});

test('the password index does not grow with repeated password changes', async () => {
  const { profileStore, secureStore } = await startProfileStore();
  const [{ targets }] = await profileStore.addProfiles([PARK_A]);

  for (let changeCount = 0; changeCount < 100; changeCount += 1) {
    await profileStore.savePassword(targets[0].id, createPassword(changeCount));
  }

  expect(secureStore.entries.get(PASSWORD_INDEX_KEY)).toHaveLength(1);
});
