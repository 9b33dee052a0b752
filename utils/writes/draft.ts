import { z } from 'zod';

import { isNumeric, type VariableDefinition, type VariableValue } from '@/utils/variables/variable';
import { getAdjacentValue, getNumberRules, removeBinaryError } from '@/utils/writes/numberRules';
import { formatNumberText, parseNumberText, type ParseResult } from '@/utils/writes/numberText';
import { OPTION_HINT, validateValue } from '@/utils/writes/validateValue';

/** The edit form's state: typed text, an option's value as text, or "true" or "false". */
type Draft = { newValue: string };
type ValidDraft = { newValue: VariableValue };

export function formatDraftText(value: VariableValue, definition: VariableDefinition): string {
  if (definition.type === 'bool') return String(Boolean(value));
  if (definition.type === 'enum') return String(value);
  return formatNumberText(Number(value), getNumberRules(definition).fractionDigits);
}

/** A number starts empty. A picker or toggle starts at the current value, if that is known. */
export function getInitialDraftText(
  currentValue: VariableValue | null,
  definition: VariableDefinition,
): string {
  if (currentValue === null || isNumeric(definition)) return '';
  return formatDraftText(currentValue, definition);
}

function parseByType(
  text: string,
  definition: VariableDefinition,
  restoredText: string | undefined,
): ParseResult<VariableValue> {
  if (isNumeric(definition)) {
    // The limits on digits catch typing errors, which a logged value cannot contain.
    if (text === restoredText) return { isValid: true, value: Number(text) };
    return parseNumberText(text, getNumberRules(definition).fractionDigits);
  }
  if (text === '') return { isValid: false, hint: OPTION_HINT };
  return { isValid: true, value: definition.type === 'bool' ? text === 'true' : Number(text) };
}

/** `restoredText` is the text that "Restore previous value" filled in. */
export function parseDraftText(
  text: string,
  definition: VariableDefinition,
  restoredText?: string,
): ParseResult<VariableValue> {
  const result = parseByType(text, definition, restoredText);
  if (!result.isValid) return result;
  const hint = validateValue(result.value, definition);
  return hint === null ? result : { isValid: false, hint };
}

export function createDraftSchema(
  definition: VariableDefinition,
  restoredText: string | undefined,
): z.ZodType<ValidDraft, Draft> {
  return z.object({
    newValue: z.string().transform((text, context) => {
      const result = parseDraftText(text, definition, restoredText);
      if (result.isValid) return result.value;
      context.addIssue({ code: 'custom', message: result.hint });
      return z.NEVER;
    }),
  });
}

type StepOptions = {
  direction: 1 | -1;
  definition: VariableDefinition;
  currentValue: VariableValue | null;
};

/** Steps from the typed number, or from `currentValue` while `text` is not a number. */
export function stepDraftText(
  text: string,
  { direction, definition, currentValue }: StepOptions,
): string {
  const typedNumber = parseNumberText(text);
  const startValue = typedNumber.isValid
    ? typedNumber.value
    : removeBinaryError(Number(currentValue ?? 0));
  const value = getAdjacentValue(startValue, direction, getNumberRules(definition));
  return formatDraftText(value, definition);
}
