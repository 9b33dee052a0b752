import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

export function AppIdentity(): ReactElement {
  return (
    <Card isPadded style={styles.card}>
      <Logo size={96} />
      <View style={styles.name}>
        <Text role="heading" size="display" weight="semibold">
          Uptower
        </Text>
        <Text selectable color="textMuted">
          Version {Constants.expoConfig?.version ?? 'unknown'}
        </Text>
      </View>
      <Text style={styles.description}>
        Watch a wind turbine’s values and change its settings, at the controller or over the park
        network.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  name: { alignItems: 'center' },
  description: { textAlign: 'center' },
});
