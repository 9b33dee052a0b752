import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import {
  POWER_LIMIT_PATH,
  pressConfirm,
  renderMenu,
  submitDraft,
} from '@/tests/support/menuScreen';
import { advanceTime, pressButton, renderApp, renderConnectedApp } from '@/tests/support/renderApp';
import { failCalls } from '@/tests/support/storeFaults';
import { addTestProfile, createNewTarget, createTestServices } from '@/tests/support/testServices';
import { confirmHost } from '@/utils/settings/hostConfirmations';

function createTargets(targetCount) {
  return Array.from({ length: targetCount }, (_, index) =>
    createNewTarget({ label: `WTG ${index + 1}`, host: `127.0.0.${index + 1}` }),
  );
}

async function renderPrivacyScreen() {
  const context = await createTestServices();
  await renderApp(context, '/settings/privacy');
  return context;
}

/** Ends on the Privacy screen with one item of each kind that the app stores. */
async function renderPrivacyScreenAfterWrite() {
  const context = await renderMenu(POWER_LIMIT_PATH);
  await submitDraft('1500');
  await pressConfirm();
  await pressButton('Disconnect');
  await context.services.files.shareCsvFile('log.csv', 'a,b');
  await act(() => confirmHost(context.services.settingsStore, '203.0.113.10'));
  await act(async () => router.push('/settings/privacy'));
  return context;
}

describe('Privacy screen', () => {
  test.each([
    'The link to the controller is not encrypted',
    'A file leaves the phone only when you share it',
    'No addresses yet',
  ])('says "%s" on a fresh install', async (text) => {
    await renderPrivacyScreen();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('updates the counts when the stored profiles change', async () => {
    const context = await renderPrivacyScreen();
    const targets = [...createTargets(2), createNewTarget({ password: '' })];

    await act(() => addTestProfile(context, { targets }));

    expect(screen.getByLabelText(/^Profiles, 1\./)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Targets, 3\./)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Saved passwords, 2\./)).toBeOnTheScreen();
  });

  test('counts the write log entries', async () => {
    await renderPrivacyScreenAfterWrite();

    expect(screen.getByLabelText(/^Write log entries, 1\./)).toBeOnTheScreen();
  });

  test('does not count an unreadable write log as empty', async () => {
    const context = await createTestServices();
    context.dependencies.keyValueStore.entries.set('uptower.writeLog', '{');

    await renderApp(context, '/settings/privacy');

    expect(
      screen.getByLabelText('Write log entries, unknown. Could not be read'),
    ).toBeOnTheScreen();
  });

  test('shows the addresses beyond the preview on their own screen', async () => {
    const context = await renderPrivacyScreen();
    await act(() => addTestProfile(context, { targets: createTargets(6) }));

    await pressButton('Show all 6 addresses');

    expect(screen.getByText('127.0.0.6')).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  test('returns the app to a fresh install', async () => {
    const { dependencies } = await renderPrivacyScreenAfterWrite();

    await pressButton('Erase all data');
    await pressButton('Erase everything');

    expect(screen.getByText('No connection profiles yet')).toBeOnTheScreen();
    expect([
      ...dependencies.keyValueStore.entries,
      ...dependencies.secureStore.entries,
      ...dependencies.files.sharedFiles,
    ]).toEqual([]);
  });

  test('erases nothing after Cancel', async () => {
    const context = await renderPrivacyScreen();
    await act(() => addTestProfile(context));

    await pressButton('Erase all data');
    await pressButton('Cancel');

    expect(screen.getByLabelText(/^Saved passwords, 1\./)).toBeOnTheScreen();
  });

  test('erases the other data and reports it when the secure store fails', async () => {
    const { dependencies } = await renderPrivacyScreenAfterWrite();
    failCalls(dependencies.secureStore);

    await pressButton('Erase all data');
    await pressButton('Erase everything');

    expect(screen.getByText('Some data could not be erased')).toBeOnTheScreen();
    expect(dependencies.keyValueStore.entries.size).toBe(0);
  });
});

test('deletes exported files at the next start', async () => {
  const context = await createTestServices();
  await context.services.files.shareCsvFile('log.csv', 'a,b');

  await renderApp(context);

  expect(context.dependencies.files.sharedFiles).toEqual([]);
});

describe('a deep link', () => {
  test.each([
    'uptower://profiles/PROFILE_ID',
    '/profiles/PROFILE_ID',
    'uptower://turbine/menu?variableId=WTUR.DmdWSpt&value=0',
  ])('%s starts the app on Profiles and causes no request', async (urlTemplate) => {
    const context = await createTestServices();
    const profile = await addTestProfile(context);

    renderRouter('./app', {
      initialUrl: urlTemplate.replace('PROFILE_ID', profile.id),
      wrapper: ({ children }) => (
        <ServicesContext value={context.services}>{children}</ServicesContext>
      ),
    });
    await advanceTime(100);
    await advanceTime(5000);

    expect(screen.getByText('Add profile')).toBeOnTheScreen();
    expect(context.network.requests).toEqual([]);
  });

  test('leaves the current screen and session unchanged', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const view = await renderConnectedApp(await createTestServices());
    const [, handleLink] = addEventListener.mock.lastCall;

    await act(() => handleLink({ url: 'uptower://profiles/new' }));

    expect(view.getPathname()).toBe('/turbine/panel');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});
