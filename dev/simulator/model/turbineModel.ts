import { getActiveAlarms } from '@/dev/simulator/model/alarms';
import { createConverterModel } from '@/dev/simulator/model/converter';
import { createGearboxModel } from '@/dev/simulator/model/gearbox';
import { createRotorModel } from '@/dev/simulator/model/rotor';
import type { Scenario } from '@/dev/simulator/model/scenarios';
import { createWeatherModel } from '@/dev/simulator/model/weather';
import { createYawModel } from '@/dev/simulator/model/yaw';
import { getBoolParameter, type ParameterValues } from '@/dev/simulator/parameters';
import type { Random } from '@/dev/simulator/random';
import {
  isSameUtcDay,
  STEP_DURATION_MS,
  type ActiveAlarm,
  type Turbine,
  type TurbineSnapshot,
} from '@/dev/simulator/turbine';

// The model starts at standstill. The warm-up takes it to its scenario's steady state.
const WARM_UP_STEP_COUNT = 300;
const STEPS_PER_HOUR = 3600;

export function createTurbineModel(
  scenario: Scenario,
  parameters: ParameterValues,
  random: Random,
): Turbine {
  const weatherModel = createWeatherModel(scenario.meanWindSpeed, parameters, random);
  const gearboxModel = createGearboxModel(parameters, random);
  const rotorModel = createRotorModel(parameters, random);
  const converterModel = createConverterModel(parameters, random);
  const yawModel = createYawModel(parameters);
  let alarms: ActiveAlarm[] = [];
  let powerKw = 0;
  let energyTodayKwh = scenario.initialEnergyKwh;

  function runStep(timeMs: number): TurbineSnapshot {
    const weather = weatherModel.runStep();
    const gearbox = gearboxModel.runStep(powerKw);

    const isManuallyStopped = getBoolParameter(parameters, 'WTUR.ManStop');
    alarms = getActiveAlarms({ ...gearbox, isManuallyStopped }, alarms, timeMs);
    const hasStopAlarm = alarms.some((alarm) => alarm.severity === 'stop');

    const rotor = rotorModel.runStep(weather.wind, hasStopAlarm);
    powerKw = rotor.powerKw;
    if (!isSameUtcDay(timeMs - STEP_DURATION_MS, timeMs)) energyTodayKwh = 0;
    energyTodayKwh += Math.max(0, powerKw) / STEPS_PER_HOUR;

    return {
      alarms,
      measurements: {
        ...weather.measurements,
        ...gearbox.measurements,
        ...rotor.measurements,
        ...converterModel.runStep(powerKw),
        ...yawModel.runStep(weather.wind),
        'WTUR.TotWh.dly': energyTodayKwh,
        'WALM.ActAlmCnt': alarms.length,
      },
    };
  }

  const startTimeMs = Date.now();
  for (let remainingCount = WARM_UP_STEP_COUNT; remainingCount > 0; remainingCount -= 1) {
    runStep(startTimeMs - remainingCount * STEP_DURATION_MS);
  }
  return { runStep };
}
