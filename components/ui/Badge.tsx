import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from '@/utils/theme/tokens';

type BadgeProps = {
  label: string;
  tone: Tone;
  /** Replaces the default dot. */
  icon?: LucideIcon;
};

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon icon={icon} size={13} color={foreground} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      )}
      <Text size="caption" weight="medium" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
