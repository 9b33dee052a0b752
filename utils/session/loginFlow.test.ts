import { TEST_LOGINS } from '@/dev/testLogins';
import { failCalls } from '@/tests/support/storeFaults';
import { addTestProfile, createNewTarget, createTestServices } from '@/tests/support/testServices';
import { createLoginFlow } from '@/utils/session/loginFlow';

const REQUEST_TIMEOUT_MS = 3000;
const { password: VALID_PASSWORD } = TEST_LOGINS.readwrite;

async function createFlowContext(targetOverrides = {}) {
  const context = await createTestServices();
  const profile = await addTestProfile(context, { targets: [createNewTarget(targetOverrides)] });
  const target = { ...profile.targets[0], profileId: profile.id, profileName: profile.name };
  const onResult = jest.fn();
  return { ...context, target, onResult, flow: createLoginFlow(context.services, onResult) };
}

async function awaitWithTimers(promise) {
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  await promise;
}

function getSessionState({ sessionManager }) {
  return sessionManager.getState().session?.connection.statusStore.getState().state;
}

test('logs in with the saved password', async () => {
  const { flow, target, onResult } = await createFlowContext();

  await awaitWithTimers(flow.selectTarget(target));

  expect(onResult.mock.calls).toEqual([[target, { isOk: true, value: null }]]);
});

test('prompts for a missing password before any request', async () => {
  const { flow, target, network } = await createFlowContext({ password: '' });

  await awaitWithTimers(flow.selectTarget(target));

  expect(flow.getState().step).toBe('promptingPassword');
  expect(network.requests).toEqual([]);
});

test('prompts when the secure store cannot read the password', async () => {
  const { flow, target, dependencies } = await createFlowContext();
  failCalls(dependencies.secureStore);

  await awaitWithTimers(flow.selectTarget(target));

  expect(flow.getState().step).toBe('promptingPassword');
});

test('sends no empty password', async () => {
  const { flow, target, network } = await createFlowContext({ password: '' });
  await awaitWithTimers(flow.selectTarget(target));

  await awaitWithTimers(flow.submitPassword(''));

  expect(network.requests).toEqual([]);
});

test.each([
  ['replaces the saved password with an accepted one', VALID_PASSWORD, VALID_PASSWORD],
  ['keeps the saved password when the prompted one is rejected', 'mistyped', 'outdated'],
])('%s', async (_title, promptedPassword, expectedPassword) => {
  const { flow, target, services } = await createFlowContext({ password: 'outdated' });
  await awaitWithTimers(flow.selectTarget(target));

  flow.promptForPassword();
  await awaitWithTimers(flow.submitPassword(promptedPassword));

  expect(await services.profileStore.getPassword(target)).toBe(expectedPassword);
});

test('retries with the prompted password after a timeout', async () => {
  const { flow, target, simulator, services } = await createFlowContext({ password: '' });
  simulator.setFaults({ dropRatio: 1 });
  await awaitWithTimers(flow.selectTarget(target));
  await awaitWithTimers(flow.submitPassword(VALID_PASSWORD));
  simulator.setFaults({ dropRatio: 0 });

  await awaitWithTimers(flow.retryLogin());

  expect(getSessionState(services)).toBe('connected');
});

test('does not reuse a prompted password for another target', async () => {
  const { flow, target } = await createFlowContext({ password: '' });
  await awaitWithTimers(flow.selectTarget(target));
  await awaitWithTimers(flow.submitPassword('mistyped'));

  await awaitWithTimers(flow.selectTarget({ ...target, id: 'other', host: '127.0.0.2' }));

  expect(flow.getState().step).toBe('promptingPassword');
});

test('sends nothing when cancelled while the password is being read', async () => {
  const { flow, target, network } = await createFlowContext();

  const selection = flow.selectTarget(target);
  flow.cancelLogin();
  await awaitWithTimers(selection);

  expect(network.requests).toEqual([]);
});

test('reports only the later of two selected targets', async () => {
  const { flow, target, onResult } = await createFlowContext();
  void flow.selectTarget({ ...target, host: '127.0.0.2' });
  await jest.advanceTimersByTimeAsync(0);

  await awaitWithTimers(flow.selectTarget(target));

  expect(onResult.mock.calls).toEqual([[target, { isOk: true, value: null }]]);
});

test('discards a failed session on cancel', async () => {
  const { flow, target, services } = await createFlowContext({ password: 'outdated' });
  await awaitWithTimers(flow.selectTarget(target));

  flow.cancelLogin();

  expect(services.sessionManager.getState().session).toBeNull();
});

test('keeps a connected session on cancel', async () => {
  const { flow, target, services } = await createFlowContext();
  await awaitWithTimers(flow.selectTarget(target));

  flow.cancelLogin();

  expect(getSessionState(services)).toBe('connected');
});
