import { formatCount } from '@/utils/text/formatCount';
import {
  countFractionDigits,
  MAX_SIGNIFICANT_DIGITS,
  removeBinaryError,
} from '@/utils/writes/numberRules';
import { NUMBER_HINT, WHOLE_NUMBER_HINT } from '@/utils/writes/validateValue';

const NUMBER_PATTERN = /^([+-]?)(\d*)(?:[.,](\d*))?$/;
const SIGN_PATTERN = /^\s*[+-]?/;
const MAX_TO_FIXED_DIGITS = 100;

export type ParseResult<Value> = { isValid: true; value: Value } | { isValid: false; hint: string };

/** A comma or a point is always the decimal separator, never digit grouping. */
export function parseNumberText(text: string, maxFractionDigits = Infinity): ParseResult<number> {
  const [, sign, integerDigits = '', fractionDigits] = NUMBER_PATTERN.exec(text.trim()) ?? [];
  const digits = integerDigits + (fractionDigits ?? '');
  if (digits === '') return { isValid: false, hint: NUMBER_HINT };

  // Trailing zeros count, so that "1,500" typed for 1500 is refused instead of read as 1.5.
  if (fractionDigits !== undefined) {
    if (maxFractionDigits === 0) return { isValid: false, hint: WHOLE_NUMBER_HINT };
    if (fractionDigits.length > maxFractionDigits) {
      const hint = `Use at most ${formatCount(maxFractionDigits, 'digit')} after the comma or point.`;
      return { isValid: false, hint };
    }
  }
  if (digits.replace(/^0+/, '').length > MAX_SIGNIFICANT_DIGITS) {
    return { isValid: false, hint: `Use at most ${MAX_SIGNIFICANT_DIGITS} digits.` };
  }

  const magnitude = Number(`${integerDigits}.${fractionDigits ?? ''}`);
  const isNegative = sign === '-' && magnitude !== 0;
  return { isValid: true, value: isNegative ? -magnitude : magnitude };
}

/** Text for the input field. It removes binary error, but never rounds `value` to its step. */
export function formatNumberText(value: number, minFractionDigits: number): string {
  const decimal = removeBinaryError(value);
  const fractionDigits = Math.max(countFractionDigits(decimal), minFractionDigits);
  return decimal.toFixed(Math.min(fractionDigits, MAX_TO_FIXED_DIGITS));
}

export function toggleSign(text: string): string {
  return text.replace(SIGN_PATTERN, text.trim().startsWith('-') ? '' : '-');
}
