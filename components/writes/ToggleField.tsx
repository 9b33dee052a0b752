import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import type { WriteDraft } from '@/hooks/useWriteDraft';
import { RADIUS, SPACING, TOUCH_SIZE } from '@/utils/theme/tokens';

export function ToggleField({ draft }: { draft: WriteDraft }): ReactElement {
  const { colors } = useTheme();
  const isOn = draft.text === 'true';
  return (
    <View style={styles.field}>
      <Text aria-hidden size="caption" weight="medium" color="textMuted">
        New value
      </Text>
      {/* The whole row is the control, because a switch alone is too small for a gloved thumb. */}
      <Touchable
        role="switch"
        aria-label="New value"
        aria-checked={isOn}
        onPress={() => draft.setText(String(!isOn))}
        style={[styles.row, { borderColor: colors.textMuted }]}
      >
        <Text size="title" weight="semibold">
          {isOn ? 'On' : 'Off'}
        </Text>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.textMuted, true: colors.accent }}
            thumbColor={colors.surface}
            ios_backgroundColor={colors.textMuted}
          />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_SIZE.row,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  indicator: { pointerEvents: 'none' },
});
