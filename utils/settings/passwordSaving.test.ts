import { failCalls } from '@/tests/support/storeFaults';
import { addTestProfile, createTestServices } from '@/tests/support/testServices';
import { createServices, startServices } from '@/utils/services';
import { disablePasswordSaving, enablePasswordSaving } from '@/utils/settings/passwordSaving';

async function createContextWithPassword() {
  const context = await createTestServices();
  const profile = await addTestProfile(context);
  return { ...context, profile };
}

test('disabling empties the secure store and keeps the profiles', async () => {
  const { services, dependencies } = await createContextWithPassword();

  await disablePasswordSaving(services);

  expect(dependencies.secureStore.entries.size).toBe(0);
  expect(services.profileStore.getValue().profiles).toMatchObject([
    { name: 'Park A', targets: [{ passwordRef: null }] },
  ]);
});

test.each([
  ['a new profile', (context) => addTestProfile(context, { name: 'Park B' })],
  [
    'a prompted password',
    ({ services, profile }) => services.profileStore.savePassword(profile.targets[0].id, 'secret'),
  ],
])('while disabled, %s leaves the secure store empty', async (_description, storePassword) => {
  const context = await createContextWithPassword();
  await disablePasswordSaving(context.services);

  await storePassword(context);

  expect(context.dependencies.secureStore.entries.size).toBe(0);
});

test('the next start completes a deletion that failed', async () => {
  const { services, dependencies } = await createContextWithPassword();
  failCalls(dependencies.secureStore);
  await expect(disablePasswordSaving(services)).rejects.toThrow();
  dependencies.secureStore.interceptCalls(null);

  await startServices(createServices(dependencies));

  expect(dependencies.secureStore.entries.size).toBe(0);
});

test('deletes nothing when the setting cannot be stored', async () => {
  const { services, dependencies, profile } = await createContextWithPassword();
  failCalls(dependencies.keyValueStore);

  await expect(disablePasswordSaving(services)).rejects.toThrow();

  expect(await services.profileStore.getPassword(profile.targets[0])).not.toBeNull();
});

test('enabling stores new passwords again', async () => {
  const { services, profile } = await createContextWithPassword();
  await disablePasswordSaving(services);

  await enablePasswordSaving(services.settingsStore);
  await services.profileStore.savePassword(profile.targets[0].id, 'secret');

  expect(await services.profileStore.getPassword(profile.targets[0])).toBe('secret');
});
