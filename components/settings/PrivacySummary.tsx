import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

export function PrivacySummary(): ReactElement {
  return (
    <Card isPadded>
      <View style={styles.heading}>
        <IconTile icon={ShieldCheck} tone="success" iconSize={28} />
        <Text role="heading" size="title" weight="semibold" style={styles.title}>
          Uptower collects no data
        </Text>
      </View>
      <Text color="textMuted">
        There is no account, no analytics and no cloud. The app talks only to the controllers that
        you enter.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
