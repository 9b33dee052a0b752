import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

export function ProfilesFooter(): ReactElement {
  const router = useRouter();
  return (
    <View style={styles.footer}>
      <View style={styles.note}>
        <Icon icon={ShieldCheck} size={16} />
        <Text size="caption" color="textMuted" style={styles.noteText}>
          Stored only on this phone
        </Text>
      </View>
      <Button label="Add profile" icon={Plus} onPress={() => router.navigate('/profiles/new')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  noteText: { flexShrink: 1 },
});
