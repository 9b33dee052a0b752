import { formatAge } from '@/utils/variables/formatAge';
import { appendUnit, formatValue } from '@/utils/variables/formatValue';
import type { VariableDefinition } from '@/utils/variables/variable';
import type { VariableReading } from '@/utils/variables/variableReading';

/** The text for screen readers, such as "10.1 m/s" or "10.1 m/s, 8 s old". */
export function describeReading(
  { value, ageSeconds }: VariableReading,
  definition: VariableDefinition,
): string {
  if (value === null) return 'no value';
  const valueText = appendUnit(formatValue(value, definition), definition.unit);
  return ageSeconds === null ? valueText : `${valueText}, ${formatAge(ageSeconds)} old`;
}
