import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" size="caption" weight="semibold" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm, paddingHorizontal: 2 },
});
