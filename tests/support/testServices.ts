import { createFakeDependencies } from '@/dev/fakes/fakeDependencies';
import { createFakeNetwork } from '@/dev/fakes/fakeNetwork';
import { createSimulator } from '@/dev/simulator/simulator';
import { TEST_LOGINS } from '@/dev/testLogins';
import { createServices, startServices } from '@/utils/services';

export const TEST_ADDRESS = { host: '127.0.0.1', port: 80 };

export function createNewTarget(overrides = {}) {
  return {
    label: 'WTG 01',
    ...TEST_ADDRESS,
    route: 'park',
    ...TEST_LOGINS.readwrite,
    ...overrides,
  };
}

/** Started services on empty fakes and fake timers, with a simulator at `TEST_ADDRESS`. */
export async function createTestServices(simulatorOptions = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const simulator = createSimulator(simulatorOptions);
  const network = createFakeNetwork();
  network.addServer(TEST_ADDRESS, simulator.fetch);
  const dependencies = createFakeDependencies(network.fetch);
  const services = createServices(dependencies);
  await startServices(services);
  return { simulator, network, dependencies, services };
}

export async function addTestProfile({ services }, overrides = {}) {
  const [profile] = await services.profileStore.addProfiles([
    { name: 'Park A', targets: [createNewTarget()], ...overrides },
  ]);
  return profile;
}
