import { NO_FAULTS, type Faults } from '@/dev/simulator/faults';
import { buildSimulatorMenu, type SimulatorMenu } from '@/dev/simulator/menu/simulatorMenu';
import { SCENARIOS, type Scenario, type ScenarioName } from '@/dev/simulator/model/scenarios';
import { createTurbineModel } from '@/dev/simulator/model/turbineModel';
import { createRandom } from '@/dev/simulator/random';
import { createReplay, type Recording } from '@/dev/simulator/replay/replay';
import { createRuntime, type Runtime } from '@/dev/simulator/runtime';
import { createTokenRegistry, type TokenRegistry } from '@/dev/simulator/tokenRegistry';
import { createVariableTable, type VariableTable } from '@/dev/simulator/variableTable';
import type { VariableValue } from '@/utils/variables/variable';

export type ControllerOptions = {
  scenario: ScenarioName;
  seed: number;
  serialNumber: string;
  /** Adds the application "I/O system" with this many items, half of them in "Signal list". */
  extraItemCount: number;
  /** Replaces the model. Parameters stay writable but have no effect. */
  recording: Recording | null;
};

export type ReceivedWrite = { variableId: string; value: VariableValue };

/** The state of one simulated controller, without its HTTP interface. */
export type Controller = {
  serialNumber: string;
  menu: SimulatorMenu;
  runtime: Runtime;
  variables: VariableTable;
  tokens: TokenRegistry;
  /** Each well-formed write that had a valid token, whether or not it was applied. */
  receivedWrites: ReceivedWrite[];
  getFaults: () => Faults;
  /** Faults that `changes` does not name stay as they are. */
  setFaults: (changes: Partial<Faults>) => void;
};

function createParameters(menu: SimulatorMenu, scenario: Scenario): Map<string, VariableValue> {
  const parameters = new Map<string, VariableValue>();
  for (const [id, { initialValue }] of menu.itemsById) {
    if (initialValue !== null) parameters.set(id, scenario.parameterOverrides[id] ?? initialValue);
  }
  return parameters;
}

export function createController(options: ControllerOptions): Controller {
  const scenario = SCENARIOS[options.scenario];
  const random = createRandom(options.seed);
  const menu = buildSimulatorMenu(options.extraItemCount);
  const parameters = createParameters(menu, scenario);
  const turbine = options.recording
    ? createReplay(options.recording)
    : createTurbineModel(scenario, parameters, random);
  const runtime = createRuntime(turbine, random);
  const variables = createVariableTable(menu, parameters, runtime);
  let faults = NO_FAULTS;

  return {
    serialNumber: options.serialNumber,
    menu,
    runtime,
    variables,
    tokens: createTokenRegistry(),
    receivedWrites: [],
    getFaults: () => faults,
    setFaults(changes) {
      faults = { ...faults, ...changes };
      variables.setFrozenIds(faults.frozenVariableIds);
    },
  };
}
