import type { VariableValue } from '@/utils/variables/variable';

/** The current values of the writable items and the constants, by variable id. */
export type ParameterValues = ReadonlyMap<string, VariableValue>;

export function getNumberParameter(parameters: ParameterValues, id: string): number {
  const value = parameters.get(id);
  if (typeof value !== 'number') throw new Error(`Parameter ${id} is ${value}; expected a number`);
  return value;
}

export function getBoolParameter(parameters: ParameterValues, id: string): boolean {
  const value = parameters.get(id);
  if (typeof value !== 'boolean')
    throw new Error(`Parameter ${id} is ${value}; expected a boolean`);
  return value;
}
