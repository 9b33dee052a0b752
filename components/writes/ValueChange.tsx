import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { ValueText } from '@/components/ui/ValueText';
import { SPACING } from '@/utils/theme/tokens';
import { appendUnit, formatExactValue } from '@/utils/variables/formatValue';
import type { WriteConfirmation } from '@/utils/writes/writer';

/** A longer value would break across lines in half of a 320 wide screen. */
const MAX_SIDE_BY_SIDE_LENGTH = 7;

type LabelledValueProps = Pick<TextProps, 'color'> & {
  label: string;
  value: string;
  unit: string;
  isStacked: boolean;
};

function LabelledValue({ label, value, unit, color, isStacked }: LabelledValueProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}, ${appendUnit(value, unit)}`}
      style={isStacked ? styles.fullWidth : styles.halfWidth}
    >
      <Text size="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <ValueText
        value={value}
        unit={unit}
        size={isStacked ? 'heading' : 'display'}
        color={color}
        align="center"
      />
    </View>
  );
}

export function ValueChange({ confirmation }: { confirmation: WriteConfirmation }): ReactElement {
  const { item, oldReading, newValue } = confirmation;
  const { fontScale } = useWindowDimensions();
  const { unit } = item.definition;
  const oldValueText = formatExactValue(oldReading.value, item.definition);
  const newValueText = formatExactValue(newValue, item.definition);
  const isStacked =
    Math.max(oldValueText.length, newValueText.length) * fontScale > MAX_SIDE_BY_SIDE_LENGTH;

  return (
    <View style={[styles.change, !isStacked && styles.row]}>
      <LabelledValue
        label={oldReading.isStale ? 'Old value (not live)' : 'Old value'}
        value={oldValueText}
        unit={oldReading.value === null ? '' : unit}
        color="textMuted"
        isStacked={isStacked}
      />
      <Icon icon={isStacked ? ArrowDown : ArrowRight} size={24} color="text" />
      <LabelledValue
        label="New value"
        value={newValueText}
        unit={unit}
        color="accent"
        isStacked={isStacked}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  change: { alignItems: 'center', rowGap: SPACING.xs, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  label: { textAlign: 'center' },
});
