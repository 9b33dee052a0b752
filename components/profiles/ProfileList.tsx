import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteProfileDialog } from '@/components/profiles/DeleteProfileDialog';
import { ProfileMenu } from '@/components/profiles/ProfileMenu';
import { ProfileRow } from '@/components/profiles/ProfileRow';
import { ProfilesHeader } from '@/components/profiles/ProfilesHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import type { Profile } from '@/utils/profiles/profile';
import { formatTargetMatches, searchProfiles, sortProfiles } from '@/utils/profiles/profileList';
import { SPACING } from '@/utils/theme/tokens';

export function ProfileList({ profiles }: { profiles: Profile[] }): ReactElement {
  const nowMs = useCurrentTimeMs();
  const [query, setQuery] = useState('');
  const [swipedProfileId, setSwipedProfileId] = useState<string | null>(null);
  const [menuProfile, setMenuProfile] = useState<Profile | null>(null);
  const [profileToDelete, setProfileToDelete] = useState<Profile | null>(null);
  const sortedProfiles = useMemo(() => sortProfiles(profiles), [profiles]);
  const matchingProfiles = useMemo(
    () => searchProfiles(sortedProfiles, query),
    [sortedProfiles, query],
  );

  function renderRow(profile: Profile): ReactElement {
    return (
      <View style={styles.row}>
        <ProfileRow
          profile={profile}
          targetMatchText={formatTargetMatches(profile, query)}
          nowMs={nowMs}
          isSwiped={profile.id === swipedProfileId}
          setSwipedProfileId={setSwipedProfileId}
          onOpenMenu={setMenuProfile}
          onDelete={setProfileToDelete}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={matchingProfiles}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            <ProfilesHeader />
            <View style={styles.search}>
              <SearchField
                label="Search profiles and turbines"
                value={query}
                onChangeText={setQuery}
              />
            </View>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matching profiles"
            message="Search by profile name, target label or host."
          />
        }
        // FlashList would otherwise keep a profile that moved to the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedProfileId(null)}
      />
      {menuProfile && (
        <ProfileMenu
          profile={menuProfile}
          onDelete={setProfileToDelete}
          onClose={() => setMenuProfile(null)}
        />
      )}
      {profileToDelete && (
        <DeleteProfileDialog profile={profileToDelete} onClose={() => setProfileToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
