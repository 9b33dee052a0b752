import type { VariableDefinition, VariableValue } from '@/utils/variables/variable';

export type ItemEntry = {
  definition: VariableDefinition;
  /** Null for a measurement, whose values come from the turbine. */
  initialValue: VariableValue | null;
};

export type GroupEntry = { name: string; children: MenuEntry[] };

export type MenuEntry = GroupEntry | ItemEntry;

type ValuesByLabel = Record<string, number>;

function defineItem(
  fields: Pick<VariableDefinition, 'id' | 'name' | 'type'> & Partial<VariableDefinition>,
  initialValue: VariableValue | null,
): ItemEntry {
  const defaults = { unit: '', isWritable: false, min: null, max: null, step: null, options: null };
  return { definition: { ...defaults, ...fields }, initialValue };
}

function getNumberType(step: number): VariableDefinition['type'] {
  return Number.isInteger(step) ? 'int' : 'float';
}

function getOptions(valuesByLabel: ValuesByLabel): VariableDefinition['options'] {
  return Object.entries(valuesByLabel).map(([label, value]) => ({ value, label }));
}

export function defineGroup(name: string, children: MenuEntry[]): GroupEntry {
  return { name, children };
}

/** `step` is the display resolution; the values themselves are unrounded. */
export function defineMeasurement(id: string, name: string, unit: string, step: number): ItemEntry {
  return defineItem({ id, name, unit, step, type: 'float' }, null);
}

export function defineCounter(id: string, name: string, unit: string): ItemEntry {
  return defineItem({ id, name, unit, step: 1, type: 'int' }, null);
}

export function defineBoolMeasurement(id: string, name: string): ItemEntry {
  return defineItem({ id, name, type: 'bool' }, null);
}

export function defineEnumMeasurement(id: string, name: string, values: ValuesByLabel): ItemEntry {
  return defineItem({ id, name, type: 'enum', options: getOptions(values) }, null);
}

export function defineConstant(id: string, name: string, unit: string, value: number): ItemEntry {
  const step = Number.isInteger(value) ? 1 : 0.1;
  return defineItem({ id, name, unit, step, type: getNumberType(step) }, value);
}

export function defineParameter(
  id: string,
  name: string,
  unit: string,
  value: number,
  range: { min: number; max: number; step: number },
): ItemEntry {
  const type = getNumberType(range.step);
  return defineItem({ id, name, unit, type, isWritable: true, ...range }, value);
}

export function defineBoolParameter(id: string, name: string, value: boolean): ItemEntry {
  return defineItem({ id, name, type: 'bool', isWritable: true }, value);
}

/** The parameter starts at the option whose value is 0. */
export function defineEnumParameter(id: string, name: string, values: ValuesByLabel): ItemEntry {
  return defineItem({ id, name, type: 'enum', isWritable: true, options: getOptions(values) }, 0);
}
