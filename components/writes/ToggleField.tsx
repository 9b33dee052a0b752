import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { WriteDraft } from '@/hooks/useWriteDraft';
import { SPACING } from '@/utils/theme/tokens';

const OPTIONS = [
  { value: 'false', label: 'Off' },
  { value: 'true', label: 'On' },
];

/** Not a `Switch`, which would preselect a position while the current value is unknown. */
export function ToggleField({ draft }: { draft: WriteDraft }): ReactElement {
  return (
    <View style={styles.field}>
      <Text size="caption" weight="medium" color="textMuted">
        New value
      </Text>
      <SegmentedControl
        label="New value"
        options={OPTIONS}
        value={draft.text}
        onChange={draft.setText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
