import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleAge } from '@/components/session/StaleAge';
import type { TextProps } from '@/components/ui/Text';
import { ValueText } from '@/components/ui/ValueText';
import { formatValue } from '@/utils/variables/formatValue';
import type { VariableDefinition } from '@/utils/variables/variable';
import type { VariableReading } from '@/utils/variables/variableReading';

type ReadingTextProps = Pick<TextProps, 'size'> & {
  reading: VariableReading;
  definition: VariableDefinition;
};

/** A polled value, grey and with its age when it is stale. */
export function ReadingText({ reading, definition, size }: ReadingTextProps): ReactElement {
  const { value, isStale, ageSeconds } = reading;
  return (
    <View style={styles.reading}>
      <ValueText
        value={formatValue(value, definition)}
        unit={value === null ? '' : definition.unit}
        size={size}
        color={isStale ? 'textMuted' : 'text'}
        align="flex-end"
      />
      {ageSeconds !== null && <StaleAge ageSeconds={ageSeconds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexShrink: 1, alignItems: 'flex-end' },
});
