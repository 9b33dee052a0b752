import fc from 'fast-check';

import { NO_FAULTS } from '@/dev/simulator/faults';
import { createSessionContext } from '@/tests/support/testSession';
import { ROTOR_SPEED, WIND_SPEED } from '@/utils/panel/panelLayout';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 40 };
const STEP_MS = 250;
const MENU_VARIABLE_ID = 'WTRM.GbxOilTmp';
// The value of each of these variables is the true time at which the simulator sampled it.
const OBSERVED_IDS = [ROTOR_SPEED.id, WIND_SPEED.id, MENU_VARIABLE_ID];

const faultsArbitrary = fc.oneof(
  fc.constant(NO_FAULTS),
  fc.record({ dropRatio: fc.constantFrom(0.3, 1) }),
  fc.record({ delayMs: fc.integer({ min: 0, max: 4000 }) }),
  fc.record({ clockOffsetMs: fc.integer({ min: -7_200_000, max: 7_200_000 }) }),
  fc.record({ frozenVariableIds: fc.subarray(OBSERVED_IDS, { minLength: 1 }) }),
  fc.record({ omittedVariableIds: fc.subarray(OBSERVED_IDS) }),
  fc.record({ droppedPaths: fc.subarray(['/login', '/menu', '/alarms']) }),
  fc.constant({ shouldRejectPassword: true }),
);

const actionArbitrary = fc.record({
  type: fc.oneof(
    fc.constant('setFaults'),
    fc.constantFrom(
      'expireTokens',
      'sleep',
      'setWallClock',
      'readVariable',
      'toggleSubscription',
      'reconnect',
      'replaceSession',
    ),
  ),
  faults: faultsArbitrary,
  durationMs: fc.constantFrom(0, 250, 1500, 4750, 7000, 12_000, 45_000),
  wallClockStepMs: fc.integer({ min: -3_600_000, max: 3_600_000 }),
});

const scenarioArbitrary = fc.record({
  pollIntervalMs: fc.constantFrom(1000, 2000, 7000),
  hasServerTime: fc.boolean(),
  actions: fc.array(actionArbitrary, { minLength: 4, maxLength: 12 }),
});

/** Calls `checkLiveAge` with the true age of each live value, after each action and time step. */
async function runScenario(
  { pollIntervalMs, hasServerTime, actions },
  checkLiveAge = (_ageMs) => {},
) {
  const context = await createSessionContext({ scenario: 'stopped' });
  const { simulator, services } = context;
  let sleepDurationMs = 0;
  let unsubscribe = null;
  const getTrueTimeMs = () => performance.now() + sleepDurationMs;

  function updateSimulatorValues() {
    for (const id of OBSERVED_IDS) simulator.setValue(id, getTrueTimeMs());
  }

  function checkReadings() {
    for (const reading of OBSERVED_IDS.map(context.getReading)) {
      if (reading && reading.value !== null && !reading.isStale) {
        checkLiveAge(getTrueTimeMs() - reading.value);
      }
    }
  }

  const actionHandlers = {
    setFaults({ faults }) {
      updateSimulatorValues();
      simulator.setFaults(faults);
    },
    expireTokens: () => simulator.expireTokens(),
    // During sleep no timer runs and performance.now stands still.
    async sleep({ durationMs }) {
      context.setAppStatus('background');
      await jest.advanceTimersByTimeAsync(0);
      sleepDurationMs += durationMs;
      jest.setSystemTime(Date.now() + durationMs);
      checkReadings();
      context.setAppStatus('active');
    },
    // The simulator shares this clock, so the controller's clock makes the same step.
    setWallClock: ({ wallClockStepMs }) => jest.setSystemTime(Date.now() + wallClockStepMs),
    readVariable: () => void context.getSession().connection.readVariable(MENU_VARIABLE_ID),
    toggleSubscription() {
      unsubscribe?.();
      unsubscribe = unsubscribe
        ? null
        : context.getSession().connection.subscribeVariables([MENU_VARIABLE_ID]);
    },
    reconnect: () => void services.sessionManager.reconnect(),
    async replaceSession() {
      services.sessionManager.disconnect();
      await context.connectSession();
    },
  };

  simulator.setFaults({ shouldOmitOptionalParts: !hasServerTime });
  context.overrideResponses(() => {
    // Without serverTime, the newest timestamp in a session's first response is live by definition.
    const isFirstResponse = context.getReading(WIND_SPEED.id) === undefined;
    if (isFirstResponse && !hasServerTime) simulator.setFaults({ frozenVariableIds: [] });
    updateSimulatorValues();
  });
  await services.settingsStore.update((settings) => ({ ...settings, pollIntervalMs }));
  await context.connectSession();
  let maxPendingPollCount = 0;
  for (const action of actions) {
    await actionHandlers[action.type](action);
    for (let elapsedMs = 0; elapsedMs <= action.durationMs; elapsedMs += STEP_MS) {
      checkReadings();
      await jest.advanceTimersByTimeAsync(STEP_MS);
      // A single-variable read has a poll's path, but no panel variable.
      const pendingPolls = context
        .getPolls()
        .filter(({ url, finishedAtMs }) => url.includes(WIND_SPEED.id) && finishedAtMs === null);
      maxPendingPollCount = Math.max(maxPendingPollCount, pendingPolls.length);
    }
  }
  return { ...context, maxPendingPollCount };
}

function assertForScenarios(checkScenario) {
  return fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), PROPERTY_OPTIONS);
}

describe('over random faults, background intervals and disconnects', () => {
  test('no value older than 5 s is live', async () => {
    expect.hasAssertions();
    await assertForScenarios(async (scenario) => {
      await runScenario(scenario, (ageMs) => expect(ageMs).toBeLessThanOrEqual(5000));
    });
  });

  test('no two polls overlap', async () => {
    await assertForScenarios(async (scenario) => {
      const { maxPendingPollCount } = await runScenario(scenario);

      expect(maxPendingPollCount).toBeLessThanOrEqual(1);
    });
  });

  test('no request or timer follows Disconnect', async () => {
    await assertForScenarios(async (scenario) => {
      const { services, network } = await runScenario(scenario);
      const requestCount = network.requests.length;

      services.sessionManager.disconnect();
      await jest.advanceTimersByTimeAsync(0);

      expect(jest.getTimerCount()).toBe(0);
      expect(network.requests.filter(({ finishedAtMs }) => finishedAtMs === null)).toEqual([]);
      expect(network.requests).toHaveLength(requestCount);
    });
  });
});
