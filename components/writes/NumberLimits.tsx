import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { ValueText } from '@/components/ui/ValueText';
import { SPACING } from '@/utils/theme/tokens';
import { formatExactValue } from '@/utils/variables/formatValue';
import type { VariableDefinition } from '@/utils/variables/variable';
import { getNumberRules } from '@/utils/writes/numberRules';

export function NumberLimits({ definition }: { definition: VariableDefinition }): ReactElement {
  const { min, max, step } = getNumberRules(definition);
  const limits = [
    { label: 'Minimum', value: min },
    { label: 'Maximum', value: max },
    { label: 'Step', value: step },
  ];
  return (
    <>
      <Divider />
      <View style={styles.row}>
        {limits.map(({ label, value }) => (
          <View key={label} accessible style={styles.limit}>
            <Text size="caption" color="textMuted">
              {label}
            </Text>
            {value === null ? (
              <Text color="textMuted">None</Text>
            ) : (
              <ValueText value={formatExactValue(value, definition)} unit={definition.unit} />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
  limit: { flexShrink: 1 },
});
