import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS, type Tone } from '@/utils/theme/tokens';

type BannerButtonProps = { label: string; tone: Tone; onPress: () => void };

export function BannerButton({ label, tone, onPress }: BannerButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Text weight="semibold" color={TONE_COLORS[tone].foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});
