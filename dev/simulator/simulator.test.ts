import { createSimulator } from '@/dev/simulator/simulator';
import { TOKEN_LIFETIME_MS } from '@/dev/simulator/tokenRegistry';
import { TEST_LOGINS } from '@/dev/testLogins';
import { createLoggedInSimulator, sendLogin, sendRequest } from '@/tests/support/simulatorRequests';
import { PANEL_DEFINITIONS } from '@/utils/panel/panelLayout';

const START_TIME = '2027-01-07T12:00:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(START_TIME) }));

describe('login', () => {
  test.each(['read', 'readwrite'])('grants %s to its test login', async (accessLevel) => {
    const response = await sendLogin(createSimulator(), TEST_LOGINS[accessLevel]);

    expect(await response.json()).toEqual({
      token: expect.any(String),
      accessLevel,
      serialNumber: '91204',
    });
  });

  test("rejects the other account's password", async () => {
    const credentials = { login: TEST_LOGINS.readwrite.login, password: TEST_LOGINS.read.password };

    expect((await sendLogin(createSimulator(), credentials)).status).toBe(401);
  });

  test.each([
    ['is empty', undefined],
    ['has no password', { login: 'a' }],
  ])('answers 400 if the body %s', async (_title, body) => {
    expect((await sendRequest(createSimulator(), 'POST', '/login', { body })).status).toBe(400);
  });
});

describe('tokens', () => {
  test.each([
    ['GET', '/variables'],
    ['GET', '/menu'],
    ['GET', '/alarms'],
    ['POST', '/write'],
  ])('%s %s requires a token', async (method, path) => {
    expect((await sendRequest(createSimulator(), method, path)).status).toBe(401);
  });

  test.each([
    [TOKEN_LIFETIME_MS - 1, 200],
    [TOKEN_LIFETIME_MS, 401],
  ])('a token that is %i ms old gets %i', async (ageMs, expectedStatus) => {
    const { sendGet } = await createLoggedInSimulator();

    jest.advanceTimersByTime(ageMs);

    expect((await sendGet('/menu')).status).toBe(expectedStatus);
  });
});

describe('variables', () => {
  test('returns the known ids with the server time', async () => {
    const { getJson } = await createLoggedInSimulator();

    expect(await getJson('/variables?id=constructor&id=WTUR.DmdWSpt')).toEqual({
      serverTime: START_TIME,
      variables: [{ id: 'WTUR.DmdWSpt', value: 2050, timestamp: START_TIME, quality: 'good' }],
    });
  });

  test('keeps a pinned measurement while the model runs', () => {
    const simulator = createSimulator();

    simulator.setValue('WTUR.W', 1234);
    jest.advanceTimersByTime(5000);

    expect(simulator.getValue('WTUR.W')).toBe(1234);
  });

  test('setValue throws for an unknown id', () => {
    expect(() => createSimulator().setValue('WTUR.Typo', 1)).toThrow('WTUR.Typo');
  });
});

describe('menu', () => {
  async function readMenu(options) {
    return (await createLoggedInSimulator(options)).getJson('/menu');
  }

  test('has at least 60 items', async () => {
    const { nodes } = await readMenu();

    expect(nodes.filter((node) => node.kind === 'item').length).toBeGreaterThanOrEqual(60);
  });

  test.each([true, false])('has all four types with writable %s', async (writable) => {
    const { variables } = await readMenu();

    const types = variables
      .filter((variable) => variable.writable === writable)
      .map(({ type }) => type);
    expect(new Set(types)).toEqual(new Set(['float', 'int', 'enum', 'bool']));
  });

  test("defines each panel variable with the tile's name and unit", async () => {
    const { variables } = await readMenu();

    const definitions = PANEL_DEFINITIONS.map(({ id }) =>
      variables.find((variable) => variable.id === id),
    );
    expect(definitions).toMatchObject(PANEL_DEFINITIONS.map(({ name, unit }) => ({ name, unit })));
  });

  test('has a value for each variable', async () => {
    const { simulator, getJson } = await createLoggedInSimulator();

    const { variables } = await getJson('/menu');

    expect(variables.filter(({ id }) => simulator.getValue(id) === null)).toEqual([]);
  });

  test('extraItemCount adds that number of variables', async () => {
    const defaultMenu = await readMenu();

    const largeMenu = await readMenu({ extraItemCount: 2001 });

    expect(largeMenu.variables).toHaveLength(defaultMenu.variables.length + 2001);
  });

  test('half of the extra items are in one level', async () => {
    const { nodes } = await readMenu({ extraItemCount: 2000 });

    const level = nodes.find((node) => node.name === 'Signal list');
    expect(nodes.filter((node) => node.parentId === level.id)).toHaveLength(1000);
  });
});

describe('write', () => {
  test.each([
    ['WTRM.FanSpdLim', 0],
    ['WTUR.DmdVArSpt', -670],
    ['WTUR.DmdVArSpt', 670],
    ['WTUR.WRmpRte', 12.3],
    ['WTUR.CtlMod', 2],
    ['WYAW.AutoEna', false],
  ])('applies %s = %s', async (id, value) => {
    const { sendWrite, readSample } = await createLoggedInSimulator();

    const response = await sendWrite(id, value);

    expect(await response.json()).toEqual({ result: 'ok', message: '' });
    expect((await readSample(id)).value).toBe(value);
  });

  test.each([
    ['WTRM.FanSpdLim', 101, 'rejected', '101 is above the maximum of 100'],
    ['WTRM.FanSpdLim', -1, 'rejected', '-1 is below the minimum of 0'],
    ['WTRM.FanSpdLim', true, 'rejected', 'Value must be a number'],
    ['WTUR.DmdWSpt', 1505, 'rejected', '1505 is not in steps of 10'],
    ['WTUR.CtlMod', 7, 'rejected', '7 is not one of the options'],
    ['WYAW.AutoEna', 0, 'rejected', 'Value must be on or off'],
    ['WTUR.RtgW', 1000, 'denied', 'Rated power is read-only'],
  ])('does not apply %s = %s', async (id, value, result, message) => {
    const { simulator, sendWrite } = await createLoggedInSimulator();
    const oldValue = simulator.getValue(id);

    const response = await sendWrite(id, value);

    expect(await response.json()).toEqual({ result, message });
    expect(simulator.getValue(id)).toBe(oldValue);
  });

  test('rejects an unknown variable', async () => {
    const { sendWrite } = await createLoggedInSimulator();

    expect(await (await sendWrite('WTUR.Typo', 1)).json()).toMatchObject({ result: 'rejected' });
  });

  test('denies the read-only login with 403', async () => {
    const { simulator, sendWrite } = await createLoggedInSimulator({}, 'read');

    const response = await sendWrite('WTUR.DmdWSpt', 1500);

    expect(response.status).toBe(403);
    expect(simulator.getValue('WTUR.DmdWSpt')).toBe(2050);
  });

  test('records a write that it does not apply', async () => {
    const { simulator, sendWrite } = await createLoggedInSimulator();

    await sendWrite('WTRM.FanSpdLim', 150);

    expect(simulator.receivedWrites).toEqual([{ variableId: 'WTRM.FanSpdLim', value: 150 }]);
  });
});

test("allows the headers of a browser's preflight request", async () => {
  const headers = { 'Access-Control-Request-Headers': 'authorization,cache-control' };

  const response = await createSimulator().fetch(
    new Request('http://127.0.0.1/variables', { method: 'OPTIONS', headers }),
  );

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization,cache-control',
  });
});
