import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Dialog } from '@/components/ui/Dialog';
import { PasswordField } from '@/components/ui/PasswordField';
import { Text } from '@/components/ui/Text';
import { useFormField } from '@/hooks/useFormField';
import { useSettings } from '@/hooks/useSettings';
import type { Target } from '@/utils/profiles/profile';
import { passwordSchema } from '@/utils/profiles/profileFields';

/** With `autoFocus`, Android requests the keyboard while the modal's window cannot take focus. */
const FOCUS_DELAY_MS = 300;

const formSchema = z.object({ password: passwordSchema });

type PasswordPromptProps = {
  target: Pick<Target, 'label' | 'login'>;
  /** Replaces the note on what a session does with the password. */
  storageNote?: string;
  /** Never receives an empty password. */
  onSubmit: (password: string) => void;
  onCancel: () => void;
};

export function PasswordPrompt({
  target,
  storageNote,
  onSubmit,
  onCancel,
}: PasswordPromptProps): ReactElement {
  const { shouldSavePasswords } = useSettings();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const passwordProps = useFormField(control, 'password');
  const submitForm = handleSubmit(({ password }) => onSubmit(password));
  const sessionStorageNote = shouldSavePasswords
    ? 'It is saved on this phone once the controller accepts it.'
    : 'It is not saved. Uptower forgets it when you disconnect.';

  useEffect(() => {
    const timerId = setTimeout(() => setFocus('password'), FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [setFocus]);

  return (
    <Dialog
      title={`Password for ${target.label}`}
      message={`Enter the password for the login “${target.login}”.`}
      confirmLabel="Connect"
      onConfirm={submitForm}
      onCancel={onCancel}
    >
      <PasswordField
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        {...passwordProps}
      />
      <Text size="caption" color="textMuted">
        {storageNote ?? sessionStorageNote}
      </Text>
    </Dialog>
  );
}
