import {
  useController,
  useFormContext,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { ProfileUpdate } from '@/utils/profiles/profile';
import type { ProfileFormValues } from '@/utils/profiles/profileForm';

/** In screen order. */
export const TARGET_FIELD_NAMES = ['label', 'host', 'port', 'login', 'password'] as const;

export type TargetFieldName = (typeof TARGET_FIELD_NAMES)[number];

type FieldPath = 'name' | `targets.${number}.${TargetFieldName}`;

type ProfileField = {
  errorMessage: string | undefined;
  inputProps: Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> & {
    ref: RefCallBack;
    value: string;
    isInvalid: boolean;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
};

export function useProfileForm(): UseFormReturn<ProfileFormValues, unknown, ProfileUpdate> {
  return useFormContext();
}

/**
 * Shows an error once the user leaves a field that has text, and clears it as they correct it.
 * The return key focuses `nextFieldPath`, or closes the keyboard if that is null.
 */
export function useProfileField(path: FieldPath, nextFieldPath: FieldPath | null): ProfileField {
  const { control, getValues, setFocus, trigger } = useProfileForm();
  const { field, fieldState } = useController({ control, name: path });

  return {
    errorMessage: fieldState.error?.message,
    inputProps: {
      ref: field.ref,
      value: field.value,
      isInvalid: fieldState.invalid,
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
    },
  };
}
