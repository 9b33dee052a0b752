import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';
import { formatAge } from '@/utils/variables/formatAge';

export function StaleAge({ ageSeconds }: { ageSeconds: number }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={Clock} size={13} />
      <Text size="caption" weight="medium" color="textMuted">
        {formatAge(ageSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
