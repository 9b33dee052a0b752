import { setMaxListeners } from 'node:events';

import {
  addTestProfile,
  createNewTarget,
  createTestServices,
  TEST_ADDRESS,
} from '@/tests/support/testServices';
import {
  createReachabilityMonitor,
  PROBE_INTERVAL_MS,
} from '@/utils/reachability/reachabilityMonitor';

const REQUEST_TIMEOUT_MS = 3000;
const UNRESPONSIVE_TARGET = createNewTarget({ label: 'WTG 02', host: '127.0.0.2' });

// Node warns above 10 listeners, and each of 16 concurrent probes listens to the same signal.
setMaxListeners(16);

async function startMonitor(targets = [createNewTarget()]) {
  const context = await createTestServices();
  const profile = await addTestProfile(context, { targets });
  const monitor = createReachabilityMonitor(context.services, profile.id);
  const stopProbing = monitor.startProbing();
  await jest.advanceTimersByTimeAsync(0);
  const getResults = () => profile.targets.map(({ id }) => monitor.getState().get(id));
  return { ...context, monitor, stopProbing, getResults };
}

test('settles 16 unresponsive targets within one timeout', async () => {
  const targets = Array.from({ length: 16 }, (_, index) =>
    createNewTarget({ label: `WTG ${index}`, host: `127.0.1.${index}` }),
  );
  const { getResults } = await startMonitor(targets);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(getResults()).toEqual(Array(16).fill('noResponse'));
});

test('repeats at most 4 probes of one host at a time', async () => {
  const targets = Array.from({ length: 6 }, (_, index) =>
    createNewTarget({ label: `WTG ${index}`, port: 8000 + index }),
  );
  const { network } = await startMonitor(targets);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + PROBE_INTERVAL_MS);

  expect(network.requests.filter(({ finishedAtMs }) => finishedAtMs === null)).toHaveLength(4);
});

test('reports a controller without waiting for the other targets', async () => {
  const { getResults } = await startMonitor([UNRESPONSIVE_TARGET, createNewTarget()]);

  expect(getResults()).toEqual([undefined, 'reachable']);
});

test('sends no credentials in a probe', async () => {
  const { network } = await startMonitor();

  expect(network.requests).toMatchObject([{ url: 'http://127.0.0.1/variables', body: '' }]);
  expect(network.requests[0].headers).not.toHaveProperty('authorization');
});

test('reports a web page as notController', async () => {
  const { network, monitor, getResults } = await startMonitor();
  network.addServer(TEST_ADDRESS, () => new Response('<html></html>'));

  void monitor.refreshResults();
  await jest.advanceTimersByTimeAsync(0);

  expect(getResults()).toEqual(['notController']);
});

test('sends no probe to an unconfirmed host', async () => {
  const { network, getResults } = await startMonitor([createNewTarget({ host: 'wtg.example' })]);

  expect(getResults()).toEqual(['unconfirmedHost']);
  expect(network.requests).toEqual([]);
});

test('notices within one interval and timeout that a controller stopped answering', async () => {
  const { simulator, getResults } = await startMonitor();
  simulator.setFaults({ dropRatio: 1 });

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS + REQUEST_TIMEOUT_MS);

  expect(getResults()).toEqual(['noResponse']);
});

test('ignores the timeout of a probe that a refresh replaced', async () => {
  const { network, simulator, monitor, getResults } = await startMonitor([UNRESPONSIVE_TARGET]);
  network.addServer(UNRESPONSIVE_TARGET, simulator.fetch);

  void monitor.refreshResults();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(getResults()).toEqual(['reachable']);
});

test.each(['inactive', 'background'])(
  'probes again when the app returns from %s',
  async (status) => {
    const { network, dependencies } = await startMonitor();

    dependencies.appStatusStore.setState(status);
    dependencies.appStatusStore.setState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(network.requests).toHaveLength(2);
  },
);

test('probes again when the network changes', async () => {
  const { network, dependencies } = await startMonitor();

  dependencies.networkStore.setState({ hasLocalNetwork: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(network.requests).toHaveLength(2);
});

test('sends no probe in the background', async () => {
  const { network, dependencies } = await startMonitor();

  dependencies.appStatusStore.setState('background');
  dependencies.networkStore.setState({ hasLocalNetwork: false });
  await jest.advanceTimersByTimeAsync(2 * PROBE_INTERVAL_MS);

  expect(network.requests).toHaveLength(1);
});

test('sends no probe once stopped', async () => {
  const { network, dependencies, stopProbing } = await startMonitor([UNRESPONSIVE_TARGET]);

  stopProbing();
  dependencies.appStatusStore.setState('inactive');
  dependencies.appStatusStore.setState('active');
  dependencies.networkStore.setState({ hasLocalNetwork: false });
  await jest.advanceTimersByTimeAsync(2 * PROBE_INTERVAL_MS);

  expect(network.requests).toHaveLength(1);
});
