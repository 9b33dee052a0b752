import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import { version } from '@/package.json';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '@/tests/support/renderApp';
import { failCalls } from '@/tests/support/storeFaults';
import { addTestProfile, createNewTarget, createTestServices } from '@/tests/support/testServices';
import { confirmHost } from '@/utils/settings/hostConfirmations';
import { disablePasswordSaving } from '@/utils/settings/passwordSaving';

// A native build embeds the app config; Jest has none.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('@/app.config').default;
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

const PUBLIC_HOST = '192.186.1.10';
const HOST_QUESTION = 'Is this address inside the park network?';

async function renderWithTargets(path, targets = [createNewTarget()]) {
  const context = await createTestServices();
  await addTestProfile(context, { targets });
  await renderApp(context, path);
  return context;
}

describe('Settings', () => {
  test('keeps the poll interval and the request timeout after a restart', async () => {
    const context = await renderWithTargets('/settings');
    await pressButton('Increase poll interval');
    await pressButton('Increase request timeout');

    await restartApp(context);
    await pressButton('More options');
    await pressButton('Settings');

    expect(screen.getByLabelText('Poll interval, 2 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Request timeout, 4 s')).toBeOnTheScreen();
  });

  test('counts each of several taps that precede the first save', async () => {
    await renderWithTargets('/settings');
    const button = screen.getByLabelText('Increase poll interval');

    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));

    expect(screen.getByLabelText('Poll interval, 4 s')).toBeOnTheScreen();
  });

  test('disables a step beyond the range', async () => {
    await renderWithTargets('/settings');

    expect(screen.getByLabelText('Decrease poll interval')).toBeDisabled();
  });

  test('says that a long poll interval shows values grey', async () => {
    await renderWithTargets('/settings');

    expect(
      screen.getByText('A poll interval of 5 s or more shows values grey between polls.'),
    ).toBeOnTheScreen();
  });

  test('reports a failed save and keeps showing the stored value', async () => {
    const { dependencies } = await renderWithTargets('/settings');
    failCalls(dependencies.keyValueStore);

    await pressButton('Increase poll interval');

    expect(screen.getByText('The change could not be saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Poll interval, 1 s')).toBeOnTheScreen();
  });

  test('shows the version from package.json on About', async () => {
    await renderWithTargets('/settings');

    await pressButton('About');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });
});

describe('Clear saved passwords', () => {
  async function connectWithPromptedPassword() {
    const context = await renderWithTargets('/');
    await act(() => disablePasswordSaving(context.services));
    await pressButton('Park A');
    await pressButton('WTG 01');
    await enterText('Password', TEST_LOGINS.readwrite.password);
    await pressButton('Connect');
    await screen.findByText('Connected');
    return context;
  }

  test('deletes each password after the confirmation', async () => {
    const { dependencies } = await renderWithTargets('/settings');

    await pressButton('Clear saved passwords');
    await pressButton('Delete passwords');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(dependencies.secureStore.entries.size).toBe(0);
  });

  test('deletes nothing after Cancel', async () => {
    const { dependencies } = await renderWithTargets('/settings');

    await pressButton('Clear saved passwords');
    await pressButton('Cancel');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect([...dependencies.secureStore.entries.values()]).toContain(
      TEST_LOGINS.readwrite.password,
    );
  });

  test('reports a failed deletion', async () => {
    const { dependencies } = await renderWithTargets('/settings');
    failCalls(dependencies.secureStore);

    await pressButton('Clear saved passwords');
    await pressButton('Delete passwords');

    expect(screen.getByText('Some passwords may still be on this phone')).toBeOnTheScreen();
  });

  test('turns off without a confirmation', async () => {
    const { services } = await renderWithTargets('/settings');
    await act(() => disablePasswordSaving(services));

    await pressButton('Clear saved passwords');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('renews an expired token with a prompted password that is only in memory', async () => {
    const { simulator, network, dependencies } = await connectWithPromptedPassword();

    simulator.expireTokens();
    await advanceTime(2000);

    const logins = network.requests.filter(({ path }) => path === '/login');
    expect(logins.map(({ body }) => JSON.parse(body))).toEqual([
      TEST_LOGINS.readwrite,
      TEST_LOGINS.readwrite,
    ]);
    expect(dependencies.secureStore.entries.size).toBe(0);
  });

  test('asks for the password again after Disconnect', async () => {
    await connectWithPromptedPassword();

    await pressButton('Disconnect');
    await pressButton('Park A');
    await pressButton('WTG 01');

    expect(screen.getByText('Password for WTG 01')).toBeOnTheScreen();
  });
});

describe('a public host', () => {
  async function pressPublicTarget() {
    const context = await renderWithTargets('/', [createNewTarget({ host: PUBLIC_HOST })]);
    context.network.addServer({ host: PUBLIC_HOST, port: 80 }, context.simulator.fetch);
    await pressButton('Park A');
    await pressButton('WTG 01');
    await screen.findByText(HOST_QUESTION);
    return context;
  }

  test('receives nothing when the user cancels', async () => {
    const { network } = await pressPublicTarget();

    await pressButton('Cancel');
    await advanceTime(30_000);

    expect(network.requests).toEqual([]);
  });

  test('is connected when the user confirms', async () => {
    await pressPublicTarget();

    await pressButton('Yes, allow this address');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  test('receives nothing when the confirmation cannot be stored', async () => {
    const { network, dependencies } = await pressPublicTarget();
    failCalls(dependencies.keyValueStore);

    await pressButton('Yes, allow this address');

    expect(screen.getByText('The change could not be saved')).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });

  test('is blocked again from the Privacy screen', async () => {
    const { services } = await renderWithTargets('/settings/privacy', [
      createNewTarget({ host: PUBLIC_HOST }),
    ]);
    await act(() => confirmHost(services.settingsStore, PUBLIC_HOST));

    await pressButton(`Block ${PUBLIC_HOST}`);

    expect(screen.getByText('Blocked')).toBeOnTheScreen();
  });
});
