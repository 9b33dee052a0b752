import type { ReactElement } from 'react';

import { ProfileEditor } from '@/components/profiles/ProfileEditor';
import { useServices } from '@/hooks/useServices';
import { createBlankTarget } from '@/utils/profiles/targetDefaults';

const INITIAL_VALUES = { name: '', targets: [createBlankTarget()] };

export default function NewProfileRoute(): ReactElement {
  const { profileStore } = useServices();
  return (
    <ProfileEditor
      profileId={null}
      initialValues={INITIAL_VALUES}
      onSave={(profile) => profileStore.addProfiles([profile])}
    />
  );
}
