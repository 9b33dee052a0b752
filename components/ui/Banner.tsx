import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from '@/utils/theme/tokens';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

type BannerProps = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Rendered beside the text. */
  trailing?: ReactNode;
  /** Rendered below the text, usually `BannerButton`s. */
  children?: ReactNode;
};

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  trailing,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon icon={icon} color={foreground} />
        <View accessible role="alert" style={styles.text}>
          <Text weight="semibold" color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text size="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
