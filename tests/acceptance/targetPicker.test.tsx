import { act, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import { advanceTime, enterText, pressButton, renderApp } from '@/tests/support/renderApp';
import {
  addTestProfile,
  createNewTarget,
  createTestServices,
  TEST_ADDRESS,
} from '@/tests/support/testServices';
import { PROBE_INTERVAL_MS } from '@/utils/reachability/reachabilityMonitor';
import { disablePasswordSaving } from '@/utils/settings/passwordSaving';

const REQUEST_TIMEOUT_MS = 3000;
const NETWORK_MESSAGE = 'Not on a network that can reach this controller';
const TARGET_ROW = /^WTG 01/;
const PUBLIC_ADDRESS = { host: 'wtg01.example', port: 80 };

let context;

beforeEach(async () => {
  context = await createTestServices();
});

async function openPicker(targetOverrides = {}) {
  const profile = await addTestProfile(context, { targets: [createNewTarget(targetOverrides)] });
  const view = await renderApp(context, `/profiles/${profile.id}`);
  await advanceTime(0);
  return view;
}

async function submitPassword(password = TEST_LOGINS.readwrite.password) {
  await enterText('Password', password);
  await pressButton('Connect');
}

function getSessionState() {
  const { session } = context.services.sessionManager.getState();
  return session?.connection.statusStore.getState().state ?? 'idle';
}

function getLoginRequests() {
  return context.network.requests.filter(({ path }) => path === '/login');
}

test('acceptance check 5: Login failure', async () => {
  context.simulator.setFaults({ shouldRejectPassword: true });
  await openPicker();

  await pressButton(TARGET_ROW);

  expect(screen.getByText('Login failed')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(getSessionState()).toBe('failed');
});

describe('reachability', () => {
  test('names a row by its label, reachability and address', async () => {
    await openPicker();

    expect(
      screen.getByRole('button', { name: 'WTG 01, Reachable, 127.0.0.1 · Park network' }),
    ).toBeVisible();
  });

  test('does not log in when the route opens', async () => {
    await openPicker();

    await advanceTime(PROBE_INTERVAL_MS);

    expect(getLoginRequests()).toEqual([]);
  });

  test.each([
    [
      'a pull',
      () => act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh()),
    ],
    ['Check again', () => pressButton('Check again')],
  ])('probes again on %s', async (_description, refreshResults) => {
    await openPicker();
    context.simulator.setFaults({ dropRatio: 1 });

    await refreshResults();
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('No answer')).toBeVisible();
  });

  test('stops probing while another screen is focused', async () => {
    await openPicker();

    await pressButton('Edit profile');
    await advanceTime(2 * PROBE_INTERVAL_MS);

    expect(context.network.requests).toHaveLength(1);
  });

  test('shows the network banner before any tap when there is no local network', async () => {
    context.dependencies.networkStore.setState({ hasLocalNetwork: false });
    context.simulator.setFaults({ dropRatio: 1 });

    await openPicker();

    expect(screen.getByText(NETWORK_MESSAGE)).toBeVisible();
  });

  test('shows the network banner on a local network where no target answers', async () => {
    context.simulator.setFaults({ dropRatio: 1 });
    await openPicker();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(NETWORK_MESSAGE)).toBeVisible();
  });

  test('shows no network banner once a target answers', async () => {
    context.dependencies.networkStore.setState({ hasLocalNetwork: false });

    await openPicker();

    expect(screen.queryByText(NETWORK_MESSAGE)).toBeNull();
  });
});

describe('connecting', () => {
  test('opens the panel from a target that showed No answer', async () => {
    context.simulator.setFaults({ dropRatio: 1 });
    const view = await openPicker();
    await advanceTime(REQUEST_TIMEOUT_MS);
    context.simulator.setFaults({ dropRatio: 0 });

    await pressButton(/^WTG 01, No answer/);

    expect(view.getPathname()).toBe('/turbine/panel');
  });

  test.each(['Cancel', 'Go back'])('aborts the login request on %s', async (buttonName) => {
    context.simulator.setFaults({ droppedPaths: ['/login'] });
    await openPicker();
    await pressButton(TARGET_ROW);

    await pressButton(buttonName);

    expect(getLoginRequests()).toMatchObject([{ finishedAtMs: expect.any(Number) }]);
    expect(getSessionState()).toBe('idle');
  });

  test('connects on Retry', async () => {
    context.simulator.setFaults({ shouldRejectPassword: true });
    await openPicker();
    await pressButton(TARGET_ROW);
    context.simulator.setFaults({ shouldRejectPassword: false });

    await pressButton('Retry');

    expect(getSessionState()).toBe('connected');
  });

  test.each([
    ['park', 'VPN of the park network'],
    ['direct', 'service port'],
  ])('advises on the %s route and the platform after a timeout', async (route, routeAdvice) => {
    const platformAdvice = Platform.OS === 'ios' ? 'Allow Local Network' : 'Turn off mobile data';
    await openPicker({ route });
    context.simulator.setFaults({ dropRatio: 1 });

    await pressButton(TARGET_ROW);
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByRole('alert', { name: /^No answer from the controller/ })).toHaveTextContent(
      new RegExp(`${routeAdvice}.*${platformAdvice}`),
    );
  });

  test('reports a device that is not a controller', async () => {
    context.network.addServer(TEST_ADDRESS, () => new Response('<html></html>'));
    await openPicker();

    await pressButton(TARGET_ROW);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Not a controller.*Check the host and port/,
    );
  });
});

describe('password prompt', () => {
  test('refuses an empty password', async () => {
    await openPicker({ password: '' });
    await pressButton(TARGET_ROW);

    await submitPassword('');

    expect(screen.getByText('Enter a password.')).toBeVisible();
    expect(getLoginRequests()).toEqual([]);
  });

  test('connects with a password entered after Login failed', async () => {
    await openPicker({ password: 'outdated' });
    await pressButton(TARGET_ROW);

    await pressButton('Enter password');
    await submitPassword();

    expect(getSessionState()).toBe('connected');
  });

  test('connects without storing the password while shouldSavePasswords is false', async () => {
    await disablePasswordSaving(context.services);
    await openPicker();
    await pressButton(TARGET_ROW);

    await submitPassword();

    expect(getSessionState()).toBe('connected');
    expect([...context.dependencies.secureStore.entries.values()]).not.toContain(
      TEST_LOGINS.readwrite.password,
    );
  });
});

describe('unconfirmed host', () => {
  test('sends nothing when the confirmation is cancelled', async () => {
    await openPicker(PUBLIC_ADDRESS);
    await pressButton(/^WTG 01, Not confirmed/);

    await pressButton('Cancel');
    await advanceTime(PROBE_INTERVAL_MS);

    expect(context.network.requests).toEqual([]);
  });

  test('connects after the confirmation and the password prompt', async () => {
    context.network.addServer(PUBLIC_ADDRESS, context.simulator.fetch);
    await openPicker({ ...PUBLIC_ADDRESS, password: '' });
    await pressButton(TARGET_ROW);

    await pressButton('Yes, allow this address');
    await submitPassword();

    expect(getSessionState()).toBe('connected');
  });
});
