import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from '@/utils/theme/tokens';

type IconTileProps = { icon: LucideIcon; tone?: Tone; iconSize?: number };

export function IconTile({ icon, tone = 'accent', iconSize }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={iconSize} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.sm, borderRadius: RADIUS.field },
});
