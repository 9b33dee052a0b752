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
const PHASE_METRICS = { minWidth: 84, maxLength: 4 };

type PanelTileProps = {
  definition: VariableDefinition;
  /** Set in a row of three, where a tile has no room for both its name and an age. */
  phaseName?: string;
};

function getValueSize(length: number, maxLength: number): TextProps['size'] {
  if (length <= maxLength) return 'heading';
  return length <= maxLength + 2 ? 'title' : 'body';
}

export const PanelTile = memo(function PanelTile({
  definition,
  phaseName,
}: PanelTileProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const reading = useVariableReading(definition.id);
  const trendColor = useTrendColor(definition.id);
  const addTrend = useAddTrend();

  const { minWidth, maxLength } = phaseName ? PHASE_METRICS : REGULAR_METRICS;
  const valueText = formatValue(reading.value, definition);
  const label = `${definition.name}, ${describeReading(reading, definition)}`;
  const backgroundColor = reading.isStale ? colors.surfaceMuted : colors.surface;

  return (
    <Touchable
      aria-label={trendColor === null ? label : `${label}, trended`}
      accessibilityHint="Adds this value to Trends"
      onPress={() => addTrend(definition)}
      style={[styles.tile, { backgroundColor, flexBasis: minWidth * fontScale }]}
    >
      <View style={styles.row}>
        <Text size="caption" color="textMuted" style={styles.name}>
          {reading.isStale && phaseName ? phaseName : definition.name}
        </Text>
        {reading.ageSeconds !== null && <StaleAge ageSeconds={reading.ageSeconds} />}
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
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  valueRow: { flexWrap: 'wrap', alignContent: 'center', minHeight: 32 },
  name: { flexShrink: 1 },
});
