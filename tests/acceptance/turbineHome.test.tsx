import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import {
  advanceTime,
  enterText,
  pressBackButton,
  pressButton,
  renderApp,
  renderConnectedApp,
} from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/testServices';
import { WIND_SPEED } from '@/utils/panel/panelLayout';

let mockWakeLockCount = 0;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => {
        mockWakeLockCount -= 1;
      };
    }, []);
  },
}));

async function renderTurbineHome() {
  const context = await createTestServices();
  context.simulator.setValue(WIND_SPEED.id, 10.1);
  await renderConnectedApp(context);
  return context;
}

describe('connection', () => {
  test('acceptance check 10: Offline', async () => {
    const { simulator } = await renderTurbineHome();

    simulator.setFaults({ dropRatio: 1 });

    await advanceTime(8000);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    await advanceTime(2100);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    await advanceTime(30_000);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reconnect')).toBeOnTheScreen();
  });

  test('a screen reader announces a change of the connection state', async () => {
    const { simulator } = await renderTurbineHome();

    simulator.setFaults({ dropRatio: 1 });
    await advanceTime(10_100);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Reconnecting');
  });

  test('Reconnect keeps the tab, the menu level and the trends', async () => {
    const { simulator } = await renderTurbineHome();
    await pressButton('Wind speed');
    await pressButton('Menu');
    await pressButton('Gearbox');
    simulator.setFaults({ dropRatio: 1 });
    await advanceTime(41_000);
    simulator.setFaults({ dropRatio: 0 });

    await pressButton('Reconnect');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByText('Cooling')).toBeOnTheScreen();
    await pressButton('Panel');
    expect(screen.getByLabelText('Wind speed, 10.1 m/s, trended')).toBeOnTheScreen();
  });

  test('a new password after a rejected login keeps the trends', async () => {
    const { simulator } = await renderTurbineHome();
    await pressButton('Wind speed');
    simulator.setFaults({ shouldRejectPassword: true });
    simulator.expireTokens();
    await advanceTime(1000);
    simulator.setFaults({ shouldRejectPassword: false });

    await pressButton('Enter password');
    await enterText('Password', TEST_LOGINS.readwrite.password);
    await pressButton('Connect');

    expect(screen.getByLabelText('Wind speed, 10.1 m/s, trended')).toBeOnTheScreen();
  });

  test('the access badge follows a renewed login', async () => {
    const { simulator } = await renderTurbineHome();
    expect(screen.getByText('Read-write')).toBeOnTheScreen();

    simulator.setFaults({ accessLevel: 'read' });
    simulator.expireTokens();
    await advanceTime(1000);

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
  });

  test('a different serial number replaces the panel with a notice', async () => {
    const { simulator } = await renderTurbineHome();

    simulator.setFaults({ serialNumber: '70001' });
    simulator.expireTokens();
    await advanceTime(1000);

    expect(screen.getByText('This is a different turbine')).toBeOnTheScreen();
    expect(screen.queryByText('Wind speed')).toBeNull();
  });

  test('the screen is kept awake until the session goes offline', async () => {
    const { simulator } = await renderTurbineHome();
    expect(mockWakeLockCount).toBe(1);

    simulator.setFaults({ dropRatio: 1 });
    await advanceTime(41_000);

    expect(mockWakeLockCount).toBe(0);
  });
});

describe('leaving Turbine home', () => {
  test('Disconnect ends the session and returns to the Profiles list', async () => {
    const { services } = await renderTurbineHome();

    await pressButton('Disconnect');

    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
    expect(services.sessionManager.getState().session).toBeNull();
  });

  test.each([
    ['Disconnect', '/'],
    ['Cancel', '/turbine/panel'],
  ])('the back button asks, and %s leads to %s', async (buttonLabel, expectedPath) => {
    await renderTurbineHome();

    await pressBackButton();
    expect(screen.getByText('Disconnect from WTG 01?')).toBeOnTheScreen();
    await pressButton(buttonLabel);

    expect(screen).toHavePathname(expectedPath);
  });

  test('the back button leaves a menu level first, also after a visit to the write log', async () => {
    await renderTurbineHome();
    await pressButton('Menu');
    await pressButton('Gearbox');
    await pressButton('Write log');
    await act(async () => router.back());

    await pressBackButton();
    expect(screen.getByText('Turbine control')).toBeOnTheScreen();
    expect(screen.queryByText('Disconnect from WTG 01?')).toBeNull();
    await pressBackButton();
    expect(screen.getByText('Disconnect from WTG 01?')).toBeOnTheScreen();
  });

  test('popping the route ends the session', async () => {
    const { services } = await renderTurbineHome();

    await act(async () => router.back());

    expect(services.sessionManager.getState().session).toBeNull();
  });

  test.each(['/turbine', '/turbine/panel', '/turbine/menu'])(
    '%s without a session redirects to the Profiles list',
    async (path) => {
      await renderApp(await createTestServices(), path);

      expect(screen).toHavePathname('/');
    },
  );
});
