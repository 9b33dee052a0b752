import { TEST_LOGINS } from '@/dev/testLogins';
import { failCalls } from '@/tests/support/storeFaults';
import { createConnectedContext, createSessionContext } from '@/tests/support/testSession';
import { WIND_SPEED } from '@/utils/panel/panelLayout';

const { password } = TEST_LOGINS.readwrite;

function getProfile({ profileStore }) {
  return profileStore.getValue().profiles[0];
}

function getSavedPassword(services) {
  return services.profileStore.getPassword(getProfile(services).targets[0]);
}

test('a successful login records the connection time', async () => {
  const { services } = await createConnectedContext();

  expect(getProfile(services).lastConnectedAt).toBe(new Date().toISOString());
});

test('a rejected login leaves the session in the failed state', async () => {
  const { getStatus } = await createConnectedContext({}, { shouldRejectPassword: true });

  expect(getStatus()).toMatchObject({ state: 'failed', errorCode: 'credentialsRejected' });
});

test.each([
  ['saves an accepted', password, password],
  ['does not save a rejected', 'incorrect', null],
])('%s password from the prompt', async (_, enteredPassword, expectedPassword) => {
  const { services, connectSession } = await createSessionContext();
  await services.profileStore.deletePasswords();

  await connectSession(enteredPassword, { shouldSavePassword: true });

  expect(await getSavedPassword(services)).toBe(expectedPassword);
});

test('a failed password save is reported and leaves the session connected', async () => {
  const { services, dependencies, connectSession, getStatus } = await createSessionContext();
  failCalls(dependencies.secureStore);

  await connectSession(password, { shouldSavePassword: true });

  expect(services.sessionManager.getState().hasPasswordSaveFailed).toBe(true);
  expect(getStatus().state).toBe('connected');
});

test('reconnect saves a new password once it is accepted', async () => {
  const { services, connectSession } = await createSessionContext();
  await services.profileStore.deletePasswords();
  await connectSession('incorrect');

  await services.sessionManager.reconnect(password);

  expect(await getSavedPassword(services)).toBe(password);
});

test('two concurrent reconnects send one login', async () => {
  const { services, network, connectSession, getRequests } = await createSessionContext();
  await connectSession('incorrect');
  network.requests.length = 0;

  await Promise.all([services.sessionManager.reconnect(), services.sessionManager.reconnect()]);

  expect(getRequests('/login')).toHaveLength(1);
});

test('reconnecting to a different turbine ends the session', async () => {
  const { services, simulator } = await createConnectedContext();
  simulator.setFaults({ dropRatio: 1 });
  await jest.advanceTimersByTimeAsync(45_000);
  simulator.setFaults({ dropRatio: 0, serialNumber: '70001' });

  await services.sessionManager.reconnect();

  expect(services.sessionManager.getState().session).toBeNull();
});

test('connect closes the previous session', async () => {
  const { connectSession, getSession } = await createConnectedContext();
  const previousSession = getSession();

  await connectSession();

  expect(previousSession.connection.signal.aborted).toBe(true);
});

test('a login response after Cancel changes nothing', async () => {
  const { services, simulator, target, getSession, getPolls } = await createSessionContext();
  simulator.setFaults({ delayMs: 1000 });
  const pendingResult = services.sessionManager.connect(target, password);
  await jest.advanceTimersByTimeAsync(1500);

  services.sessionManager.disconnect();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await pendingResult).toEqual({ isOk: false, errorCode: 'cancelled' });
  expect(getSession()).toBeNull();
  expect(getPolls()).toEqual([]);
  expect(getProfile(services).lastConnectedAt).toBeNull();
});

test('a poll response after Disconnect changes no reading', async () => {
  const { services, simulator, getSession } = await createConnectedContext();
  const { variableStore } = getSession().connection;
  simulator.setValue(WIND_SPEED.id, 33);
  simulator.setFaults({ delayMs: 1000 });
  await jest.advanceTimersByTimeAsync(1500);

  services.sessionManager.disconnect();
  const readings = variableStore.getState();
  await jest.advanceTimersByTimeAsync(5000);

  expect(variableStore.getState()).toBe(readings);
});
