import { NO_FAULTS } from '@/dev/simulator/faults';
import { createSimulator } from '@/dev/simulator/simulator';
import { createLoggedInSimulator, sendLogin, sendRequest } from '@/tests/support/simulatorRequests';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') }));

async function createFaultySimulator(faults) {
  const context = await createLoggedInSimulator();
  context.simulator.setFaults(faults);
  return context;
}

async function isAnsweredWithin(responsePromise, durationMs) {
  let isAnswered = false;
  responsePromise.then(() => (isAnswered = true));
  await jest.advanceTimersByTimeAsync(durationMs);
  return isAnswered;
}

describe('login faults', () => {
  test('shouldRejectPassword rejects a correct password', async () => {
    const { simulator } = await createFaultySimulator({ shouldRejectPassword: true });

    expect((await sendLogin(simulator)).status).toBe(401);
  });

  test.each([{ accessLevel: 'read' }, { serialNumber: '70001' }])(
    '%j changes the response',
    async (faults) => {
      const { simulator } = await createFaultySimulator(faults);

      expect(await (await sendLogin(simulator)).json()).toMatchObject(faults);
    },
  );

  test('accessLevel also applies to an existing token', async () => {
    const { sendWrite } = await createFaultySimulator({ accessLevel: 'read' });

    expect((await sendWrite('WTUR.DmdWSpt', 1500)).status).toBe(403);
  });
});

describe('sample faults', () => {
  test('a frozen variable keeps its sample, also when another fault is set', async () => {
    const { simulator, readSample } = await createFaultySimulator({
      frozenVariableIds: ['WTUR.W'],
    });
    const expectedSample = await readSample('WTUR.W');

    jest.advanceTimersByTime(6000);
    simulator.setFaults({ writeFault: 'deny' });

    expect(await readSample('WTUR.W')).toEqual(expectedSample);
  });

  test('a variable is current again after it is unfrozen', async () => {
    const { simulator, readSample } = await createFaultySimulator({
      frozenVariableIds: ['WTUR.W'],
    });

    jest.advanceTimersByTime(6000);
    simulator.setFaults({ frozenVariableIds: [] });

    expect((await readSample('WTUR.W')).timestamp).toBe('2027-01-07T12:00:06.000Z');
  });

  test.each([
    ['badQualityVariableIds', expect.objectContaining({ value: null, quality: 'bad' })],
    ['staleQualityVariableIds', expect.objectContaining({ value: 2050, quality: 'stale' })],
    ['omittedVariableIds', undefined],
  ])('%s applies to a listed variable', async (faultName, expectedSample) => {
    const { readSample } = await createFaultySimulator({ [faultName]: ['WTUR.DmdWSpt'] });

    expect(await readSample('WTUR.DmdWSpt')).toEqual(expectedSample);
  });

  test('clockOffsetMs shifts serverTime and the timestamps alike', async () => {
    const { getJson } = await createFaultySimulator({ clockOffsetMs: -600_000 });

    expect(await getJson('/variables?id=WTUR.W')).toMatchObject({
      serverTime: '2027-01-07T11:50:00.000Z',
      variables: [{ timestamp: '2027-01-07T11:50:00.000Z' }],
    });
  });
});

test('shouldOmitOptionalParts removes each optional part of the API', async () => {
  const { simulator, sendGet, getJson } = await createFaultySimulator({
    shouldOmitOptionalParts: true,
  });

  expect(await (await sendLogin(simulator)).json()).not.toHaveProperty('serialNumber');
  expect(await getJson('/variables')).toEqual({ variables: [] });
  expect((await sendGet('/alarms')).status).toBe(404);
});

describe('link faults', () => {
  test('a dropped write is not applied', async () => {
    const { simulator, sendWrite } = await createFaultySimulator({ dropRatio: 1 });

    expect(await isAnsweredWithin(sendWrite('WTUR.DmdWSpt', 1500), 60_000)).toBe(false);
    expect(simulator.getValue('WTUR.DmdWSpt')).toBe(2050);
  });

  test('dropRatio drops about that share of the requests', async () => {
    const { sendGet } = await createFaultySimulator({ dropRatio: 0.3 });
    let droppedCount = 0;

    for (let requestIndex = 0; requestIndex < 400; requestIndex += 1) {
      if (!(await isAnsweredWithin(sendGet('/variables'), 0))) droppedCount += 1;
    }

    expect(droppedCount / 400).toBeCloseTo(0.3, 1);
  });

  test('droppedPaths drops only the listed paths', async () => {
    const { sendGet } = await createFaultySimulator({ droppedPaths: ['/menu'] });

    expect(await isAnsweredWithin(sendGet('/menu'), 60_000)).toBe(false);
    expect(await isAnsweredWithin(sendGet('/variables'), 0)).toBe(true);
  });

  test('delayMs delays the response by exactly that time', async () => {
    const { sendGet } = await createFaultySimulator({ delayMs: 2000 });

    const responsePromise = sendGet('/variables');

    expect(await isAnsweredWithin(responsePromise, 1999)).toBe(false);
    expect(await isAnsweredWithin(responsePromise, 1)).toBe(true);
  });

  test('aborting a delayed request clears its timer', async () => {
    const { simulator } = await createFaultySimulator({ delayMs: 2000 });
    const abortController = new AbortController();
    simulator.fetch(new Request('http://127.0.0.1/variables', { signal: abortController.signal }));
    await jest.advanceTimersByTimeAsync(1);

    abortController.abort();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('write faults', () => {
  test.each([
    ['deny', 'denied', 2050],
    ['reject', 'rejected', 2050],
    ['clamp', 'ok', 1780],
  ])(
    '%s answers a write of 1500 with %s and leaves %i',
    async (writeFault, result, expectedValue) => {
      const { simulator, sendWrite } = await createFaultySimulator({ writeFault });

      const response = await sendWrite('WTUR.DmdWSpt', 1500);

      expect(await response.json()).toMatchObject({ result });
      expect(simulator.getValue('WTUR.DmdWSpt')).toBe(expectedValue);
    },
  );

  test('dropResponse applies the write without answering', async () => {
    const { simulator, sendWrite } = await createFaultySimulator({ writeFault: 'dropResponse' });

    expect(await isAnsweredWithin(sendWrite('WTUR.DmdWSpt', 1500), 60_000)).toBe(false);
    expect(simulator.getValue('WTUR.DmdWSpt')).toBe(1500);
  });
});

describe('fault routes', () => {
  test('PATCH changes only the named faults', async () => {
    const { simulator, getJson } = await createFaultySimulator({ writeFault: 'clamp' });

    await sendRequest(simulator, 'PATCH', '/simulator/faults', { body: { delayMs: 500 } });

    expect(await getJson('/simulator/faults')).toEqual({
      ...NO_FAULTS,
      writeFault: 'clamp',
      delayMs: 500,
    });
  });

  test.each([
    ['dropRate', 0.5],
    ['dropRatio', 2],
    ['writeFault', 'ignore'],
  ])('PATCH answers %s = %s with 400 and the field name', async (name, value) => {
    const body = { [name]: value };

    const response = await sendRequest(createSimulator(), 'PATCH', '/simulator/faults', { body });

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(name);
  });

  test('DELETE resets an unreachable simulator', async () => {
    const { simulator, sendGet } = await createFaultySimulator({ dropRatio: 1 });

    await sendRequest(simulator, 'DELETE', '/simulator/faults');

    expect(await isAnsweredWithin(sendGet('/variables'), 0)).toBe(true);
  });

  test('DELETE /simulator/tokens expires the tokens', async () => {
    const { simulator, sendGet } = await createLoggedInSimulator();

    await sendRequest(simulator, 'DELETE', '/simulator/tokens');

    expect((await sendGet('/variables')).status).toBe(401);
  });
});
