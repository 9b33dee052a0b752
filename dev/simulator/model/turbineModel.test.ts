import { HEATER_MODE } from '@/dev/simulator/model/gearbox';
import { createSimulator } from '@/dev/simulator/simulator';
import { OPERATING_STATE } from '@/dev/simulator/turbine';
import { createLoggedInSimulator } from '@/tests/support/simulatorRequests';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') }));

function recordValues(simulator, id, durationSeconds) {
  return Array.from({ length: durationSeconds }, () => {
    jest.advanceTimersByTime(1000);
    return simulator.getValue(id);
  });
}

function recordStateSequence(simulator, durationSeconds) {
  return [...new Set(recordValues(simulator, 'WTUR.TurSt', durationSeconds))];
}

function getMean(values) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

describe('seed', () => {
  test('the values do not depend on how often they are read', () => {
    const polledSimulator = createSimulator({ seed: 7 });
    const unpolledSimulator = createSimulator({ seed: 7 });

    const values = recordValues(polledSimulator, 'WTUR.W', 60);

    expect(unpolledSimulator.getValue('WTUR.W')).toBe(values.at(-1));
  });

  test('another seed gives another wind', () => {
    const [firstSpeed, secondSpeed] = [1, 2].map((seed) =>
      createSimulator({ seed }).getValue('WMET.HorWdSpd'),
    );

    expect(firstSpeed).not.toBe(secondSpeed);
  });
});

describe('scenarios', () => {
  test.each([
    ['producing', OPERATING_STATE.Producing],
    ['idle', OPERATING_STATE.Idle],
    ['stopped', OPERATING_STATE.Stopped],
  ])('%s keeps its operating state for an hour', (scenario, expectedState) => {
    expect(recordStateSequence(createSimulator({ scenario }), 3600)).toEqual([expectedState]);
  });

  test('the turbulence is 13 to 16% of the mean wind speed', () => {
    const speeds = recordValues(createSimulator(), 'WMET.HorWdSpd', 3600);

    const mean = getMean(speeds);
    const turbulence = Math.sqrt(getMean(speeds.map((speed) => (speed - mean) ** 2))) / mean;
    expect(turbulence).toBeGreaterThan(0.13);
    expect(turbulence).toBeLessThan(0.16);
  });

  test.each([
    ['WROT.BlPthAngVal', 90],
    ['WROT.RotSpd', 0],
    ['WTUR.W', -3],
  ])('the stopped turbine has %s = %i', (id, expectedValue) => {
    expect(createSimulator({ scenario: 'stopped' }).getValue(id)).toBe(expectedValue);
  });

  test("the stopped turbine's alarms name the stop and its cause", async () => {
    const { getJson } = await createLoggedInSimulator({ scenario: 'stopped' });

    expect((await getJson('/alarms')).alarms).toMatchObject([
      { message: 'Oil heater always on', severity: 'warning' },
      { message: 'Gear oil temperature high', severity: 'stop' },
    ]);
  });

  test('an active alarm keeps its activation time', async () => {
    const { getJson } = await createLoggedInSimulator({ scenario: 'stopped' });
    const expectedAlarms = await getJson('/alarms');

    jest.advanceTimersByTime(10_000);

    expect(await getJson('/alarms')).toEqual(expectedAlarms);
  });

  test('energy today restarts at midnight UTC', () => {
    jest.setSystemTime(new Date('2027-01-07T23:59:58Z'));

    expect(recordValues(createSimulator({ scenario: 'idle' }), 'WTUR.TotWh.dly', 2)).toEqual([
      412, 0,
    ]);
  });
});

describe('effects of parameters', () => {
  test('the power follows a lower limit at the ramp rate', () => {
    const simulator = createSimulator();

    simulator.setValue('WTUR.DmdWSpt', 500);
    const values = recordValues(simulator, 'WTUR.W', 60);

    expect(Math.abs(values[19] - (2050 - 20 * 50))).toBeLessThan(15);
    expect(Math.abs(values[59] - 500)).toBeLessThan(15);
  });

  test('a lower limit raises the pitch angle in the same wind', () => {
    const limitedSimulator = createSimulator();
    const referenceSimulator = createSimulator();

    limitedSimulator.setValue('WTUR.DmdWSpt', 500);
    jest.advanceTimersByTime(60_000);

    const referenceDegrees = referenceSimulator.getValue('WROT.BlPthAngVal');
    expect(limitedSimulator.getValue('WROT.BlPthAngVal')).toBeGreaterThan(referenceDegrees + 5);
  });

  test('a change has no effect on the time before it', () => {
    const limitedSimulator = createSimulator();
    const referenceSimulator = createSimulator();

    jest.advanceTimersByTime(60_000);
    limitedSimulator.setValue('WTUR.DmdWSpt', 0);

    expect(limitedSimulator.getValue('WTUR.W')).toBe(referenceSimulator.getValue('WTUR.W'));
  });

  test('the reactive power follows its setpoint', () => {
    const simulator = createSimulator();

    simulator.setValue('WTUR.DmdVArSpt', 300);

    expect(getMean(recordValues(simulator, 'WTUR.VAr', 60))).toBeCloseTo(300, 0);
  });

  test.each([true, false])(
    'the nacelle moves only with automatic yaw (enabled: %s)',
    (isEnabled) => {
      const simulator = createSimulator();

      simulator.setValue('WYAW.AutoEna', isEnabled);

      expect(new Set(recordValues(simulator, 'WNAC.Dir', 600)).size > 1).toBe(isEnabled);
    },
  );

  test('a manual stop brings the rotor to standstill', () => {
    const simulator = createSimulator();

    simulator.setValue('WTUR.ManStop', true);

    expect(recordValues(simulator, 'WROT.RotSpd', 20).at(-1)).toBe(0);
  });

  test('the stopped turbine restarts after the oil heater is set to automatic', () => {
    const simulator = createSimulator({ scenario: 'stopped' });

    simulator.setValue('WTRM.HtrMod', HEATER_MODE.Automatic);

    const { Stopped, Starting, Producing } = OPERATING_STATE;
    expect(recordStateSequence(simulator, 60)).toEqual([Stopped, Starting, Producing]);
  });

  test('the producing turbine stops when the fan speed limit is 0', () => {
    const simulator = createSimulator();

    simulator.setValue('WTRM.FanSpdLim', 0);

    expect(recordStateSequence(simulator, 600)).toContain(OPERATING_STATE.Stopped);
  });
});
