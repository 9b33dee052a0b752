import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StyleSheet, useColorScheme } from 'react-native';
import { ScreenStack } from 'react-native-screens';

import {
  advanceTime,
  pressButton,
  renderApp,
  renderConnectedApp,
  restartApp,
} from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/testServices';
import { DARK_THEME } from '@/utils/theme/tokens';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
async function pressButtonTwice(label) {
  const button = screen.getByLabelText(label);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

afterEach(() => useColorScheme.mockReturnValue('light'));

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

test('starting again does not return to the screen that failed to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const context = await createTestServices();
  await renderApp(context);
  jest.spyOn(context.services.writeLogStore, 'getState').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await act(async () => router.navigate('/write-log'));
  await advanceTime(1000);

  await pressButton('Start again');
  consoleError.mockRestore();

  expect(screen.getByText('No connection profiles yet')).toBeVisible();
});

test('a double tap opens a screen once', async () => {
  await renderApp(await createTestServices());

  await pressButtonTwice('Add profile');
  await pressButton('Go back');

  expect(screen.getByText('No connection profiles yet')).toBeVisible();
});

test('a double tap on the back button of the write log keeps the session', async () => {
  await renderConnectedApp(await createTestServices());
  await pressButton('Write log');

  await pressButtonTwice('Go back');

  expect(screen.getByText('Connected')).toBeVisible();
});

test('the background behind a screen transition is dark in dark mode', async () => {
  useColorScheme.mockReturnValue('dark');

  await renderApp(await createTestServices());

  const { nativeContainerStyle } = screen.UNSAFE_getByType(ScreenStack).props;
  expect(StyleSheet.flatten(nativeContainerStyle).backgroundColor).toBe(
    DARK_THEME.colors.background,
  );
});
