import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { StaleAge } from '@/components/session/StaleAge';
import { Text, type TextProps } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ValueText } from '@/components/ui/ValueText';
import { useTheme } from '@/hooks/useTheme';
import { useAddTrend, useTrendColor } from '@/hooks/useTrendSelection';
import { useVariableReading } from '@/hooks/useVariableReading';
import { RADIUS, SPACING } from '@/utils/theme/tokens';
import { describeReading } from '@/utils/variables/describeReading';
import { formatValue } from '@/utils/variables/formatValue';
import type { VariableDefinition } from '@/utils/variables/variable';

/** `maxLength` is the number of characters that fit at the largest font size. */
const REGULAR_METRICS = { minWidth: 120, maxLength: 9 };
const NARROW_METRICS = { minWidth: 84, maxLength: 4 };
/** Includes a line for the age, so that no tile moves when values turn stale between polls. */
const MIN_TILE_HEIGHT = 76;

type PanelTileProps = {
  definition: VariableDefinition;
  /** True in a row of three, where a tile has no room for an age beside its name. */
  isNarrow: boolean;
};

function getValueSize(length: number, maxLength: number): TextProps['size'] {
  if (length <= maxLength) return 'heading';
  return length <= maxLength + 2 ? 'title' : 'body';
}

export const PanelTile = memo(function PanelTile({
  definition,
  isNarrow,
}: PanelTileProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const reading = useVariableReading(definition.id);
  const trendColor = useTrendColor(definition.id);
  const addTrend = useAddTrend();

  const { minWidth, maxLength } = isNarrow ? NARROW_METRICS : REGULAR_METRICS;
  const valueText = formatValue(reading.value, definition);
  const label = `${definition.name}, ${describeReading(reading, definition)}`;
  const backgroundColor = reading.isStale ? colors.surfaceMuted : colors.surface;
  const sizeStyle = { flexBasis: minWidth * fontScale, minHeight: MIN_TILE_HEIGHT * fontScale };
  const age = reading.ageSeconds !== null && <StaleAge ageSeconds={reading.ageSeconds} />;

  return (
    <Touchable
      aria-label={trendColor === null ? label : `${label}, trended`}
      accessibilityHint="Adds this value to Trends"
      onPress={() => addTrend(definition)}
      style={[styles.tile, sizeStyle, { backgroundColor }]}
    >
      <View style={styles.row}>
        <Text size="caption" color="textMuted" style={styles.name}>
          {definition.name}
        </Text>
        {!isNarrow && age}
      </View>
      <View style={[styles.row, styles.valueRow]}>
        <ValueText
          value={valueText}
          unit={reading.value === null ? '' : definition.unit}
          size={getValueSize(valueText.length, maxLength)}
          color={reading.isStale ? 'textMuted' : 'text'}
        />
        {trendColor !== null && <ChartLine size={16} color={trendColor} />}
      </View>
      {isNarrow && age}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  valueRow: { flexWrap: 'wrap', alignContent: 'center', minHeight: 32 },
  name: { flexShrink: 1 },
});
