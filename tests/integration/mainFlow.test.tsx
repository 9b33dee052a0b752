import { screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import {
  POLL_INTERVAL_MS,
  POWER_LIMIT_PATH,
  pressConfirm,
  pressMenuEntry,
  submitDraft,
} from '@/tests/support/menuScreen';
import { enterFields } from '@/tests/support/profileScreens';
import { advanceTime, pressButton, renderApp } from '@/tests/support/renderApp';
import { createTestServices, TEST_ADDRESS } from '@/tests/support/testServices';
import { PANEL_DEFINITIONS } from '@/utils/panel/panelLayout';

const { login, password } = TEST_LOGINS.readwrite;

/** The label of a stale tile ends with its age, and a missing value reads "no value". */
function getLiveTiles() {
  return PANEL_DEFINITIONS.map(({ name, unit }) =>
    screen.getByLabelText(new RegExp(`^${name}, (Producing|[-−]?[\\d.]+) ?${unit}$`)),
  );
}

test('an empty install saves a profile, connects, writes a value and disconnects', async () => {
  const context = await createTestServices();
  const { dependencies, network, simulator } = context;
  await renderApp(context);

  await pressButton('Add profile');
  await enterFields({
    'Profile name': 'Park A',
    Label: 'WTG 01',
    Host: TEST_ADDRESS.host,
    Login: login,
    Password: password,
  });
  await pressButton('Save');
  expect([...dependencies.secureStore.entries.values()]).toContain(password);

  await pressButton('Park A');
  await pressButton('WTG 01');
  await advanceTime(POLL_INTERVAL_MS);
  expect(getLiveTiles()).toHaveLength(20);

  await pressButton('Menu');
  for (const name of POWER_LIMIT_PATH) await pressMenuEntry(name);
  await submitDraft('1500');
  expect(simulator.receivedWrites).toEqual([]);

  await pressConfirm();
  expect(simulator.receivedWrites).toEqual([{ variableId: 'WTUR.DmdWSpt', value: 1500 }]);
  expect(screen.getByLabelText('Active power limit, 1500 kW')).toBeVisible();

  await pressButton('Disconnect');
  const requestCount = network.requests.length;
  await advanceTime(60_000);
  expect(screen.getByText('Add profile')).toBeVisible();
  expect(network.requests).toHaveLength(requestCount);
});
