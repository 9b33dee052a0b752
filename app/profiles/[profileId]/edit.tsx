import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProfileEditor } from '@/components/profiles/ProfileEditor';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfileFormValues } from '@/hooks/useProfileFormValues';
import { useProfile } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { omitUnchangedPasswords } from '@/utils/profiles/profileForm';

export default function EditProfileRoute(): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const { profileStore } = useServices();
  const profile = useProfile(profileId);
  const initialValues = useProfileFormValues(profile);

  if (!profile) return <Redirect href="/" />;
  if (!initialValues) {
    return (
      <Screen>
        <ScreenHeader title="Edit profile" />
        <LoadingState label="Opening profile…" />
      </Screen>
    );
  }
  return (
    <ProfileEditor
      profileId={profileId}
      initialValues={initialValues}
      onSave={(update) =>
        profileStore.updateProfile(profileId, omitUnchangedPasswords(update, initialValues))
      }
    />
  );
}
