import {
  useController,
  useFormContext,
  type FieldErrors,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';

import { ProfileInputsContext } from '@/contexts/ProfileInputsContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { ProfileUpdate } from '@/utils/profiles/profile';
import type { ProfileFormValues } from '@/utils/profiles/profileForm';

/** In screen order. */
export const TARGET_FIELD_NAMES = ['label', 'host', 'port', 'login', 'password'] as const;

export type TargetFieldName = (typeof TARGET_FIELD_NAMES)[number];

export type ProfileFieldPath = 'name' | `targets.${number}.${TargetFieldName}`;

type ProfileFieldProps = Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> & {
  ref: (input: TextInput | null) => void;
  value: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

export function findTargetError(
  errors: FieldErrors<ProfileFormValues>,
  targetIndex: number,
): { fieldName: TargetFieldName; message: string } | null {
  for (const fieldName of TARGET_FIELD_NAMES) {
    const message = errors.targets?.[targetIndex]?.[fieldName]?.message;
    if (message) return { fieldName, message };
  }
  return null;
}

export function useProfileForm(): UseFormReturn<ProfileFormValues, unknown, ProfileUpdate> {
  return useFormContext();
}

/**
 * Shows an error once the user leaves a field that has text, and clears it as they correct it.
 * The return key focuses `nextFieldPath`, or closes the keyboard if that is null.
 */
export function useProfileField(
  path: ProfileFieldPath,
  nextFieldPath: ProfileFieldPath | null,
): ProfileFieldProps {
  const { control, getValues, setFocus, trigger } = useProfileForm();
  const { field, fieldState } = useController({ control, name: path });
  const inputs = useRequiredContext(ProfileInputsContext, 'ProfileInputsContext');

  return {
    ref(input) {
      field.ref(input);
      inputs.set(path, input);
    },
    value: field.value,
    errorMessage: fieldState.error?.message,
    returnKeyType: nextFieldPath ? 'next' : 'done',
    submitBehavior: nextFieldPath ? 'submit' : 'blurAndSubmit',
    onSubmitEditing() {
      if (nextFieldPath) setFocus(nextFieldPath);
    },
    onChangeText(text) {
      field.onChange(text);
      if (fieldState.invalid) void trigger(path);
    },
    onBlur() {
      if (getValues(path) !== '') void trigger(path);
    },
  };
}

/** A renamed or removed label can have been the cause of another target's duplicate label error. */
export function useRevalidateLabels(): () => void {
  const { getFieldState, getValues, trigger } = useProfileForm();
  return () => {
    for (const index of getValues('targets').keys()) {
      const labelPath = `targets.${index}.label` as const;
      if (getFieldState(labelPath).invalid) void trigger(labelPath);
    }
  };
}
