import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  POLL_INTERVAL_MS,
  POWER_LIMIT_PATH,
  POWER_PATH,
  pressConfirm,
  renderMenu,
  submitDraft,
} from '@/tests/support/menuScreen';
import { advanceTime, enterText, pressButton } from '@/tests/support/renderApp';
import { failStorageWrites } from '@/tests/support/storeFaults';
import {
  countWriteRequests,
  interceptWriteRequest,
  POWER_LIMIT_ID,
} from '@/tests/support/writerContext';

async function renderConfirmation(faults) {
  const context = await renderMenu(POWER_LIMIT_PATH, { faults });
  await submitDraft('1500');
  return context;
}

test('names the turbine and shows both values unrounded', async () => {
  await renderMenu([...POWER_PATH, 'Ramp rate'], {
    prepareContext: ({ simulator }) => simulator.setValue('WTUR.WRmpRte', 12.375),
  });

  await submitDraft('12,5');

  expect(screen.getByLabelText('WTG 01, Park A · 127.0.0.1 · Serial 91204')).toBeOnTheScreen();
  expect(screen.getByLabelText('Old value, 12.375 kW/s')).toBeOnTheScreen();
  expect(screen.getByLabelText('New value, 12.5 kW/s')).toBeOnTheScreen();
});

test('ignores the second tap of a double tap on Write', async () => {
  const context = await renderMenu(POWER_LIMIT_PATH);
  await enterText('New value', '1500');

  await pressButton('Write');
  await advanceTime(200);
  await pressConfirm();

  expect(countWriteRequests(context)).toBe(0);
  expect(screen.getByLabelText('Confirm')).toBeEnabled();
});

test('does not return to Confirm after "Keep editing"', async () => {
  await renderConfirmation();
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.queryByLabelText('Confirm')).toBeNull();
});

test('sends one request for two taps on Confirm before a render', async () => {
  const context = await renderConfirmation();
  const confirmButton = screen.getByLabelText('Confirm');

  await act(async () => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  await advanceTime(POLL_INTERVAL_MS);

  expect(countWriteRequests(context)).toBe(1);
});

describe('after the value changed on the controller', () => {
  async function renderChangedValue() {
    const context = await renderConfirmation();
    context.simulator.setValue(POWER_LIMIT_ID, 1800);
    await advanceTime(POLL_INTERVAL_MS);
    return context;
  }

  test('shows the changed value and asks again, also after a double tap on Confirm', async () => {
    const context = await renderChangedValue();

    await pressButton('Confirm');
    await pressConfirm();

    expect(screen.getByText('The value has changed on the controller')).toBeOnTheScreen();
    expect(screen.getByLabelText('Old value, 1800 kW')).toBeOnTheScreen();
    expect(countWriteRequests(context)).toBe(0);
  });

  test('asks again only once', async () => {
    const { simulator } = await renderChangedValue();
    await pressConfirm();
    simulator.setValue(POWER_LIMIT_ID, 1700);

    await pressConfirm();

    expect(simulator.receivedWrites).toEqual([{ variableId: POWER_LIMIT_ID, value: 1500 }]);
  });
});

test('says that nothing was sent and keeps the draft when the preceding read fails', async () => {
  const context = await renderConfirmation();
  context.simulator.setFaults({ droppedPaths: ['/variables'] });

  await pressConfirm();
  await advanceTime(3000);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Nothing was sent')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByLabelText('New value')).toHaveDisplayValue('1500');
});

test('says that nothing was sent when the log entry cannot be stored', async () => {
  const context = await renderConfirmation();
  failStorageWrites(context);

  await pressConfirm();

  expect(screen.getByText('Nothing was sent')).toBeOnTheScreen();
  expect(screen.getByText(/could not be recorded in the write log/)).toBeOnTheScreen();
  expect(countWriteRequests(context)).toBe(0);
});

describe('after a 401', () => {
  async function renderRejectedToken() {
    const context = await renderConfirmation();
    interceptWriteRequest(
      context,
      jest.fn().mockImplementationOnce(context.simulator.expireTokens),
    );
    await pressConfirm();
    return context;
  }

  test('says that nothing was changed', async () => {
    const { simulator } = await renderRejectedToken();

    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
    expect(simulator.getValue(POWER_LIMIT_ID)).toBe(2050);
  });

  test('writes on a second confirmation', async () => {
    const { simulator } = await renderRejectedToken();

    await pressConfirm();

    expect(simulator.receivedWrites).toEqual([{ variableId: POWER_LIMIT_ID, value: 1500 }]);
  });
});

describe('after a login without a serial number during the preceding read', () => {
  async function renderIdentityQuestion() {
    const context = await renderConfirmation({ shouldOmitOptionalParts: true });
    context.simulator.expireTokens();
    await pressConfirm();
    return context;
  }

  test('asks whether the user is still at the turbine', async () => {
    const context = await renderIdentityQuestion();

    expect(screen.getByText('Are you still at WTG 01?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirm')).toBeDisabled();
    expect(countWriteRequests(context)).toBe(0);
  });

  test('writes once the user has answered and confirmed again', async () => {
    const { simulator } = await renderIdentityQuestion();

    await pressButton('Yes, same turbine');
    await advanceTime(POLL_INTERVAL_MS);
    await pressConfirm();

    expect(simulator.receivedWrites).toEqual([{ variableId: POWER_LIMIT_ID, value: 1500 }]);
  });
});

test('says that nothing was changed when a different turbine ends the session', async () => {
  const context = await renderConfirmation();
  context.simulator.setFaults({ serialNumber: '77777' });
  context.simulator.expireTokens();

  await pressConfirm();

  expect(screen.getByText('The session with WTG 01 ended before the write.')).toBeOnTheScreen();
  expect(countWriteRequests(context)).toBe(0);
});
