import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

type ValueTextProps = Pick<TextProps, 'size' | 'color'> & {
  value: string;
  unit: string;
  align?: 'flex-start' | 'center' | 'flex-end';
};

/** A figure with its unit. It wraps instead of truncating. */
export function ValueText({
  value,
  unit,
  size,
  color,
  align = 'flex-start',
}: ValueTextProps): ReactElement {
  // At caption size on the baseline, a degree sign reads as a decimal point.
  const unitSize = unit === '°' ? size : 'caption';
  return (
    <View style={[styles.row, { justifyContent: align }]}>
      <Text size={size} weight="semibold" color={color} style={styles.value}>
        {value}
      </Text>
      {unit !== '' && (
        <Text size={unitSize} color="textMuted">
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  value: { flexShrink: 1 },
});
