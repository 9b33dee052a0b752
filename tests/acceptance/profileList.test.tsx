import { screen } from 'expo-router/testing-library';

import { TEST_LOGINS } from '@/dev/testLogins';
import { chooseAction, enterFields, getRowNames } from '@/tests/support/profileScreens';
import { createNewProfile, PROFILES_KEY } from '@/tests/support/profileStorage';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '@/tests/support/renderApp';
import { failCalls } from '@/tests/support/storeFaults';
import { addTestProfile, createNewTarget, createTestServices } from '@/tests/support/testServices';

const SEARCH_LABEL = 'Search profiles and turbines';

async function renderList(profiles = [{ name: 'Park A', targets: [createNewTarget()] }]) {
  const context = await createTestServices();
  await context.services.profileStore.addProfiles(profiles);
  await renderApp(context);
  return context;
}

test('acceptance check 1: Profile creation', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByText('No connection profiles yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add profile' })).toBeEnabled();
});

describe('acceptance check 3: Persistence', () => {
  async function saveProfileAndRestart() {
    const { login, password } = TEST_LOGINS.readwrite;
    const context = await createTestServices();
    context.network.addServer({ host: '127.0.0.2', port: 80 }, context.simulator.fetch);
    await renderApp(context);
    await pressButton('Add profile');
    await enterText('Profile name', 'Park A');
    await enterFields({ Label: 'WTG 01', Host: '127.0.0.1', Login: login, Password: password });
    await pressButton('Add target');
    await enterFields({ Label: 'WTG 02', Host: '127.0.0.2' });
    await pressButton('Save');
    await restartApp(context);
  }

  test('lists the profile with 2 targets', async () => {
    await saveProfileAndRestart();

    expect(screen.getByText('Park A')).toBeOnTheScreen();
    expect(screen.getByText('2 targets · Never connected')).toBeOnTheScreen();
  });

  test('masks a saved password', async () => {
    await saveProfileAndRestart();

    await chooseAction('Park A', 'Edit');
    await pressButton('WTG 01');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  test.each(['WTG 01', 'WTG 02'])('connects to %s with its saved password', async (label) => {
    await saveProfileAndRestart();

    await pressButton('Park A');
    await pressButton(label);

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });
});

test('acceptance check 4: Secure cleanup', async () => {
  const { dependencies } = await renderList();
  expect(dependencies.secureStore.entries.size).toBeGreaterThan(0);

  await chooseAction('Park A', 'Delete');
  await pressButton('Delete');

  expect(screen.getByText('No connection profiles yet')).toBeVisible();
  expect([...dependencies.secureStore.entries.keys()]).toEqual([]);
});

test.each([
  [['Import from a spreadsheet'], '/profiles/import'],
  [['Add profile', 'Import'], '/profiles/import'],
  [['More options', 'Import targets'], '/profiles/import'],
  [['More options', 'Write log'], '/write-log'],
  [['More options', 'Settings'], '/settings'],
])('pressing %j opens %s', async (buttonNames, expectedPath) => {
  await renderList([]);

  for (const buttonName of buttonNames) await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPath);
});

test('keeps a profile when its deletion is cancelled', async () => {
  await renderList();

  await chooseAction('Park A', 'Delete');
  await pressButton('Cancel');

  expect(getRowNames()).toEqual(['Park A']);
});

test('reports a failed deletion', async () => {
  const { dependencies } = await renderList();
  failCalls(dependencies.keyValueStore);

  await chooseAction('Park A', 'Delete');
  await pressButton('Delete');

  expect(screen.getByText('Could not delete “Park A”')).toBeOnTheScreen();
});

test('lists a duplicated profile under a new name', async () => {
  await renderList();

  await chooseAction('Park A', 'Duplicate');

  expect(getRowNames()).toEqual(['Park A', 'Park A copy']);
});

test('exports a profile from its menu', async () => {
  const { dependencies } = await renderList();

  await chooseAction('Park A', 'Export');

  expect(dependencies.files.sharedFiles[0].text).toContain('WTG 01');
});

test('lists the most recently connected profile first', async () => {
  const context = await createTestServices();
  await addTestProfile(context);
  const { id } = await addTestProfile(context, { name: 'Park B' });
  await context.services.profileStore.recordConnection(id);

  await renderApp(context);

  expect(getRowNames()).toEqual(['Park B', 'Park A']);
});

test('updates the last-connected time while the list is open', async () => {
  const context = await createTestServices();
  const { id } = await addTestProfile(context);
  await context.services.profileStore.recordConnection(id);
  await renderApp(context);

  await advanceTime(121_000);

  expect(screen.getByText('1 target · Connected 2 minutes ago')).toBeOnTheScreen();
});

describe('with 200 profiles of 16 targets', () => {
  const profiles = Array.from({ length: 200 }, (_, index) => createNewProfile(`Park ${index}`, 16));
  profiles[199].targets[15].host = '127.0.9.9';

  test('renders only the rows near the viewport', async () => {
    await renderList(profiles);

    expect(getRowNames()).toContain('Park 0');
    expect(getRowNames().length).toBeLessThan(30);
  });

  test('finds the last profile by a host and names the target', async () => {
    await renderList(profiles);

    await enterText(SEARCH_LABEL, '0.9.9');

    expect(getRowNames()).toEqual(['Park 199']);
    expect(screen.getByText('WTG 16 · 127.0.9.9')).toBeOnTheScreen();
  });
});

test('says when a search has no match', async () => {
  await renderList();

  await enterText(SEARCH_LABEL, 'south');

  expect(screen.getByText('No matching profiles')).toBeOnTheScreen();
});

describe('when the profiles cannot be read', () => {
  async function restartWithFailingRead() {
    const context = await renderList();
    const { keyValueStore } = context.dependencies;
    failCalls(keyValueStore, ({ key }) => key === PROFILES_KEY);
    await restartApp(context);
    keyValueStore.interceptCalls(null);
  }

  test('Retry lists them', async () => {
    await restartWithFailingRead();

    await pressButton('Retry');

    expect(getRowNames()).toEqual(['Park A']);
  });

  test('a confirmed erase gives an empty list', async () => {
    await restartWithFailingRead();

    await pressButton('Erase profiles');
    await pressButton('Erase');

    expect(screen.getByText('No connection profiles yet')).toBeVisible();
  });
});
