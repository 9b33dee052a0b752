import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useTheme } from '@/hooks/useTheme';
import { SPACING, TONE_COLORS, type Tone } from '@/utils/theme/tokens';

const IMAGE_SIZE = 80;

type EmptyStateProps = {
  title: string;
  message: string;
  /** Replaces the logo. */
  icon?: LucideIcon;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
};

/** Fills its parent with an empty or error state. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isCompactHeight = useIsCompactHeight();
  const { foreground, background } = TONE_COLORS[tone];
  const image = icon ? (
    <View style={[styles.image, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={36} color={foreground} />
    </View>
  ) : (
    <Logo size={IMAGE_SIZE} />
  );

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {!isCompactHeight && image}
      <View style={styles.column}>
        <Text role="heading" size="title" weight="semibold" style={styles.centered}>
          {title}
        </Text>
        <Text color="textMuted" style={styles.centered}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  image: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: IMAGE_SIZE / 4,
  },
  column: { width: '100%', maxWidth: 340, gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
