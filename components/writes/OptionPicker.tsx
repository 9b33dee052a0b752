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
  const hint = options.length === 0 ? 'The controller lists no options for this item.' : draft.hint;
  return (
    <View role="radiogroup" aria-label="New value" style={styles.picker}>
      <Text size="caption" weight="medium" color="textMuted">
        New value
      </Text>
      {hint !== undefined && <FieldError message={hint} />}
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
