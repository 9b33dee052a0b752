import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING, type Tone } from '@/utils/theme/tokens';

type StatementRowProps = { icon: LucideIcon; tone?: Tone; title: string; explanation: string };

export function StatementRow({ icon, tone, title, explanation }: StatementRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text weight="medium">{title}</Text>
        <Text size="caption" color="textMuted">
          {explanation}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
});
