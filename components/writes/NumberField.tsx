import Diff from 'lucide-react-native/icons/diff';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { WriteDraft } from '@/hooks/useWriteDraft';
import { SPACING, TOUCH_SIZE } from '@/utils/theme/tokens';
import type { VariableDefinition, VariableValue } from '@/utils/variables/variable';
import { stepDraftText } from '@/utils/writes/draft';
import { toggleSign } from '@/utils/writes/numberText';

/** Buttons that leave the field less width than this move to their own line. */
const MIN_FIELD_WIDTH = 140;

type NumberFieldProps = {
  definition: VariableDefinition;
  currentValue: VariableValue | null;
  draft: WriteDraft;
};

export function NumberField({ definition, currentValue, draft }: NumberFieldProps): ReactElement {
  const { text, hint, setText } = draft;
  const { fontScale } = useWindowDimensions();
  // The iOS decimal pad has no minus key.
  const hasSignButton = definition.min === null || definition.min < 0;

  function stepValue(direction: 1 | -1): void {
    setText(stepDraftText(text, { direction, definition, currentValue }));
  }

  return (
    <View style={styles.row}>
      <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
        <TextField
          label="New value"
          value={text}
          onChangeText={setText}
          isInvalid={hint !== undefined}
          isLarge
          inputMode="decimal"
          returnKeyType="done"
          trailing={
            <Text color="textMuted" style={styles.unit}>
              {definition.unit}
            </Text>
          }
        />
      </View>
      <View style={styles.buttons}>
        {hasSignButton && (
          <IconButton
            icon={Diff}
            label="Change sign"
            backgroundColor="surfaceMuted"
            onPress={() => setText(toggleSign(text))}
          />
        )}
        <IconButton
          icon={Minus}
          label="Step down"
          color="accent"
          backgroundColor="accentSurface"
          onPress={() => stepValue(-1)}
        />
        <IconButton
          icon={Plus}
          label="Step up"
          color="accent"
          backgroundColor="accentSurface"
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  field: { flexGrow: 1, flexShrink: 1 },
  unit: { paddingRight: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm, minHeight: TOUCH_SIZE.button },
});
