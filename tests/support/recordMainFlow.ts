import { inspect } from 'node:util';

import { screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import { POWER_PATH, pressConfirm, pressMenuEntry, submitDraft } from '@/tests/support/menuScreen';
import { advanceTime, enterText, pressButton, renderApp } from '@/tests/support/renderApp';
import { createTestServices, TEST_ADDRESS } from '@/tests/support/testServices';

const { login, password } = TEST_LOGINS.readwrite;

/** Each of these targets is imported with the controller's password. */
export const IMPORTED_HOSTS = {
  Router: '127.0.0.2',
  Redirect: '127.0.0.3',
  Unreachable: '127.0.0.4',
  Public: '192.186.1.10',
};

export const POLLED_POWER_KW = 1837.25;

function addOtherServers(network) {
  network.addServer(
    { host: IMPORTED_HOSTS.Router, port: 80 },
    () => new Response('<title>Router</title>', { status: 401 }),
  );
  network.addServer(
    { host: IMPORTED_HOSTS.Redirect, port: 80 },
    () => new Response('', { status: 307, headers: { Location: 'http://127.0.0.9/' } }),
  );
}

/** `waitForText` fails the flow if a step did not reach its screen, and records that screen. */
async function renderRecordedApp(context) {
  const recording = {
    requests: context.network.requests,
    sharedFiles: context.dependencies.files.sharedFiles,
    keyValueCalls: [],
    secureStoreCalls: [],
    consoleOutput: [],
    routerStates: [],
    screenTexts: [],
    inputs: [],
    globalNetworkCalls: [],
  };
  const faults = { isSecureStoreUnavailable: false };

  context.dependencies.keyValueStore.interceptCalls((call) => recording.keyValueCalls.push(call));
  context.dependencies.secureStore.interceptCalls((call) => {
    recording.secureStoreCalls.push(call);
    // A native error can quote its arguments, so the app must not pass its message on.
    if (faults.isSecureStoreUnavailable && call.value === password) throw new Error(inspect(call));
  });
  for (const method of ['debug', 'info', 'log', 'warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      recording.consoleOutput.push(inspect(values, { depth: 8 }));
    });
  }
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
    globalThis[name] = jest.fn((url) => recording.globalNetworkCalls.push({ name, url }));
  }
  const view = await renderApp(context);

  async function waitForText(text) {
    await screen.findAllByText(text, {}, { timeout: 60_000, interval: 1000 });
    const inputs = screen.root.findAll(({ type }) => type === 'TextInput');
    const texts = screen.root.findAll(({ type }) => type === 'Text');
    recording.inputs.push(...inputs.map(({ props }) => props));
    recording.screenTexts.push(
      ...texts.flatMap(({ children }) => children.filter((child) => typeof child === 'string')),
    );
    recording.routerStates.push(view.getRouterState());
  }

  async function pressAndWait(buttonName, expectedText) {
    await pressButton(buttonName);
    await waitForText(expectedText);
  }

  return { ...context, recording, faults, waitForText, pressAndWait };
}

async function createProfile({ faults, pressAndWait }) {
  await pressButton('Add profile');
  await enterText('Profile name', 'Park A');
  await enterText('Label', 'WTG 01');
  await enterText('Host', TEST_ADDRESS.host);
  await enterText('Login', login);
  await enterText('Password', password);
  await pressAndWait('Test connection', /Read-write/);
  faults.isSecureStoreUnavailable = true;
  await pressAndWait('Save', /secure stor/);
  faults.isSecureStoreUnavailable = false;
  await pressAndWait('Save', 'Park A');
}

async function importTargets({ dependencies, pressAndWait }) {
  const rows = Object.entries(IMPORTED_HOSTS).map(
    ([label, host]) => `Park B,${label},${host},${login},${password}`,
  );
  dependencies.files.setPickResult({
    status: 'picked',
    text: ['Profile,Label,Host,Login,Password', ...rows].join('\n'),
  });
  await pressButton('More options');
  await pressAndWait('Import targets', 'Choose a CSV file');
  await pressAndWait('Choose a CSV file', 'Import preview');
  await pressAndWait(/^Import 4/, 'Add profile');
}

async function connectToImportedTargets({ pressAndWait }) {
  await pressAndWait('Park B', 'Router');
  await pressAndWait('Router', 'Retry');
  await pressAndWait('Redirect', 'Retry');
  await pressAndWait('Unreachable', 'No answer from the controller');
  await pressAndWait('Public', 'Not a private address');
  await pressButton('Cancel');
  await pressButton('Go back');
}

async function connectToController({ simulator, network, pressAndWait, waitForText }) {
  simulator.setValue('WTUR.W', POLLED_POWER_KW);
  simulator.setValue('WTRM.HtrMod', 1);
  simulator.setFaults({ shouldRejectPassword: true });
  // Unlike a timeout, a reset produces an AxiosError, which contains the password.
  network.addServer(TEST_ADDRESS, (request) =>
    request.method === 'POST' ? Promise.reject(new Error('reset')) : simulator.fetch(request),
  );
  await pressButton('Park A');
  await pressAndWait('WTG 01', 'No answer from the controller');
  network.addServer(TEST_ADDRESS, simulator.fetch);
  await pressAndWait('Retry', 'Login failed');
  simulator.setFaults({ shouldRejectPassword: false });
  await pressAndWait('Enter password', 'Password for WTG 01');
  await enterText('Password', password);
  await pressAndWait('Connect', 'Connected');
  await waitForText('Oil heater always on');
  await pressButton(/^Active power,/);
}

async function writeValues({ simulator, waitForText }) {
  await pressButton('Menu');
  for (const name of POWER_PATH) await pressMenuEntry(name);
  for (const [writeFault, valueText, expectedText] of [
    ['none', '1500', /^1500/],
    ['deny', '1400', 'Your access rights do not allow this change'],
    ['dropResponse', '1300', 'Write not confirmed — check value'],
  ]) {
    simulator.setFaults({ writeFault });
    await pressMenuEntry('Active power limit');
    await submitDraft(valueText);
    await pressConfirm();
    await waitForText(expectedText);
  }
}

async function interruptConnection({ simulator, pressAndWait, waitForText }) {
  simulator.expireTokens();
  await advanceTime(2000);
  simulator.setFaults({ dropRatio: 1 });
  await advanceTime(45_000);
  await waitForText('Offline');
  simulator.setFaults({ dropRatio: 0 });
  await pressAndWait('Reconnect', 'Connected');
}

async function exportFiles({ pressAndWait }) {
  await pressAndWait('Trends', '1 min');
  await pressButton('Share as CSV');
  await pressAndWait('Write log', 'Export CSV');
  await pressButton('Export CSV');
  await pressButton('Go back');
  await pressAndWait('Disconnect', 'Add profile');
  await pressButton('Actions for Park A');
  await pressButton('Export');
}

/** Runs the main flow and its failures on the real screens, and records each output of the app. */
export async function recordMainFlow() {
  const context = await createTestServices();
  addOtherServers(context.network);
  const app = await renderRecordedApp(context);

  await createProfile(app);
  await importTargets(app);
  await connectToImportedTargets(app);
  await connectToController(app);
  await writeValues(app);
  await interruptConnection(app);
  await exportFiles(app);
  return app.recording;
}
