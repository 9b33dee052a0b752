import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PasswordField } from '@/components/ui/PasswordField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';
import { ROUTE_OPTIONS } from '@/utils/profiles/profile';
import type { ImportDefaults, MissingFields } from '@/utils/transfer/importDefaults';

const TEXT_FIELD_NAMES = ['profileName', 'login', 'password'] as const;

type ImportDefaultsFieldsProps = {
  form: UseFormReturn<ImportDefaults>;
  missingFields: MissingFields;
};

function useTextFieldProps(
  name: (typeof TEXT_FIELD_NAMES)[number],
  { form, missingFields }: ImportDefaultsFieldsProps,
): Omit<TextFieldProps, 'label'> {
  const fieldProps = useFormField(form.control, name);
  const laterNames = TEXT_FIELD_NAMES.slice(TEXT_FIELD_NAMES.indexOf(name) + 1);
  const nextName = laterNames.find((laterName) => missingFields[laterName]);
  return {
    ...fieldProps,
    returnKeyType: nextName ? 'next' : 'done',
    submitBehavior: 'submit',
    onSubmitEditing: () => (nextName ? form.setFocus(nextName) : Keyboard.dismiss()),
  };
}

export function ImportDefaultsFields(props: ImportDefaultsFieldsProps): ReactElement | null {
  const { form, missingFields } = props;
  const profileNameProps = useTextFieldProps('profileName', props);
  const loginProps = useTextFieldProps('login', props);
  const passwordProps = useTextFieldProps('password', props);
  const { field: routeField } = useController({ control: form.control, name: 'route' });

  if (!Object.values(missingFields).includes(true)) return null;
  return (
    <>
      <SectionHeader title="Missing from the list" />
      <Card isPadded>
        {missingFields.profileName && (
          <TextField label="Profile name" autoCapitalize="words" {...profileNameProps} />
        )}
        {missingFields.login && <TextField label="Login" {...loginProps} />}
        {missingFields.password && <PasswordField {...passwordProps} />}
        {missingFields.route && (
          <SegmentedControl
            label="Route"
            options={ROUTE_OPTIONS}
            value={routeField.value}
            onChange={routeField.onChange}
          />
        )}
      </Card>
    </>
  );
}
