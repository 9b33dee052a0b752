import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DeleteProfileDialog } from '@/components/profiles/DeleteProfileDialog';
import { ProfileRow } from '@/components/profiles/ProfileRow';
import { ProfilesHeader } from '@/components/profiles/ProfilesHeader';
import { SwipeableRow, type SwipeAction } from '@/components/profiles/SwipeableRow';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useExportProfile } from '@/hooks/useExportProfile';
import { useProfileActions } from '@/hooks/useProfileActions';
import type { Profile } from '@/utils/profiles/profile';
import { searchProfiles, sortProfiles } from '@/utils/profiles/profileList';
import { SPACING, TONE_COLORS } from '@/utils/theme/tokens';

export function ProfileList({ profiles }: { profiles: Profile[] }): ReactElement {
  const { openProfile, editProfile, duplicateProfile } = useProfileActions();
  const exportProfile = useExportProfile();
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

  function getRowActions(profile: Profile): (SwipeAction & SheetAction)[] {
    return [
      { label: 'Edit', icon: Pencil, ...TONE_COLORS.accent, onPress: () => editProfile(profile) },
      {
        label: 'Duplicate',
        icon: Copy,
        ...TONE_COLORS.neutral,
        onPress: () => duplicateProfile(profile),
      },
      {
        label: 'Delete',
        icon: Trash,
        foreground: 'onAccent',
        background: 'danger',
        isDestructive: true,
        onPress: () => setProfileToDelete(profile),
      },
    ];
  }

  function getMenuActions(profile: Profile): SheetAction[] {
    const rowActions = getRowActions(profile);
    return [
      ...rowActions.filter(({ isDestructive }) => !isDestructive),
      { label: 'Export', icon: Share, onPress: () => exportProfile(profile) },
      ...rowActions.filter(({ isDestructive }) => isDestructive),
    ];
  }

  function pressRow(profile: Profile): void {
    // The touch that swiped a row open can end as a press on it.
    if (profile.id === swipedProfileId) return;
    Keyboard.dismiss();
    setSwipedProfileId(null);
    openProfile(profile);
  }

  function openMenu(profile: Profile): void {
    Keyboard.dismiss();
    setSwipedProfileId(null);
    setMenuProfile(profile);
  }

  function renderRow(profile: Profile): ReactElement {
    return (
      <View style={styles.row}>
        <SwipeableRow
          actions={getRowActions(profile)}
          rowId={profile.id}
          openRowId={swipedProfileId}
          setOpenRowId={setSwipedProfileId}
        >
          <ProfileRow
            profile={profile}
            query={query}
            nowMs={nowMs}
            onPress={() => pressRow(profile)}
            onOpenMenu={() => openMenu(profile)}
          />
        </SwipeableRow>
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
        <ActionSheet
          title={menuProfile.name}
          actions={getMenuActions(menuProfile)}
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
