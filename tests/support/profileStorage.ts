import { createFakeDependencies } from '@/dev/fakes/fakeDependencies';
import { TEST_LOGINS } from '@/dev/testLogins';
import { createProfileStore } from '@/utils/profiles/profileStore';
import { createSettingsStore } from '@/utils/settings/settingsStore';

export const PROFILES_KEY = 'uptower.profiles';
export const PASSWORD_INDEX_KEY = 'uptower.passwordIndex';

/** A distinct password for each `suffix`, so that a password on the wrong target is detected. */
export function createPassword(suffix) {
  return `${TEST_LOGINS.readwrite.password}/${suffix}`;
}

export function createNewProfile(name, targetCount = 2) {
  const targets = Array.from({ length: targetCount }, (_, index) => ({
    label: `WTG ${String(index + 1).padStart(2, '0')}`,
    host: `127.0.0.${index + 1}`,
    port: 80,
    route: 'park',
    login: TEST_LOGINS.readwrite.login,
    password: createPassword(`${name}/${index}`),
  }));
  return { name, targets };
}

/** Loads new stores from `dependencies`, as a start of the app does. */
export async function startProfileStore(dependencies = createFakeDependencies()) {
  const settingsStore = createSettingsStore(dependencies.keyValueStore);
  const profileStore = createProfileStore({ ...dependencies, settingsStore });
  await settingsStore.load();
  await profileStore.load();
  return { ...dependencies, dependencies, settingsStore, profileStore };
}

/** Returns the profiles with their passwords, in the form that `createNewProfile` returns. */
export async function readProfiles(profileStore) {
  async function readTarget(target) {
    const { label, host, port, route, login } = target;
    return { label, host, port, route, login, password: await profileStore.getPassword(target) };
  }

  return Promise.all(
    profileStore.getValue().profiles.map(async ({ name, targets }) => ({
      name,
      targets: await Promise.all(targets.map(readTarget)),
    })),
  );
}

export function getStoredPasswords(secureStore) {
  const passwordEntries = [...secureStore.entries].filter(([key]) => key !== PASSWORD_INDEX_KEY);
  return passwordEntries.map(([, password]) => password).sort();
}

export function recordCalls(store) {
  const calls = [];
  store.interceptCalls((call) => calls.push(call));
  return calls;
}
