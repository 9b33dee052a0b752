import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

type FormFieldProps = {
  ref: RefCallBack;
  value: string;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
};

/** Returns the props that bind a `TextField` to the form field `name`. */
export function useFormField<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
): FormFieldProps {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value,
    errorMessage: fieldState.error?.message,
    onChangeText: field.onChange,
  };
}
