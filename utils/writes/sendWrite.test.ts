import { createDefinition } from '@/tests/support/writeFixtures';
import {
  completeWrite,
  countWriteRequests,
  createWriterContext,
  getLogEntries,
  interceptWriteRequest,
  overrideResponse,
  POWER_LIMIT_ID,
  startWrite,
} from '@/tests/support/writerContext';

/** The time of each read of the written variable alone, relative to the write request. */
function getReadBackDelaysMs({ network }) {
  const writeIndex = network.requests.findIndex((request) => request.path === '/write');
  return network.requests
    .slice(writeIndex)
    .filter((request) => request.url.endsWith(`?id=${POWER_LIMIT_ID}`))
    .map((request) => request.sentAtMs - network.requests[writeIndex].sentAtMs);
}

describe('the response', () => {
  test.each([
    [403, '{}', 'denied'],
    [422, '{}', 'rejected'],
    [500, '{}', 'timeout'],
    [200, '<html></html>', 'timeout'],
  ])('with status %i and body %s gives the result %s', async (status, body, expectedResult) => {
    const context = await createWriterContext();
    overrideResponse(context, '/write', () => new Response(body, { status }));

    await completeWrite(context);

    expect(getLogEntries(context)).toMatchObject([{ result: expectedResult }]);
    expect(countWriteRequests(context)).toBe(1);
  });

  test('is followed by one read if it times out', async () => {
    const context = await createWriterContext({ writeFault: 'dropResponse' });

    await completeWrite(context);

    expect(getReadBackDelaysMs(context)).toEqual([3000]);
  });
});

describe('the read-back', () => {
  test('is read once when it matches', async () => {
    const context = await createWriterContext();

    await completeWrite(context);

    expect(getReadBackDelaysMs(context)).toEqual([0]);
  });

  test('is read once more after a second when it differs', async () => {
    const context = await createWriterContext({ writeFault: 'clamp' });

    await completeWrite(context);

    expect(getReadBackDelaysMs(context)).toEqual([0, 1000]);
  });

  test('matches when the controller applies the value within that second', async () => {
    const context = await createWriterContext({ writeFault: 'clamp' });
    setTimeout(() => context.simulator.setValue(POWER_LIMIT_ID, 1500), 500);

    const outcome = await completeWrite(context);

    expect(outcome.entry).toMatchObject({ result: 'ok', mismatchedReadBack: null });
  });

  test.each([
    [Math.fround(12.3), null],
    [12.30001, '12.30001'],
  ])('of %p for a request of 12.3 gives the mismatch %p', async (storedValue, expectedMismatch) => {
    const context = await createWriterContext();
    const variableId = 'WTUR.WRmpRte';
    overrideResponse(context, '/write', () => {
      context.simulator.setValue(variableId, storedValue);
      return Response.json({ result: 'ok' });
    });

    const outcome = await completeWrite(context, {
      variableId,
      newValue: 12.3,
      hasSeenChange: true,
    });

    expect(outcome.entry).toMatchObject({ result: 'ok', mismatchedReadBack: expectedMismatch });
  });

  test('of 0 matches a request of false', async () => {
    const context = await createWriterContext();
    const item = {
      name: 'Enabled',
      definition: createDefinition({ id: POWER_LIMIT_ID, type: 'bool' }),
    };
    context.simulator.setValue(POWER_LIMIT_ID, 0);
    overrideResponse(context, '/write', () => Response.json({ result: 'ok' }));

    const outcome = await completeWrite(context, { item, newValue: false, hasSeenChange: true });

    expect(outcome.entry).toMatchObject({ result: 'ok', mismatchedReadBack: null });
  });

  test.each([
    ['times out', { droppedPaths: ['/variables'] }],
    ['has bad quality', { badQualityVariableIds: [POWER_LIMIT_ID] }],
    ['matches but is stale', { staleQualityVariableIds: [POWER_LIMIT_ID] }],
    ['differs and is stale', { writeFault: 'clamp', staleQualityVariableIds: [POWER_LIMIT_ID] }],
  ])('gives the result timeout when it %s', async (_description, faults) => {
    const context = await createWriterContext();
    interceptWriteRequest(context, () => context.simulator.setFaults(faults));

    await completeWrite(context);

    expect(getLogEntries(context)).toMatchObject([{ result: 'timeout', mismatchedReadBack: null }]);
  });

  test('is not overwritten by a poll that began earlier', async () => {
    const context = await createWriterContext();
    const { connection } = context.session;
    const pollListener = jest.fn();
    connection.subscribeVariables([POWER_LIMIT_ID]);
    context.simulator.setFaults({ delayMs: 800 });
    await jest.advanceTimersByTimeAsync(1000);
    context.simulator.setFaults({ delayMs: 0 });
    connection.addPollListener(pollListener);

    void startWrite(context);
    await jest.advanceTimersByTimeAsync(800);

    expect(pollListener).toHaveBeenCalledTimes(1);
    expect(connection.variableStore.getState().get(POWER_LIMIT_ID).value).toBe(1500);
  });

  test('leaves no timer after Disconnect', async () => {
    const context = await createWriterContext({ writeFault: 'clamp' });
    const outcome = startWrite(context);
    await jest.advanceTimersByTimeAsync(500);

    context.services.sessionManager.disconnect();
    await outcome;

    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each([
  ['none', [{ newValueText: '1500', isConfirmed: true }]],
  ['clamp', [{ newValueText: '1780', isConfirmed: true }]],
  ['dropResponse', [{ newValueText: '1500', isConfirmed: false }]],
  ['reject', []],
  ['deny', []],
])('the write fault %s gives the trend markers %j', async (writeFault, expectedMarkers) => {
  const context = await createWriterContext({ writeFault });

  await completeWrite(context);

  expect(context.session.trendStore.getState().markers).toMatchObject(expectedMarkers);
});
