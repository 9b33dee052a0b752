import { HEATER_MODE } from '@/dev/simulator/model/gearbox';
import type { VariableValue } from '@/utils/variables/variable';

export type ScenarioName = 'producing' | 'idle' | 'stopped';

export type Scenario = {
  meanWindSpeed: number;
  initialEnergyKwh: number;
  /** Replaces the menu's initial values, by variable id. */
  parameterOverrides: Record<string, VariableValue>;
};

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  producing: { meanWindSpeed: 10.8, initialEnergyKwh: 18_300, parameterOverrides: {} },
  idle: { meanWindSpeed: 1.9, initialEnergyKwh: 412, parameterOverrides: {} },
  // The heater overheats the gear oil during the model's warm-up, which trips the stop alarm.
  stopped: {
    meanWindSpeed: 8.5,
    initialEnergyKwh: 9_640,
    parameterOverrides: { 'WTRM.HtrMod': HEATER_MODE['Always on'] },
  },
};
