import { addDemoProfileOnce } from '@/dev/demoProfile';
import { createFakeDependencies } from '@/dev/fakes/fakeDependencies';
import { TEST_LOGINS } from '@/dev/testLogins';
import { createServices, startServices } from '@/utils/services';

async function startApp(dependencies) {
  const services = createServices(dependencies);
  await Promise.all([
    addDemoProfileOnce(services.profileStore, dependencies.keyValueStore, '127.0.0.2'),
    startServices(services),
  ]);
  return services.profileStore;
}

test('adds each demo turbine with both logins at the given host', async () => {
  const profileStore = await startApp(createFakeDependencies(jest.fn()));

  const [{ targets }] = profileStore.getValue().profiles;

  expect(targets.map(({ login, host, port }) => `${login}@${host}:${port}`)).toEqual(
    [TEST_LOGINS.readwrite, TEST_LOGINS.read].flatMap(({ login }) =>
      [8101, 8102, 8103].map((port) => `${login}@127.0.0.2:${port}`),
    ),
  );
});

test('does not add a deleted demo profile again', async () => {
  const dependencies = createFakeDependencies(jest.fn());
  const firstStore = await startApp(dependencies);
  await firstStore.deleteProfile(firstStore.getValue().profiles[0].id);

  const secondStore = await startApp(dependencies);

  expect(secondStore.getValue().profiles).toEqual([]);
});
