import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useProfileActions } from '@/hooks/useProfileActions';
import type { Profile } from '@/utils/profiles/profile';

type ProfileMenuProps = {
  profile: Profile;
  onDelete: (profile: Profile) => void;
  onClose: () => void;
};

export function ProfileMenu({ profile, onDelete, onClose }: ProfileMenuProps): ReactElement {
  const { editProfile, duplicateProfile, exportProfile } = useProfileActions();

  return (
    <ActionSheet
      title={profile.name}
      actions={[
        { label: 'Edit', icon: Pencil, onPress: () => editProfile(profile) },
        { label: 'Duplicate', icon: Copy, onPress: () => duplicateProfile(profile) },
        { label: 'Export', icon: Share, onPress: () => exportProfile(profile) },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => onDelete(profile) },
      ]}
      onClose={onClose}
    />
  );
}
