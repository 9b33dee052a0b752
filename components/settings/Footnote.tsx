import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text size="caption" color="textMuted" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
