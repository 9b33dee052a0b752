import { formatAge } from '@/utils/variables/formatAge';
import { formatValue } from '@/utils/variables/formatValue';
import type { VariableDefinition } from '@/utils/variables/variable';
import type { VariableReading } from '@/utils/variables/variableReading';

/** The accessible name of a panel tile, such as "Wind speed, 10.1 m/s". */
export function getTileLabel(
  definition: VariableDefinition,
  { value, ageSeconds }: VariableReading,
  isTrended: boolean,
): string {
  const valueText = `${formatValue(value, definition)} ${definition.unit}`.trim();
  const parts = [definition.name, value === null ? 'no value' : valueText];
  if (ageSeconds !== null) parts.push(`${formatAge(ageSeconds)} old`);
  if (isTrended) parts.push('trended');
  return parts.join(', ');
}
