export type VariableValue = number | boolean;

export type VariableOption = { value: number; label: string };

export type VariableDefinition = {
  id: string;
  name: string;
  /** Empty for a variable without a unit. */
  unit: string;
  type: 'float' | 'int' | 'enum' | 'bool';
  isWritable: boolean;
  min: number | null;
  max: number | null;
  step: number | null;
  options: VariableOption[] | null;
};

export type VariableSample = {
  id: string;
  /** Null exactly when `quality` is `bad`. */
  value: VariableValue | null;
  /** Sampling time on the controller's clock, which is not comparable with the phone's clock. */
  timestampMs: number;
  quality: 'good' | 'stale' | 'bad';
};

export function isNumeric({ type }: VariableDefinition): boolean {
  return type === 'int' || type === 'float';
}
