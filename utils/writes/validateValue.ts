import { appendUnit, formatExactValue } from '@/utils/variables/formatValue';
import type { VariableDefinition, VariableValue } from '@/utils/variables/variable';
import {
  getAdjacentValue,
  getNumberRules,
  isAlignedToStep,
  isInRange,
} from '@/utils/writes/numberRules';

export const NUMBER_HINT = 'Enter a number.';
export const WHOLE_NUMBER_HINT = 'Enter a whole number, without a comma or point.';
export const OPTION_HINT = 'Choose one of the options.';

function getRangeHint(definition: VariableDefinition): string {
  const { min, max } = getNumberRules(definition);
  const minText = formatExactValue(min, definition);
  const maxText = formatExactValue(max, definition);
  if (max === null) return `Enter ${appendUnit(minText, definition.unit)} or more.`;
  if (min === null) return `Enter ${appendUnit(maxText, definition.unit)} or less.`;
  return `Enter a value from ${minText} to ${appendUnit(maxText, definition.unit)}.`;
}

function getStepHint(value: number, definition: VariableDefinition): string {
  const rules = getNumberRules(definition);
  const stepText = appendUnit(formatExactValue(rules.step, definition), definition.unit);
  const lowerText = formatExactValue(getAdjacentValue(value, -1, rules), definition);
  const upperText = formatExactValue(getAdjacentValue(value, 1, rules), definition);
  const exampleText = lowerText === upperText ? lowerText : `${lowerText} or ${upperText}`;
  return `Use steps of ${stepText}, such as ${exampleText}.`;
}

/** Returns a hint for the user, or null if `value` is within the write limits of `definition`. */
export function validateValue(value: VariableValue, definition: VariableDefinition): string | null {
  if (definition.type === 'bool') return typeof value === 'boolean' ? null : OPTION_HINT;
  if (definition.type === 'enum') {
    return definition.options?.some((option) => option.value === value) ? null : OPTION_HINT;
  }

  if (typeof value !== 'number' || !Number.isFinite(value)) return NUMBER_HINT;
  if (definition.type === 'int' && !Number.isInteger(value)) return WHOLE_NUMBER_HINT;
  const rules = getNumberRules(definition);
  if (!isInRange(value, rules)) return getRangeHint(definition);
  if (!isAlignedToStep(value, rules)) return getStepHint(value, definition);
  return null;
}
