import { failStorageWrites } from '@/tests/support/storeFaults';
import {
  completeWrite,
  countWriteRequests,
  createWriterContext,
  getLogEntries,
  interceptWriteRequest,
  MAX_WRITE_DURATION_MS,
  POWER_LIMIT_ID,
  startWrite,
} from '@/tests/support/writerContext';
import { MISSING_READING } from '@/utils/variables/variableReading';
import { createWriteLogStore } from '@/utils/writes/writeLogStore';

function expectNothingSent(context, outcome, reason) {
  expect(outcome).toEqual({ status: 'notWritten', reason });
  expect(countWriteRequests(context)).toBe(0);
  expect(getLogEntries(context)).toEqual([]);
}

describe('preconditions', () => {
  test('refuses a write with read access', async () => {
    const context = await createWriterContext({ accessLevel: 'read' });

    expectNothingSent(context, await completeWrite(context), 'readOnlyAccess');
  });

  test('refuses a write to a read-only item', async () => {
    const context = await createWriterContext();

    expectNothingSent(
      context,
      await completeWrite(context, { variableId: 'WTUR.RtgW' }),
      'readOnlyItem',
    );
  });

  test.each([2060, 1505, 1500.5, NaN, true])('refuses the invalid value %p', async (newValue) => {
    const context = await createWriterContext();

    expectNothingSent(context, await completeWrite(context, { newValue }), 'invalidValue');
  });

  test('refuses a write while reconnecting and does not queue it', async () => {
    const context = await createWriterContext();
    context.simulator.setFaults({ dropRatio: 1 });
    await jest.advanceTimersByTimeAsync(12_000);
    context.simulator.setFaults({ dropRatio: 0 });

    const outcome = await completeWrite(context);

    expect(context.session.connection.statusStore.getState().state).toBe('connected');
    expectNothingSent(context, outcome, 'notConnected');
  });

  test('refuses a write when a login during the preceding read lowers the access level', async () => {
    const context = await createWriterContext();
    context.simulator.setFaults({ accessLevel: 'read' });
    context.simulator.expireTokens();

    expectNothingSent(context, await completeWrite(context), 'readOnlyAccess');
  });

  test('refuses a write when the session ends while the entry is being stored', async () => {
    const context = await createWriterContext();
    context.dependencies.keyValueStore.interceptCalls(context.services.sessionManager.disconnect);

    expectNothingSent(context, await completeWrite(context), 'notConnected');
  });
});

describe('turbine identity', () => {
  test('refuses a write after a repeated login without a serial number', async () => {
    const context = await createWriterContext({ shouldOmitOptionalParts: true });
    context.simulator.expireTokens();
    await jest.advanceTimersByTimeAsync(2000);

    expectNothingSent(context, await completeWrite(context), 'identityUnconfirmed');
  });

  test('refuses a write when that login happens during the preceding read', async () => {
    const context = await createWriterContext({ shouldOmitOptionalParts: true });
    context.simulator.expireTokens();

    expectNothingSent(context, await completeWrite(context), 'identityUnconfirmed');
  });

  test('refuses a write when the preceding read logs in to a different turbine', async () => {
    const context = await createWriterContext();
    context.simulator.setFaults({ serialNumber: '77777' });
    context.simulator.expireTokens();

    expectNothingSent(context, await completeWrite(context), 'notConnected');
  });
});

describe('the read that precedes the write', () => {
  test('returns the new reading when the value has changed', async () => {
    const context = await createWriterContext();
    context.simulator.setValue(POWER_LIMIT_ID, 1800);

    const outcome = await completeWrite(context);

    expect(outcome).toMatchObject({ status: 'valueChanged', reading: { value: 1800 } });
    expect(countWriteRequests(context)).toBe(0);
  });

  test('logs the latest old value instead of asking a second time', async () => {
    const context = await createWriterContext();
    context.simulator.setValue(POWER_LIMIT_ID, 1800);

    await completeWrite(context, { hasSeenChange: true });

    expect(getLogEntries(context)).toMatchObject([{ rawOldValue: 1800, result: 'ok' }]);
  });

  test.each([
    ['times out', { delayMs: 3500 }],
    ['has bad quality', { badQualityVariableIds: [POWER_LIMIT_ID] }],
    ['is stale', { staleQualityVariableIds: [POWER_LIMIT_ID] }],
    ['omits the variable', { omittedVariableIds: [POWER_LIMIT_ID] }],
  ])('stops the write when it %s', async (_description, faults) => {
    const context = await createWriterContext();
    context.simulator.setFaults(faults);

    expectNothingSent(context, await completeWrite(context), 'readFailed');
  });

  test('allows a write to an item that was confirmed without a value', async () => {
    const context = await createWriterContext({ badQualityVariableIds: [POWER_LIMIT_ID] });

    await completeWrite(context, { oldReading: MISSING_READING });

    expect(context.simulator.getValue(POWER_LIMIT_ID)).toBe(1500);
  });
});

describe('one request for one confirmation', () => {
  test('refuses a second write while the first is in flight', async () => {
    const context = await createWriterContext();
    void startWrite(context);

    const secondOutcome = await completeWrite(context);

    expect(secondOutcome).toEqual({ status: 'notWritten', reason: 'writeInFlight' });
    expect(countWriteRequests(context)).toBe(1);
  });

  test('does not replay a lost write after the connection returns', async () => {
    const context = await createWriterContext();
    interceptWriteRequest(context, () => context.simulator.setFaults({ dropRatio: 1 }));
    await completeWrite(context);

    context.simulator.setFaults({ dropRatio: 0 });
    await jest.advanceTimersByTimeAsync(MAX_WRITE_DURATION_MS);

    expect(context.session.connection.statusStore.getState().state).toBe('connected');
    expect(countWriteRequests(context)).toBe(1);
  });

  test('logs a write that got a 401 as rejected and does not repeat it', async () => {
    const context = await createWriterContext();
    interceptWriteRequest(context, context.simulator.expireTokens);

    const outcome = await completeWrite(context);

    expect(outcome).toEqual({ status: 'notWritten', reason: 'tokenRejected' });
    expect(countWriteRequests(context)).toBe(1);
    expect(getLogEntries(context)).toMatchObject([
      { result: 'rejected', message: 'The login had expired. Nothing was changed.' },
    ]);
  });
});

describe('the log entry', () => {
  test('is stored as timeout before the request is sent', async () => {
    const context = await createWriterContext();
    const restartedStore = createWriteLogStore(context.dependencies);
    interceptWriteRequest(context, restartedStore.load);

    await completeWrite(context);

    expect(restartedStore.getValue().entries).toMatchObject([
      { result: 'timeout', newValue: '1500' },
    ]);
  });

  test('is required: nothing is sent if it cannot be stored', async () => {
    const context = await createWriterContext();
    failStorageWrites(context);

    expectNothingSent(context, await completeWrite(context), 'logFailed');
  });

  test('stays timeout if the result cannot be stored', async () => {
    const context = await createWriterContext();
    interceptWriteRequest(context, () => failStorageWrites(context));

    const outcome = await completeWrite(context);

    expect(outcome).toMatchObject({ entry: { result: 'ok' }, isResultStored: false });
    expect(getLogEntries(context)).toMatchObject([{ result: 'timeout' }]);
  });
});
