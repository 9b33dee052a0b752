import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TargetPicker } from '@/components/targets/TargetPicker';
import { useProfile } from '@/hooks/useProfiles';

export default function TargetPickerRoute(): ReactElement {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useProfile(profileId);
  return profile ? <TargetPicker profile={profile} /> : <Redirect href="/" />;
}
