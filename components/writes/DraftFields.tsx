import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingText } from '@/components/session/ReadingText';
import { Text } from '@/components/ui/Text';
import { NumberField } from '@/components/writes/NumberField';
import { NumberLimits } from '@/components/writes/NumberLimits';
import { OptionPicker } from '@/components/writes/OptionPicker';
import { ToggleField } from '@/components/writes/ToggleField';
import { useTheme } from '@/hooks/useTheme';
import type { WriteDraft } from '@/hooks/useWriteDraft';
import { RADIUS, SPACING } from '@/utils/theme/tokens';
import { describeReading } from '@/utils/variables/describeReading';
import { isNumeric, type VariableDefinition } from '@/utils/variables/variable';
import type { VariableReading } from '@/utils/variables/variableReading';

type DraftFieldsProps = {
  definition: VariableDefinition;
  reading: VariableReading;
  draft: WriteDraft;
};

export function DraftFields({ definition, reading, draft }: DraftFieldsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.summary, { backgroundColor: colors.background }]}>
        <View
          accessible
          aria-label={`Current value, ${describeReading(reading, definition)}`}
          style={styles.currentValue}
        >
          <Text color="textMuted">Current value</Text>
          <ReadingText
            reading={reading}
            definition={definition}
            size={definition.type === 'enum' ? 'title' : 'heading'}
          />
        </View>
        {isNumeric(definition) && <NumberLimits definition={definition} />}
      </View>
      {isNumeric(definition) && (
        <NumberField definition={definition} currentValue={reading.value} draft={draft} />
      )}
      {definition.type === 'enum' && (
        <OptionPicker options={definition.options ?? []} draft={draft} />
      )}
      {definition.type === 'bool' && <ToggleField draft={draft} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  currentValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
