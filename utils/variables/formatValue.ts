import { isNumeric, type VariableDefinition, type VariableValue } from '@/utils/variables/variable';

export const MISSING_VALUE_TEXT = '—';

const DEFAULT_FRACTION_DIGITS = 2;
const MAX_FRACTION_DIGITS = 9;
// A controller that stores a step as float32 reports 0.1 as 0.10000000149.
const STEP_RELATIVE_TOLERANCE = 1e-6;

export function getFractionDigits({ type, step }: VariableDefinition): number {
  if (type !== 'float') return 0;
  if (step === null || step <= 0) return DEFAULT_FRACTION_DIGITS;
  for (let digitCount = 0; digitCount < MAX_FRACTION_DIGITS; digitCount += 1) {
    const roundingError = Math.abs(Number(step.toFixed(digitCount)) - step);
    if (roundingError <= step * STEP_RELATIVE_TOLERANCE) return digitCount;
  }
  return MAX_FRACTION_DIGITS;
}

/** Rounds a decimal tie away from zero. `toFixed` alone sees 4.55 as 4.5499… and rounds it down. */
function formatFixed(value: number, digitCount: number): string {
  const extendedText = value.toFixed(digitCount + 1);
  const isTie = extendedText.endsWith('5') && Number(extendedText) === value;
  const offset = isTie ? Math.sign(value) / 10 ** (digitCount + 1) : 0;
  return (value + offset).toFixed(digitCount);
}

/** Formats `value` without its unit, with a fixed number of fraction digits. */
export function formatValue(value: VariableValue | null, definition: VariableDefinition): string {
  if (value === null) return MISSING_VALUE_TEXT;
  if (typeof value === 'boolean' || definition.type === 'bool') return value ? 'On' : 'Off';
  if (definition.type === 'enum') {
    return definition.options?.find((option) => option.value === value)?.label || String(value);
  }
  const text = formatFixed(value, getFractionDigits(definition));
  // toFixed keeps the sign of a negative value that rounds to zero.
  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** Like `formatValue`, but adds fraction digits where rounding would change `value`. */
export function formatExactValue(
  value: VariableValue | null,
  definition: VariableDefinition,
): string {
  const text = formatValue(value, definition);
  const isRounded = isNumeric(definition) && typeof value === 'number' && Number(text) !== value;
  return isRounded ? String(value) : text;
}

export function appendUnit(valueText: string, unit: string): string {
  return unit === '' ? valueText : `${valueText} ${unit}`;
}
