import { TEST_LOGINS } from '@/dev/testLogins';
import { addTestProfile, createTestServices, TEST_ADDRESS } from '@/tests/support/testServices';

/** Test services with a saved target, and functions that drive its session without screens. */
export async function createSessionContext(simulatorOptions = {}) {
  const context = await createTestServices(simulatorOptions);
  const { services, network, simulator, dependencies } = context;
  const profile = await addTestProfile(context);
  const target = { ...profile.targets[0], profileId: profile.id, profileName: profile.name };
  const getSession = () => services.sessionManager.getState().session;

  return {
    ...context,
    target,
    getSession,
    getStatus: () => getSession().connection.statusStore.getState(),
    getReading: (id) => getSession().connection.variableStore.getState().get(id),
    getRequests: (path) => network.requests.filter((request) => request.path === path),
    // The probe has the same path as a poll, but no token.
    getPolls: () =>
      network.requests.filter(
        ({ path, headers }) => path === '/variables' && headers.authorization,
      ),
    setAppStatus: (appStatus) => dependencies.appStatusStore.setState(appStatus),
    /** Requests for which `createResponse` returns nothing reach the simulator. */
    overrideResponses(createResponse) {
      network.addServer(
        TEST_ADDRESS,
        (request) => createResponse(request) || simulator.fetch(request),
      );
    },
    /** Starts the login and runs everything that needs no time to pass. */
    async connectSession(password = TEST_LOGINS.readwrite.password, options = undefined) {
      void services.sessionManager.connect(target, password, options);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

export async function createConnectedContext(simulatorOptions = {}, faults = {}) {
  const context = await createSessionContext(simulatorOptions);
  context.simulator.setFaults(faults);
  await context.connectSession();
  return context;
}
