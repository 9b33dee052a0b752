import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

type CardProps = ViewProps & { isPadded?: boolean };

export function Card({ isPadded = false, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
