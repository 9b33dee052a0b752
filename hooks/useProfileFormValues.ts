import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Profile } from '@/utils/profiles/profile';
import { readFormValues, type ProfileFormValues } from '@/utils/profiles/profileForm';

/** Returns null until the passwords are read. Later changes to `profile` are ignored. */
export function useProfileFormValues(profile: Profile | undefined): ProfileFormValues | null {
  const { profileStore } = useServices();
  const [initialProfile] = useState(profile);
  const [values, setValues] = useState<ProfileFormValues | null>(null);

  useEffect(() => {
    if (initialProfile) void readFormValues(initialProfile, profileStore).then(setValues);
  }, [initialProfile, profileStore]);

  return values;
}
