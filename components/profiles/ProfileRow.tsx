import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Profile } from '@/utils/profiles/profile';
import { formatLastConnected, formatTargetMatches } from '@/utils/profiles/profileList';
import { formatCount } from '@/utils/text/formatCount';
import { SPACING, TOUCH_SIZE } from '@/utils/theme/tokens';

type ProfileRowProps = {
  profile: Profile;
  query: string;
  nowMs: number;
  onPress: () => void;
  onOpenMenu: () => void;
};

export function ProfileRow({
  profile,
  query,
  nowMs,
  onPress,
  onOpenMenu,
}: ProfileRowProps): ReactElement {
  const targetCountText = formatCount(profile.targets.length, 'target');
  const lastConnectedText = formatLastConnected(profile.lastConnectedAt, nowMs);
  const matchText = formatTargetMatches(profile, query);

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Logo />
        <View style={styles.text}>
          <Text weight="semibold">{profile.name}</Text>
          <Text size="caption" color="textMuted">
            {`${targetCountText} · ${lastConnectedText}`}
          </Text>
          {matchText !== null && (
            <Text size="caption" weight="medium" color="accent" numberOfLines={2}>
              {matchText}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${profile.name}`}
        color="textMuted"
        onPress={onOpenMenu}
      />
    </View>
  );
}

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
