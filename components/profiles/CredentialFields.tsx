import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldPair } from '@/components/profiles/FieldPair';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useProfileField } from '@/hooks/useProfileForm';
import { useSettings } from '@/hooks/useSettings';
import type { TargetFormValues } from '@/utils/profiles/profileForm';
import { SPACING } from '@/utils/theme/tokens';

const EMPTY_PASSWORD_NOTES = {
  unreadable: 'The saved password could not be read. It is kept unless you type a new one.',
  notSaved: 'No password is saved. Type one, or Uptower asks for it when you connect.',
};

type CredentialFieldsProps = Pick<TargetFormValues, 'passwordStatus'> & { index: number };

export function CredentialFields({ index, passwordStatus }: CredentialFieldsProps): ReactElement {
  const { shouldSavePasswords } = useSettings();
  const passwordPath = `targets.${index}.password` as const;
  const login = useProfileField(
    `targets.${index}.login`,
    shouldSavePasswords ? passwordPath : null,
  );
  const password = useProfileField(passwordPath, null);

  if (!shouldSavePasswords) {
    return (
      <View style={styles.fields}>
        <TextField label="Login" errorMessage={login.errorMessage} {...login.inputProps} />
        <Text size="caption" color="textMuted">
          “Clear saved passwords” is on, so Uptower asks for the password when you connect.
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.fields}>
      <FieldPair
        widthRatio={0.75}
        firstErrorMessage={login.errorMessage}
        secondErrorMessage={password.errorMessage}
        firstField={<TextField label="Login" {...login.inputProps} />}
        secondField={<PasswordField {...password.inputProps} />}
      />
      {passwordStatus !== 'required' && password.inputProps.value === '' && (
        <Text size="caption" color="textMuted">
          {EMPTY_PASSWORD_NOTES[passwordStatus]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
});
