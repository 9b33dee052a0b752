import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { useProfileField } from '@/hooks/useProfileForm';

type ProfileNameFieldProps = { isFirstTargetExpanded: boolean };

/** A component of its own, so that a keystroke in the name renders no target card. */
export function ProfileNameField({ isFirstTargetExpanded }: ProfileNameFieldProps): ReactElement {
  const nextFieldPath = isFirstTargetExpanded ? 'targets.0.label' : null;
  const nameProps = useProfileField('name', nextFieldPath);
  return (
    <TextField
      label="Profile name"
      placeholder="Name of the park"
      autoCapitalize="words"
      {...nameProps}
    />
  );
}
