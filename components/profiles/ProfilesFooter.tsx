import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

/** Below this window height, at a font scale of 1, the list needs the space of the note. */
const MIN_NOTE_WINDOW_HEIGHT = 500;

export function ProfilesFooter(): ReactElement {
  const router = useRouter();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.footer}>
      {height / fontScale >= MIN_NOTE_WINDOW_HEIGHT && (
        <View style={styles.note}>
          <Icon icon={ShieldCheck} size={16} />
          <Text size="caption" color="textMuted" style={styles.noteText}>
            Stored only on this phone
          </Text>
        </View>
      )}
      <Button label="Add profile" icon={Plus} onPress={() => router.navigate('/profiles/new')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  noteText: { flexShrink: 1 },
});
