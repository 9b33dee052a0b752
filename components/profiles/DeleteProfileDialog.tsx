import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { useProfileActions } from '@/hooks/useProfileActions';
import type { Profile } from '@/utils/profiles/profile';
import { formatCount } from '@/utils/text/formatCount';

type DeleteProfileDialogProps = { profile: Profile; onClose: () => void };

export function DeleteProfileDialog({ profile, onClose }: DeleteProfileDialogProps): ReactElement {
  const { deleteProfile } = useProfileActions();
  const targetCountText = formatCount(profile.targets.length, 'target');

  return (
    <Dialog
      title={`Delete “${profile.name}”?`}
      message={`This deletes ${targetCountText} and any saved passwords in this profile. It cannot be undone. The write log stays.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => {
        onClose();
        void deleteProfile(profile);
      }}
      onCancel={onClose}
    />
  );
}
