import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { RadioRow } from '@/components/writes/RadioRow';
import type { WriteDraft } from '@/hooks/useWriteDraft';
import { SPACING } from '@/utils/theme/tokens';
import type { VariableOption } from '@/utils/variables/variable';

type OptionPickerProps = { options: VariableOption[]; draft: WriteDraft };

export function OptionPicker({ options, draft }: OptionPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="New value" style={styles.picker}>
      <Text size="caption" weight="medium" color="textMuted">
        New value
      </Text>
      {options.length === 0 && (
        <FieldError message="The controller lists no options for this item." />
      )}
      {options.map(({ value, label }, index) => (
        <RadioRow
          key={index}
          title={label}
          isSelected={draft.text === String(value)}
          onSelect={() => draft.setText(String(value))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
});
