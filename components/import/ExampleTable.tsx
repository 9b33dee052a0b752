import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

const EXAMPLE_ROWS = [
  ['Label', 'Host'],
  ['WTG 01', '10.20.0.11'],
  ['WTG 02', '10.20.0.12'],
];

export function ExampleTable(): ReactElement {
  const { colors } = useTheme();
  const borderStyle = { borderColor: colors.surfaceMuted };
  return (
    <View
      accessible
      role="img"
      aria-label="Example: a table with the columns Label and Host, and one row for each turbine"
      style={[styles.table, borderStyle]}
    >
      {EXAMPLE_ROWS.map((cells, rowIndex) => {
        const isHeader = rowIndex === 0;
        const rowStyle = isHeader ? { backgroundColor: colors.accentSurface } : styles.dataRow;
        return (
          <View key={rowIndex} style={[styles.row, borderStyle, rowStyle]}>
            {cells.map((cell) => (
              <Text
                key={cell}
                size="caption"
                weight={isHeader ? 'semibold' : 'regular'}
                color={isHeader ? 'accent' : 'text'}
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  dataRow: { borderTopWidth: 1 },
  cell: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
});
