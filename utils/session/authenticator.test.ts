import { createConnectedContext } from '@/tests/support/testSession';

const VARIABLE_ID = 'WTUR.DmdWSpt';

/** The request log starts empty, after the first login. */
async function createExpiredContext(faults = {}) {
  const context = await createConnectedContext({ scenario: 'stopped' });
  context.simulator.setFaults(faults);
  context.simulator.expireTokens();
  context.network.requests.length = 0;
  return context;
}

test('concurrent 401s share one login', async () => {
  const { getSession, getRequests } = await createExpiredContext();
  const { connection } = getSession();

  const results = await Promise.all([
    connection.readMenu(),
    connection.readAlarms(),
    connection.readVariable(VARIABLE_ID),
  ]);

  expect(results.map(({ isOk }) => isOk)).toEqual([true, true, true]);
  expect(getRequests('/login')).toHaveLength(1);
});

test('a 401 that arrives after the renewal causes no second login', async () => {
  const { simulator, getSession, getRequests } = await createExpiredContext({ delayMs: 2500 });
  const pendingResult = getSession().connection.readMenu();
  await jest.advanceTimersByTimeAsync(0);
  simulator.setFaults({ delayMs: 0 });

  await jest.advanceTimersByTimeAsync(2500);

  expect((await pendingResult).isOk).toBe(true);
  expect(getRequests('/login')).toHaveLength(1);
});

test('after rejected credentials the state is failed and nothing more is sent', async () => {
  const { network, getStatus } = await createExpiredContext({ shouldRejectPassword: true });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStatus()).toMatchObject({ state: 'failed', errorCode: 'credentialsRejected' });
  expect(network.requests.map(({ path }) => path)).toEqual(['/variables', '/variables', '/login']);
});

test('after a 401 for the new token the state is failed and nothing more is sent', async () => {
  const { network, overrideResponses, getStatus } = await createExpiredContext();
  overrideResponses(({ method }) => method === 'GET' && new Response(null, { status: 401 }));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStatus()).toMatchObject({ state: 'failed', errorCode: 'tokenRejected' });
  expect(network.requests.map(({ path }) => path)).toEqual([
    '/variables',
    '/variables',
    '/login',
    '/variables',
  ]);
});

test('in the failed state, reads, writes and a return to the foreground send nothing', async () => {
  const { network, getSession, setAppStatus } = await createExpiredContext({
    shouldRejectPassword: true,
  });
  await jest.advanceTimersByTimeAsync(1000);
  network.requests.length = 0;

  await getSession().connection.readMenu();
  await getSession().connection.writeVariable(VARIABLE_ID, 1500);
  setAppStatus('background');
  setAppStatus('active');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(network.requests).toEqual([]);
});

test('a login that times out is one missed poll', async () => {
  const { getStatus } = await createExpiredContext({ droppedPaths: ['/login'] });

  await jest.advanceTimersByTimeAsync(4000);

  expect(getStatus()).toMatchObject({ state: 'connected', missedPollCount: 1 });
});

test('a renewed login replaces the access level', async () => {
  const { getStatus } = await createExpiredContext({ accessLevel: 'read' });

  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatus().accessLevel).toBe('read');
});

test('a write that gets 401 renews the login and is not repeated', async () => {
  const { network, getSession } = await createExpiredContext();

  const result = await getSession().connection.writeVariable(VARIABLE_ID, 1500);

  expect(result).toEqual({ isOk: false, errorCode: 'tokenRejected' });
  expect(network.requests.map(({ path }) => path)).toEqual(['/write', '/variables', '/login']);
});

test('a different serial number ends the session', async () => {
  const { services } = await createExpiredContext({ serialNumber: '70001' });

  await jest.advanceTimersByTimeAsync(1000);

  expect(services.sessionManager.getState()).toMatchObject({
    session: null,
    serialNumberMismatch: { expectedSerialNumber: '91204', actualSerialNumber: '70001' },
  });
});

test('the token of a different turbine is never used', async () => {
  const { network } = await createExpiredContext({ serialNumber: '70001' });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(network.requests.at(-1).path).toBe('/login');
});

test('a renewed login without a serial number leaves the identity unconfirmed', async () => {
  const { getStatus } = await createExpiredContext({ shouldOmitOptionalParts: true });

  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatus()).toMatchObject({ state: 'connected', isIdentityUnconfirmed: true });
});
