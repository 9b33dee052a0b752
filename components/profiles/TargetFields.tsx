import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddressFields } from '@/components/profiles/AddressFields';
import { ConnectionTest, TestConnectionButton } from '@/components/profiles/ConnectionTest';
import { CredentialFields } from '@/components/profiles/CredentialFields';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useProfileField, useProfileForm } from '@/hooks/useProfileForm';
import { useSettings } from '@/hooks/useSettings';
import { ROUTE_OPTIONS } from '@/utils/profiles/profile';
import { parseConnectionFields, type TargetFormValues } from '@/utils/profiles/profileForm';
import { SPACING } from '@/utils/theme/tokens';

type TargetFieldsProps = { index: number; target: TargetFormValues };

export function TargetFields({ index, target }: TargetFieldsProps): ReactElement {
  const { getFieldState, getValues, setError, setValue, trigger } = useProfileForm();
  const { shouldSavePasswords } = useSettings();
  const path = `targets.${index}` as const;
  const labelProps = useProfileField(`${path}.label`, `${path}.host`);
  const connectionFields = parseConnectionFields(target);
  const isPasswordMissing = shouldSavePasswords && target.password === '';

  function finishLabel(): void {
    labelProps.onBlur();
    // This label may have been the cause of a duplicate error on another target.
    for (const otherIndex of getValues('targets').keys()) {
      const labelPath = `targets.${otherIndex}.label` as const;
      if (getFieldState(labelPath).invalid) void trigger(labelPath);
    }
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
        onBlur={finishLabel}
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
