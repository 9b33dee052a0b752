import type { ReactElement } from 'react';

import { NoProfilesState } from '@/components/profiles/NoProfilesState';
import { ProfileList } from '@/components/profiles/ProfileList';
import { ProfilesFooter } from '@/components/profiles/ProfilesFooter';
import { Screen } from '@/components/ui/Screen';
import { useProfiles } from '@/hooks/useProfiles';

export default function ProfilesRoute(): ReactElement {
  const profiles = useProfiles();
  return (
    <Screen>
      {profiles.length === 0 ? <NoProfilesState /> : <ProfileList profiles={profiles} />}
      {/* Screen's own footer rises with the keyboard, where it would cover the search results. */}
      <ProfilesFooter />
    </Screen>
  );
}
