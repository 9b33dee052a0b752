import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useFormField } from '@/hooks/useFormField';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { Credentials } from '@/utils/controller/controllerClient';
import { loginSchema, passwordSchema } from '@/utils/profiles/profileFields';

const credentialsSchema = z.object({ login: loginSchema, password: passwordSchema });
const loginOnlySchema = credentialsSchema.extend({ password: z.string() });

type CredentialsSheetProps = {
  targetCount: number;
  initialLogin: string;
  onApply: (credentials: Credentials) => void;
  onClose: () => void;
};

export function CredentialsSheet({
  targetCount,
  initialLogin,
  onApply,
  onClose,
}: CredentialsSheetProps): ReactElement {
  const { shouldSavePasswords } = useSettings();
  const { showToast } = useToast();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(shouldSavePasswords ? credentialsSchema : loginOnlySchema),
    defaultValues: { login: initialLogin, password: '' },
  });
  const loginProps = useFormField(control, 'login');
  const passwordProps = useFormField(control, 'password');
  const submitForm = handleSubmit((credentials) => {
    onApply(credentials);
    onClose();
    showToast({
      tone: 'accent',
      title: `Login set for ${targetCount} targets`,
      message: 'Save the profile to keep it.',
    });
  });

  return (
    <Sheet
      title="Login for all targets"
      subtitle={`Replaces the ${shouldSavePasswords ? 'login and password' : 'login'} of each target in this profile.`}
      onClose={onClose}
      footer={<Button label={`Apply to ${targetCount} targets`} onPress={submitForm} />}
    >
      <TextField
        label="Login"
        returnKeyType={shouldSavePasswords ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={() => (shouldSavePasswords ? setFocus('password') : submitForm())}
        {...loginProps}
      />
      {shouldSavePasswords && (
        <PasswordField
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
          {...passwordProps}
        />
      )}
    </Sheet>
  );
}
