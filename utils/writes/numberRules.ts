import { getFractionDigits } from '@/utils/variables/formatValue';
import type { VariableDefinition } from '@/utils/variables/variable';

/** A double represents each decimal number of up to 15 significant digits uniquely. */
export const MAX_SIGNIFICANT_DIGITS = 15;
const FLOAT32_SIGNIFICANT_DIGITS = 7;
/** With more steps between min and 0, a double cannot locate a step relative to min. */
const MAX_ORIGIN_STEP_COUNT = 1e12;

/** The limits of a numeric variable, as the decimal numbers that the controller was set up with. */
type NumberRules = {
  min: number | null;
  max: number | null;
  step: number | null;
  /** The value from which steps count. */
  origin: number;
  /** The maximum number of fraction digits in typed text. */
  fractionDigits: number;
};

/** Maps a printed float32 such as 0.949999988 to 0.95, and leaves other values unchanged. */
export function removeBinaryError(value: number): number {
  if (Number.isInteger(value)) return value;
  const decimal = Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS));
  const float32 = Math.fround(value);
  const roundings = Array.from({ length: MAX_SIGNIFICANT_DIGITS }, (_, index) =>
    Number(float32.toPrecision(index + 1)),
  );
  if (!roundings.includes(decimal)) return decimal;
  const shortestRounding = roundings
    .slice(0, FLOAT32_SIGNIFICANT_DIGITS)
    .find((rounding) => Math.fround(rounding) === float32);
  return shortestRounding ?? decimal;
}

export function countFractionDigits(value: number): number {
  const [mantissa = '', exponent] = value.toExponential().split('e');
  const [, mantissaFraction = ''] = mantissa.split('.');
  return Math.max(0, mantissaFraction.length - Number(exponent));
}

/**
 * The fraction digits that a range between -1 and 1 needs, such as 0.001 to 0.005. A wider range
 * gets none from its limits, because it could contain "1,500" read as 1.5.
 */
function countNarrowRangeDigits(min: number | null, max: number | null): number {
  if (min === null || max === null || min <= -1 || max >= 1) return 0;
  return Math.max(countFractionDigits(min), countFractionDigits(max));
}

export function getNumberRules(definition: VariableDefinition): NumberRules {
  const min = definition.min === null ? null : removeBinaryError(definition.min);
  const max = definition.max === null ? null : removeBinaryError(definition.max);
  if (definition.step === null) {
    const fractionDigits = Math.max(
      getFractionDigits(definition),
      countNarrowRangeDigits(min, max),
    );
    return { min, max, step: null, origin: 0, fractionDigits };
  }

  const step = removeBinaryError(definition.step);
  const origin = min !== null && Math.abs(min / step) < MAX_ORIGIN_STEP_COUNT ? min : 0;
  // With min 0.05 and step 0.1, each aligned value needs the fraction digits of min.
  const fractionDigits = Math.max(countFractionDigits(step), countFractionDigits(origin));
  return { min, max, step, origin, fractionDigits: definition.type === 'int' ? 0 : fractionDigits };
}

export function isInRange(value: number, { min, max }: NumberRules): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

export function isAlignedToStep(value: number, { step, origin }: NumberRules): boolean {
  if (step === null) return true;
  const nearestValue = origin + Math.round((value - origin) / step) * step;
  const tolerance = 4 * Number.EPSILON * (Math.abs(value) + Math.abs(origin));
  return Math.abs(nearestValue - value) <= tolerance;
}

/**
 * The next aligned value above (`direction` 1) or below (-1) `value`, or the nearest one if `value`
 * is out of range. A variable without a step moves between whole numbers and stops at its limits.
 */
export function getAdjacentValue(value: number, direction: 1 | -1, rules: NumberRules): number {
  const { origin, step, fractionDigits } = rules;
  const scale = 10 ** fractionDigits;
  if (step === null) {
    const wholeNumber = direction === 1 ? Math.floor(value) + 1 : Math.ceil(value) - 1;
    if (isInRange(wholeNumber, rules)) return wholeNumber;
    return getAdjacentValue(wholeNumber, direction, { ...rules, step: 1 / scale });
  }

  const countSteps = (end: number): number => {
    const stepCount = (end - origin) / step;
    return isAlignedToStep(end, rules) ? Math.round(stepCount) : stepCount;
  };
  const index =
    direction === 1 ? Math.floor(countSteps(value)) + 1 : Math.ceil(countSteps(value)) - 1;
  const minIndex = Math.ceil(countSteps(rules.min ?? -Infinity));
  const maxIndex = Math.floor(countSteps(rules.max ?? Infinity));
  const adjacentValue = origin + Math.min(Math.max(index, minIndex), maxIndex) * step;
  return Math.round(adjacentValue * scale) / scale;
}
