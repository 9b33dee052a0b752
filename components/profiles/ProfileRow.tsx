import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SwipeableRow, type SwipeAction } from '@/components/profiles/SwipeableRow';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useProfileActions } from '@/hooks/useProfileActions';
import type { Profile } from '@/utils/profiles/profile';
import { formatLastConnected } from '@/utils/profiles/profileList';
import { formatCount } from '@/utils/text/formatCount';
import { SPACING, TONE_COLORS, TOUCH_SIZE } from '@/utils/theme/tokens';

type ProfileRowProps = {
  profile: Profile;
  targetMatchText: string | null;
  nowMs: number;
  isSwiped: boolean;
  setSwipedProfileId: Dispatch<SetStateAction<string | null>>;
  onOpenMenu: (profile: Profile) => void;
  onDelete: (profile: Profile) => void;
};

/** Memoised, so that a keystroke in the search field renders only the rows that change. */
export const ProfileRow = memo(function ProfileRow({
  profile,
  targetMatchText,
  nowMs,
  isSwiped,
  setSwipedProfileId,
  onOpenMenu,
  onDelete,
}: ProfileRowProps): ReactElement {
  const { openProfile, editProfile, duplicateProfile } = useProfileActions();
  // With large text, a long word in a profile name needs the width of the logo.
  const hasLogo = !useHasLargeText();
  const targetCountText = formatCount(profile.targets.length, 'target');
  const lastConnectedText = formatLastConnected(profile.lastConnectedAt, nowMs);

  const swipeActions: SwipeAction[] = [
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
      onPress: () => onDelete(profile),
    },
  ];

  function openTargetPicker(): void {
    // The touch that swiped a row open can end as a press on it.
    if (isSwiped) return;
    Keyboard.dismiss();
    setSwipedProfileId(null);
    openProfile(profile);
  }

  function openMenu(): void {
    Keyboard.dismiss();
    setSwipedProfileId(null);
    onOpenMenu(profile);
  }

  return (
    <SwipeableRow
      actions={swipeActions}
      rowId={profile.id}
      isOpen={isSwiped}
      setOpenRowId={setSwipedProfileId}
    >
      <View style={styles.row}>
        <Touchable onPress={openTargetPicker} style={styles.summary}>
          {hasLogo && <Logo />}
          <View style={styles.text}>
            <Text weight="semibold">{profile.name}</Text>
            <Text size="caption" color="textMuted">
              {`${targetCountText} · ${lastConnectedText}`}
            </Text>
            {targetMatchText !== null && (
              <Text size="caption" weight="medium" color="accent" numberOfLines={2}>
                {targetMatchText}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          label={`Actions for ${profile.name}`}
          color="textMuted"
          onPress={openMenu}
        />
      </View>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_SIZE.row,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
