import type { Faults } from '@/dev/simulator/faults';
import type { SimulatorMenu } from '@/dev/simulator/menu/simulatorMenu';
import type { Runtime } from '@/dev/simulator/runtime';
import type { VariableSample, VariableValue } from '@/utils/variables/variable';

export type VariableTable = {
  /** The current value, regardless of faults. Null if a replay has no value for `id`. */
  getValue: (id: string) => VariableValue | null;
  /** Sets a parameter, or pins a measurement. The model does not react to a pinned measurement. */
  setValue: (id: string, value: VariableValue) => void;
  setFrozenIds: (ids: string[]) => void;
  /** Omits unknown ids. Timestamps exclude `faults.clockOffsetMs`. */
  readSamples: (ids: string[], faults: Faults) => VariableSample[];
};

function applyQualityFaults(sample: VariableSample, faults: Faults): VariableSample {
  if (sample.value === null || faults.badQualityVariableIds.includes(sample.id)) {
    return { ...sample, value: null, quality: 'bad' };
  }
  if (faults.staleQualityVariableIds.includes(sample.id)) return { ...sample, quality: 'stale' };
  return sample;
}

export function createVariableTable(
  menu: SimulatorMenu,
  parameters: Map<string, VariableValue>,
  runtime: Runtime,
): VariableTable {
  const pinnedValues = new Map<string, VariableValue>();
  let frozenSamples = new Map<string, VariableSample>();

  function assertKnownId(id: string): void {
    if (!menu.itemsById.has(id)) throw new Error(`The simulator has no variable with id ${id}`);
  }

  function createSample(id: string, { measurements } = runtime.getSnapshot()): VariableSample {
    const value = parameters.get(id) ?? pinnedValues.get(id) ?? measurements[id] ?? null;
    return { id, value, timestampMs: Date.now(), quality: value === null ? 'bad' : 'good' };
  }

  return {
    getValue(id) {
      assertKnownId(id);
      return createSample(id).value;
    },
    setValue(id, value) {
      assertKnownId(id);
      // The pending steps must run with the old value, or the change would take effect in the past.
      runtime.getSnapshot();
      (parameters.has(id) ? parameters : pinnedValues).set(id, value);
    },
    setFrozenIds(ids) {
      frozenSamples = new Map(ids.map((id) => [id, frozenSamples.get(id) ?? createSample(id)]));
    },
    readSamples(ids, faults) {
      // One snapshot for all ids, so that a response never mixes two steps.
      const snapshot = runtime.getSnapshot();
      return ids
        .filter((id) => menu.itemsById.has(id) && !faults.omittedVariableIds.includes(id))
        .map((id) => frozenSamples.get(id) ?? createSample(id, snapshot))
        .map((sample) => applyQualityFaults(sample, faults));
    },
  };
}
