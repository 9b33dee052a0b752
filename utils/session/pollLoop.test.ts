import { getEventListeners } from 'node:events';

import { createConnectedContext, createSessionContext } from '@/tests/support/testSession';
import { PANEL_DEFINITIONS, WIND_SPEED } from '@/utils/panel/panelLayout';

const MENU_VARIABLE_ID = 'WTUR.DmdWSpt';
const PANEL_IDS = PANEL_DEFINITIONS.map(({ id }) => id);

function getLastPolledIds({ getPolls }) {
  return new URL(getPolls().at(-1).url).searchParams.getAll('id');
}

/** The third unanswered poll times out 10 s after the first poll. */
async function createReconnectingContext() {
  const context = await createConnectedContext();
  context.simulator.setFaults({ dropRatio: 1 });
  await jest.advanceTimersByTimeAsync(10_100);
  return context;
}

describe('polling', () => {
  test('the first live value takes 3 sequential requests and does not wait for the menu', async () => {
    const { getReading } = await createConnectedContext(
      {},
      { delayMs: 100, droppedPaths: ['/menu'] },
    );

    await jest.advanceTimersByTimeAsync(3 * 100);

    expect(getReading(WIND_SPEED.id)).toMatchObject({ value: expect.any(Number), isStale: false });
  });

  test('latency does not lower the sampling rate', async () => {
    const { simulator, getPolls } = await createConnectedContext();
    simulator.setFaults({ delayMs: 300 });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getPolls()).toHaveLength(61);
  });

  test('a poll slower than the interval delays the next poll', async () => {
    const { simulator, getPolls } = await createConnectedContext();
    simulator.setFaults({ delayMs: 2500 });

    await jest.advanceTimersByTimeAsync(4000);

    const [, slowPoll, nextPoll] = getPolls();
    expect(nextPoll.sentAtMs).toBeGreaterThanOrEqual(slowPoll.sentAtMs + 2500);
  });

  test('one request has the panel, the trended variables and the subscribed variables', async () => {
    const context = await createConnectedContext();
    const { connection, trendStore } = context.getSession();
    trendStore.addSeries({ ...WIND_SPEED, id: 'WTRM.GbxOilTmp' });
    connection.subscribeVariables([MENU_VARIABLE_ID, WIND_SPEED.id]);
    context.network.requests.length = 0;

    await jest.advanceTimersByTimeAsync(1000);

    expect(context.network.requests).toHaveLength(1);
    expect(getLastPolledIds(context)).toEqual([...PANEL_IDS, 'WTRM.GbxOilTmp', MENU_VARIABLE_ID]);
  });

  test('unsubscribing removes only the variables that have no other subscription', async () => {
    const context = await createConnectedContext();
    const { connection } = context.getSession();
    const unsubscribe = connection.subscribeVariables([MENU_VARIABLE_ID, WIND_SPEED.id]);

    unsubscribe();
    unsubscribe();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getLastPolledIds(context)).toEqual(PANEL_IDS);
  });

  test('a new subscription shortens one interval of 10 s to 1 s', async () => {
    const { services, connectSession, getSession, getPolls } = await createSessionContext();
    await services.settingsStore.update((settings) => ({ ...settings, pollIntervalMs: 10_000 }));
    await connectSession();
    const startMs = Date.now();

    getSession().connection.subscribeVariables([MENU_VARIABLE_ID]);
    await jest.advanceTimersByTimeAsync(25_000);

    expect(getPolls().map(({ sentAtMs }) => sentAtMs - startMs)).toEqual([0, 1000, 11_000, 21_000]);
  });

  test('an invalid response is a missed poll', async () => {
    const { overrideResponses, getStatus } = await createConnectedContext();
    overrideResponses(() => new Response('<html></html>'));

    await jest.advanceTimersByTimeAsync(3000);

    expect(getStatus()).toMatchObject({ state: 'reconnecting', errorCode: 'invalidResponse' });
  });

  test('one invalid variable leaves the others live', async () => {
    const { overrideResponses, getReading } = await createConnectedContext();
    const fields = { timestamp: new Date().toISOString(), quality: 'good' };
    const variables = [
      { id: 'WTUR.W', value: 'high', ...fields },
      { id: WIND_SPEED.id, value: 7, ...fields },
    ];
    overrideResponses(() => Response.json({ variables }));

    await jest.advanceTimersByTimeAsync(1000);

    expect(getReading('WTUR.W').value).toBeNull();
    expect(getReading(WIND_SPEED.id)).toMatchObject({ value: 7, isStale: false });
  });

  test('timers and abort listeners do not accumulate over 300 polls', async () => {
    const { getSession } = await createConnectedContext({ scenario: 'stopped' });
    const countResources = () => ({
      timerCount: jest.getTimerCount(),
      listenerCount: getEventListeners(getSession().connection.signal, 'abort').length,
    });
    const initialCounts = countResources();

    await jest.advanceTimersByTimeAsync(300_000);

    expect(countResources()).toEqual(initialCounts);
  });
});

describe('lost link', () => {
  test.each([
    [29_000, 'reconnecting'],
    [30_000, 'offline'],
  ])('%i ms after the third missed poll the state is %s', async (durationMs, expectedState) => {
    const { getStatus } = await createReconnectingContext();

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(getStatus().state).toBe(expectedState);
  });

  test('a recovery restores the full 30 s for the next interruption', async () => {
    const { simulator, getStatus } = await createReconnectingContext();
    await jest.advanceTimersByTimeAsync(20_000);
    simulator.setFaults({ dropRatio: 0 });
    await jest.advanceTimersByTimeAsync(4000);

    simulator.setFaults({ dropRatio: 1 });
    await jest.advanceTimersByTimeAsync(35_000);

    expect(getStatus().state).toBe('reconnecting');
  });

  test('offline sends no request', async () => {
    const { network } = await createReconnectingContext();
    await jest.advanceTimersByTimeAsync(30_000);
    network.requests.length = 0;

    await jest.advanceTimersByTimeAsync(60_000);

    expect(network.requests).toEqual([]);
  });
});

describe('background', () => {
  test.each([
    ['background', 0],
    ['inactive', 10],
  ])('10 s with app status %s sends %i polls', async (appStatus, expectedCount) => {
    const { network, setAppStatus } = await createConnectedContext();
    network.requests.length = 0;

    setAppStatus(appStatus);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(network.requests).toHaveLength(expectedCount);
  });

  test('a poll in flight is not counted as missed', async () => {
    const { simulator, setAppStatus, getStatus } = await createConnectedContext();
    simulator.setFaults({ dropRatio: 1 });
    await jest.advanceTimersByTimeAsync(1500);

    setAppStatus('background');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getStatus()).toMatchObject({ state: 'connected', missedPollCount: 0 });
  });

  test.each([
    [9000, 'reconnecting'],
    [10_000, 'offline'],
  ])(
    '20 s before and %i ms after the background give state %s',
    async (durationMs, expectedState) => {
      const { setAppStatus, getStatus } = await createReconnectingContext();
      await jest.advanceTimersByTimeAsync(20_000);

      setAppStatus('background');
      await jest.advanceTimersByTimeAsync(120_000);
      setAppStatus('active');
      await jest.advanceTimersByTimeAsync(durationMs);

      expect(getStatus().state).toBe(expectedState);
    },
  );

  test('poll listeners receive a gap', async () => {
    const { getSession, setAppStatus } = await createConnectedContext();
    const listener = jest.fn();
    getSession().connection.addPollListener(listener);

    setAppStatus('background');

    expect(listener.mock.calls).toEqual([[{ type: 'gap', timeMs: Date.now() }]]);
  });

  test('an expired token is renewed at once on return', async () => {
    const { simulator, setAppStatus, getReading } = await createConnectedContext();
    setAppStatus('background');
    await jest.advanceTimersByTimeAsync(60_000);
    simulator.expireTokens();

    setAppStatus('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getReading(WIND_SPEED.id).isStale).toBe(false);
  });
});
