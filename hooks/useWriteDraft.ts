import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { isNumeric, type VariableDefinition, type VariableValue } from '@/utils/variables/variable';
import { createDraftSchema, formatDraftText, getInitialDraftText } from '@/utils/writes/draft';

export type WriteDraft = {
  text: string;
  /** Why `text` is invalid. Undefined while it is valid or still untouched and empty. */
  hint: string | undefined;
  isValid: boolean;
  hasTypedText: boolean;
  setText: (text: string) => void;
  /** Calls `onValid` with the parsed value, unless `text` is invalid. */
  submit: (onValid: (value: VariableValue) => void) => void;
};

type DraftOptions = {
  currentValue: VariableValue | null;
  restoredValue: VariableValue | undefined;
};

/** The options are read on the first render only, so a poll never changes the draft. */
export function useWriteDraft(
  definition: VariableDefinition,
  { currentValue, restoredValue }: DraftOptions,
): WriteDraft {
  const restoredText =
    restoredValue === undefined ? undefined : formatDraftText(restoredValue, definition);
  const { control, formState, handleSubmit, trigger } = useForm({
    resolver: zodResolver(createDraftSchema(definition, restoredText)),
    mode: 'onChange',
    defaultValues: { newValue: restoredText ?? getInitialDraftText(currentValue, definition) },
  });
  const { field, fieldState } = useController({ control, name: 'newValue' });

  // A logged value can be outside today's limits, and then needs its hint from the start.
  useEffect(() => {
    if (restoredText !== undefined) void trigger();
  }, [restoredText, trigger]);

  return {
    text: field.value,
    hint: fieldState.error?.message,
    isValid: formState.isValid,
    hasTypedText: fieldState.isDirty && isNumeric(definition) && field.value !== '',
    setText: field.onChange,
    submit: (onValid) => void handleSubmit(({ newValue }) => onValid(newValue))(),
  };
}
