import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime, pressButton, renderApp, restartApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/testServices';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('an unknown route leads back to the Profiles list', async () => {
  await renderApp(await createTestServices(), '/unknown');

  await pressButton('Go to profiles');

  expect(screen.getByText('No connection profiles yet')).toBeVisible();
});

test('a render error shows a screen that starts the app again', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const context = await createTestServices();
  const getValue = jest.spyOn(context.services.profileStore, 'getValue').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await renderApp(context);
  getValue.mockRestore();
  consoleError.mockRestore();

  await pressButton('Start again');

  expect(screen.getByText('No connection profiles yet')).toBeVisible();
});

test('the splash screen stays until the stored data has loaded', async () => {
  const context = await createTestServices();
  await renderApp(context);
  context.dependencies.keyValueStore.getItem = () =>
    new Promise((resolve) => setTimeout(() => resolve(null), 1000));
  SplashScreen.hide.mockClear();

  await restartApp(context);
  const callCountWhileLoading = SplashScreen.hide.mock.calls.length;
  await advanceTime(3000);

  expect([callCountWhileLoading, SplashScreen.hide.mock.calls.length]).toEqual([0, 1]);
});
