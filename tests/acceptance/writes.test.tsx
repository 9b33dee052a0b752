import { screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Modal } from 'react-native';

import {
  POLL_INTERVAL_MS,
  POWER_LIMIT_PATH,
  POWER_PATH,
  pressConfirm,
  pressMenuEntry,
  pressWrite,
  renderMenu,
  submitDraft,
} from '@/tests/support/menuScreen';
import { advanceTime, enterText, pressButton } from '@/tests/support/renderApp';
import {
  countWriteRequests,
  getLogEntries,
  MAX_WRITE_DURATION_MS,
  POWER_LIMIT_ID,
} from '@/tests/support/writerContext';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const FAN_SPEED_LIMIT_PATH = ['Gearbox', 'Cooling', 'Fan speed limit'];

test('acceptance check 6: Read-only rights', async () => {
  await renderMenu(POWER_PATH, { faults: { accessLevel: 'read' } });

  await pressMenuEntry('Active power limit');

  const row = screen.getByLabelText('Active power limit, 2050 kW, read-only');
  expect(within(row).getByTestId('lock-icon')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New value')).toBeNull();
});

test('acceptance check 7: Range check', async () => {
  await renderMenu(FAN_SPEED_LIMIT_PATH);

  await enterText('New value', '150');

  expect(screen.getByLabelText('Write')).toBeDisabled();
  expect(screen.getByText('Enter a value from 0 to 100 %.')).toBeOnTheScreen();
});

test('acceptance check 8: Successful write', async () => {
  const context = await renderMenu(FAN_SPEED_LIMIT_PATH);

  await submitDraft('42');
  await pressConfirm();

  expect(context.simulator.receivedWrites).toEqual([{ variableId: 'WTRM.FanSpdLim', value: 42 }]);
  expect(screen.getByLabelText('Fan speed limit, 42 %')).toBeOnTheScreen();
  expect(screen.getByText('Write ok')).toBeOnTheScreen();
  await pressButton('Write log');
  expect(screen.getByLabelText(/^Fan speed limit, from 100 to 42 %, OK/)).toBeOnTheScreen();
});

describe('draft', () => {
  test('disables Write while the text is empty', async () => {
    await renderMenu(POWER_LIMIT_PATH);

    expect(screen.getByLabelText('Write')).toBeDisabled();
  });

  test('keeps invalid typed text while a poll changes the current value', async () => {
    const context = await renderMenu(POWER_LIMIT_PATH);
    await enterText('New value', '1,500');

    context.simulator.setValue(POWER_LIMIT_ID, 1800);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByLabelText('Current value, 1800 kW')).toBeOnTheScreen();
    expect(screen.getByLabelText('New value')).toHaveDisplayValue('1,500');
  });

  test('shows the age of a stale current value', async () => {
    const context = await renderMenu(POWER_LIMIT_PATH);

    context.simulator.setFaults({ frozenVariableIds: [POWER_LIMIT_ID] });
    await advanceTime(7000);

    expect(screen.getByLabelText(/^Current value, 2050 kW, \d s old$/)).toBeOnTheScreen();
  });

  test('steps from the current value', async () => {
    await renderMenu(POWER_LIMIT_PATH);

    await pressButton('Step down');

    expect(screen.getByLabelText('New value')).toHaveDisplayValue('2040');
  });

  test('has no sign button when min is 0', async () => {
    await renderMenu(POWER_LIMIT_PATH);

    expect(screen.queryByLabelText('Change sign')).toBeNull();
  });

  test('negates the typed number with the sign button', async () => {
    await renderMenu([...POWER_PATH, 'Reactive power setpoint']);
    await enterText('New value', '300');

    await pressButton('Change sign');

    expect(screen.getByLabelText('New value')).toHaveDisplayValue('-300');
  });

  test.each([
    ['picker', [...POWER_PATH, 'Control mode'], 'Power factor', 'WTUR.CtlMod', 1],
    ['toggle', ['Yaw system', 'Control', 'Automatic yaw'], 'Off', 'WYAW.AutoEna', false],
  ])(
    'sends the choice of a %s only on Confirm',
    async (_input, path, controlName, variableId, value) => {
      const { simulator } = await renderMenu(path);

      await pressButton(controlName);
      await pressWrite();
      expect(simulator.receivedWrites).toEqual([]);
      await pressConfirm();

      expect(simulator.receivedWrites).toEqual([{ variableId, value }]);
    },
  );

  test('disables Write while reconnecting', async () => {
    const context = await renderMenu(POWER_LIMIT_PATH);
    await enterText('New value', '1500');

    context.simulator.setFaults({ dropRatio: 1 });
    await advanceTime(12_000);

    expect(screen.getByLabelText('Write')).toBeDisabled();
    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    await renderMenu(POWER_LIMIT_PATH);
    await enterText('New value', '1500');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('New value')).toHaveDisplayValue('1500');
  });

  // iOS leaves a modal on screen if it is unmounted together with a modal that it presents.
  test('asks about discarding without a second modal', async () => {
    await renderMenu(POWER_LIMIT_PATH);
    await enterText('New value', '1500');

    await pressButton('Close');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });
});

describe('result', () => {
  describe.each([
    ['deny', 'Your access rights do not allow this change', 2050, { result: 'denied' }],
    ['reject', /Parameter is interlocked/, 2050, { result: 'rejected' }],
    [
      'clamp',
      /You wrote 1500 kW, but the controller reports 1780 kW/,
      1780,
      { result: 'ok', mismatchedReadBack: '1780' },
    ],
    ['dropResponse', 'Write not confirmed — check value', 1500, { result: 'timeout' }],
  ])('of the write fault %s', (writeFault, expectedMessage, expectedRowValue, expectedEntry) => {
    async function renderFinishedWrite() {
      const context = await renderMenu(POWER_LIMIT_PATH, { faults: { writeFault } });
      await submitDraft('1500');
      await pressConfirm();
      await advanceTime(MAX_WRITE_DURATION_MS);
      await advanceTime(POLL_INTERVAL_MS);
      return context;
    }

    test('is shown in a persistent toast and in the row', async () => {
      await renderFinishedWrite();

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Active power limit, ${expectedRowValue} kW`)).toBeOnTheScreen();
    });

    test('is logged as one entry for one request', async () => {
      const context = await renderFinishedWrite();

      expect(getLogEntries(context)).toMatchObject([
        { oldValue: '2050', newValue: '1500', ...expectedEntry },
      ]);
      expect(countWriteRequests(context)).toBe(1);
    });
  });

  test('is awaited with a spinner, in a sheet that cannot be closed', async () => {
    await renderMenu(POWER_LIMIT_PATH, { faults: { droppedPaths: ['/write'] } });
    await submitDraft('1500');

    await pressConfirm();
    await pressButton('Close');

    expect(screen.getByLabelText('Writing…')).toBeBusy();
    expect(screen.queryByText('Discard the new value?')).toBeNull();
  });

  test.each([
    ['none', 'success'],
    ['reject', 'error'],
  ])('of the write fault %s gives the haptic feedback %s', async (writeFault, expectedFeedback) => {
    await renderMenu(POWER_LIMIT_PATH, { faults: { writeFault } });
    await submitDraft('1500');
    notificationAsync.mockClear();

    await pressConfirm();

    expect(notificationAsync.mock.calls).toEqual([[expectedFeedback]]);
  });
});
