import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS, TOUCH_SIZE, type ColorName } from '@/utils/theme/tokens';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'dangerSecondary' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: TONE_COLORS.accent,
  neutral: TONE_COLORS.neutral,
  danger: { foreground: 'onAccent', background: 'danger' },
  dangerSecondary: TONE_COLORS.danger,
  text: { foreground: 'accent' },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  'aria-label'?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <Text weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: TOUCH_SIZE.minimum, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
