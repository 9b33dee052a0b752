import { parseRecording } from '@/dev/simulator/replay/parseRecording';
import { seekRecording } from '@/dev/simulator/replay/replay';
import { createSimulator } from '@/dev/simulator/simulator';
import { OPERATING_STATE } from '@/dev/simulator/turbine';
import { createLoggedInSimulator } from '@/tests/support/simulatorRequests';

const TIME = 'Date and time';
const POWER = 'Power (kW)';
const ENERGY = 'Energy Export (kWh)';
const EVENTS_HEADER = 'start,end,status,code,message';

const DIRECT_COLUMNS = [
  ['Wind speed (m/s)', 'WMET.HorWdSpd', 5.572599339485167],
  ['Wind direction (°)', 'WMET.HorWdDir', 14],
  ['Nacelle ambient temperature (°C)', 'WMET.EnvTmp', -3.5],
  ['Rotor speed (RPM)', 'WROT.RotSpd', 1e-7],
  ['Generator RPM (RPM)', 'WGEN.RotSpd', 1270],
  ['Blade angle (pitch position) A (°)', 'WROT.BlPthAngVal', 0],
  ['Nacelle position (°)', 'WNAC.Dir', 10],
  ['Voltage L1 / U (V)', 'WCNV.GriPNV1', 401],
  ['Voltage L2 / V (V)', 'WCNV.GriPNV2', 402],
  ['Voltage L3 / W (V)', 'WCNV.GriPNV3', 403],
  ['Current L1 / U (A)', 'WCNV.GriA1', 351],
  ['Current L2 / V (A)', 'WCNV.GriA2', 352],
  ['Current L3 / W (A)', 'WCNV.GriA3', 353],
  ['Grid frequency (Hz)', 'WCNV.GriHz', 49.95],
  [POWER, 'WTUR.W', 393],
  ['Reactive power (kvar)', 'WTUR.VAr', -170],
  ['Power factor (cosphi)', 'WCNV.GriPF', -0.91],
  ['Gear oil temperature (°C)', 'WTRM.GbxOilTmp', 55],
  ['Stator temperature 1 (°C)', 'WGEN.SttTmp', 63],
];

/** Rows are 10 minutes apart from 2021-03-05 00:00:00. Each argument overrides one row's cells. */
function createMeasurementsCsv(...rowOverrides) {
  const rows = rowOverrides.map((overrides, index) => ({
    [TIME]: `2021-03-05 00:${index}0:00`,
    [ENERGY]: 60,
    ...Object.fromEntries(DIRECT_COLUMNS.map(([column, , value]) => [column, value])),
    ...overrides,
  }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((cells) => cells.join(','))
    .join('\n');
}

function createRecording(rowOverrides, eventLine = '') {
  return parseRecording(createMeasurementsCsv(...rowOverrides), `${EVENTS_HEADER}\n${eventLine}`);
}

function replayValues(recording, id, durationSeconds = recording.length) {
  const simulator = createSimulator({ recording });
  return Array.from({ length: durationSeconds }, () => {
    const value = simulator.getValue(id);
    jest.advanceTimersByTime(1000);
    return value;
  });
}

beforeEach(() => jest.useFakeTimers());

describe('playback', () => {
  const recording = createRecording([{ [POWER]: 1 }, { [POWER]: 2 }, { [POWER]: 3 }]);

  test.each(DIRECT_COLUMNS)('serves column %s as %s', (_column, id, expectedValue) => {
    expect(replayValues(createRecording([{}]), id)).toEqual([expectedValue]);
  });

  test('plays one row a second and restarts after the last', () => {
    expect(replayValues(recording, 'WTUR.W', 4)).toEqual([1, 2, 3, 1]);
  });

  test('starts at the first row at or after the start time', () => {
    const startTimeMs = Date.parse('2021-03-05T00:05:00Z');

    expect(replayValues(seekRecording(recording, startTimeMs), 'WTUR.W')).toEqual([2, 3, 1]);
  });

  test('rejects a start time after the last row', () => {
    expect(() => seekRecording(recording, Date.parse('2021-03-06T00:00:00Z'))).toThrow(
      'no row at or after 2021-03-06 00:00:00',
    );
  });

  test.each(['NaN', ''])('serves the cell "%s" with bad quality', async (cell) => {
    const { readSample } = await createLoggedInSimulator({
      recording: createRecording([{ [POWER]: cell }]),
    });

    expect(await readSample('WTUR.W')).toMatchObject({ value: null, quality: 'bad' });
  });

  test('has no value for a measurement without a column', () => {
    expect(replayValues(recording, 'WTRM.FanSpd', 1)).toEqual([null]);
  });
});

describe('derived values', () => {
  const STOP_EVENT = '2021-03-05 00:10:00,2021-03-05 00:20:00,Stop,20,Manual stop';

  test('an event is active from its start until before its end', () => {
    expect(replayValues(createRecording([{}, {}, {}], STOP_EVENT), 'WALM.ActAlmCnt')).toEqual([
      0, 1, 0,
    ]);
  });

  test('an alarm has the recorded start time', async () => {
    const { getJson } = await createLoggedInSimulator({
      recording: createRecording([{}, {}], STOP_EVENT),
    });

    jest.advanceTimersByTime(1000);

    expect((await getJson('/alarms')).alarms).toEqual([
      {
        code: '20',
        message: 'Manual stop',
        severity: 'stop',
        activatedAt: '2021-03-05T00:10:00.000Z',
      },
    ]);
  });

  test('the operating state follows stop events first, then the power', () => {
    const recording = createRecording([{}, {}, { [POWER]: -3 }, { [POWER]: 'NaN' }], STOP_EVENT);

    const { Producing, Stopped, Idle } = OPERATING_STATE;
    expect(replayValues(recording, 'WTUR.TurSt')).toEqual([Producing, Stopped, Idle, null]);
  });

  test('energy today continues its sum after a NaN', () => {
    const recording = createRecording([{}, { [ENERGY]: 'NaN' }, {}]);

    expect(replayValues(recording, 'WTUR.TotWh.dly')).toEqual([60, null, 120]);
  });

  test('energy today restarts at midnight UTC', () => {
    const recording = createRecording([{}, {}, { [TIME]: '2021-03-06 00:00:00' }]);

    expect(replayValues(recording, 'WTUR.TotWh.dly')).toEqual([60, 120, 60]);
  });
});

describe('invalid files', () => {
  const validCsv = createMeasurementsCsv({});

  test.each([
    [': the header has no column "Date and time"', ''],
    [': the header has no column "Power (kW)"', validCsv.replace(POWER, 'kW')],
    [': no row follows the header', validCsv.split('\n')[0]],
    [', row 3: cell count is 2; expected 21', `${validCsv}\n2021-03-05 00:10:00,5`],
    [', row 3: Quoted field unterminated', `${validCsv}\n"2021`],
    [
      ', row 2: "Power (kW)" is "0x10"; expected a number',
      createMeasurementsCsv({ [POWER]: '0x10' }),
    ],
    [', row 2: "Date and time" is "5/3/21"', createMeasurementsCsv({ [TIME]: '5/3/21' })],
    [
      ', row 2: "Date and time" is "2021-02-30',
      createMeasurementsCsv({ [TIME]: '2021-02-30 00:00:00' }),
    ],
    [
      ', row 3: "Date and time" must be after',
      createMeasurementsCsv({}, { [TIME]: '2021-03-05 00:00:00' }),
    ],
  ])('measurements file%s', (expectedMessage, measurementsCsv) => {
    expect(() => parseRecording(measurementsCsv, EVENTS_HEADER)).toThrow(
      `measurements file${expectedMessage}`,
    );
  });

  test.each([
    ['"status" is "Info"', '2021-03-05 00:10:00,2021-03-05 00:20:00,Info,20,Text'],
    ['"end" is "-"', '2021-03-05 00:10:00,-,Stop,20,Text'],
    ['"end" precedes "start"', '2021-03-05 00:10:00,2021-03-05 00:00:00,Stop,20,Text'],
  ])('events file, row 2: %s', (expectedMessage, eventLine) => {
    expect(() => createRecording([{}], eventLine)).toThrow(
      `events file, row 2: ${expectedMessage}`,
    );
  });
});
