import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';

type PasswordFieldProps = Omit<TextFieldProps, 'label' | 'trailing' | 'secureTextEntry'>;

/** Masks a revealed password again as soon as the app leaves the foreground. */
export function PasswordField(props: PasswordFieldProps): ReactElement {
  const { appStatusStore } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => appStatusStore.subscribe(() => setIsRevealed(false)), [appStatusStore]);

  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      // In an unmasked field, the default iOS keyboard replaces quotes and dashes as they are typed.
      keyboardType="ascii-capable"
      smartInsertDelete={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
