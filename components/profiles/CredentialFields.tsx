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
  const loginProps = useProfileField(
    `targets.${index}.login`,
    shouldSavePasswords ? passwordPath : null,
  );
  const passwordProps = useProfileField(passwordPath, null);

  if (!shouldSavePasswords) {
    return (
      <View style={styles.fields}>
        <TextField label="Login" {...loginProps} />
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
        firstField={<TextField label="Login" {...loginProps} />}
        secondField={<PasswordField {...passwordProps} />}
      />
      {passwordStatus !== 'required' && passwordProps.value === '' && (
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
