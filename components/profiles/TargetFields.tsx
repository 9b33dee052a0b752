import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddressFields } from '@/components/profiles/AddressFields';
import { ConnectionTest, TestConnectionButton } from '@/components/profiles/ConnectionTest';
import { CredentialFields } from '@/components/profiles/CredentialFields';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useProfileField, useProfileForm, useRevalidateLabels } from '@/hooks/useProfileForm';
import { useSettings } from '@/hooks/useSettings';
import { ROUTE_OPTIONS } from '@/utils/profiles/profile';
import { parseConnectionFields, type TargetFormValues } from '@/utils/profiles/profileForm';
import { SPACING } from '@/utils/theme/tokens';

type TargetFieldsProps = { index: number; target: TargetFormValues };

export function TargetFields({ index, target }: TargetFieldsProps): ReactElement {
  const { setError, setValue, trigger } = useProfileForm();
  const revalidateLabels = useRevalidateLabels();
  const { shouldSavePasswords } = useSettings();
  const path = `targets.${index}` as const;
  const labelProps = useProfileField(`${path}.label`, `${path}.host`);
  const connectionFields = parseConnectionFields(target);
  const isPasswordMissing = shouldSavePasswords && target.password === '';

  function validateLabel(): void {
    labelProps.onBlur();
    revalidateLabels();
  }

  async function showConnectionFieldErrors(): Promise<void> {
    const isValid = await trigger([`${path}.host`, `${path}.port`, `${path}.login`], {
      shouldFocus: true,
    });
    if (!isPasswordMissing) return;
    const message = 'Enter a password to test the connection.';
    setError(`${path}.password`, { message }, { shouldFocus: isValid });
  }

  return (
    <View style={styles.fields}>
      <TextField
        label="Label"
        placeholder="Name of the turbine"
        autoCapitalize="sentences"
        {...labelProps}
        onBlur={validateLabel}
      />
      <AddressFields index={index} />
      <CredentialFields index={index} passwordStatus={target.passwordStatus} />
      <SegmentedControl
        label="Route"
        options={ROUTE_OPTIONS}
        value={target.route}
        onChange={(route) => setValue(`${path}.route`, route, { shouldDirty: true })}
      />
      {connectionFields && !isPasswordMissing ? (
        // The key discards a result, or aborts a running test, as soon as a tested field changes.
        <ConnectionTest
          key={JSON.stringify(connectionFields)}
          fields={connectionFields}
          label={target.label.trim() || connectionFields.host}
          route={target.route}
        />
      ) : (
        <TestConnectionButton onPress={showConnectionFieldErrors} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
