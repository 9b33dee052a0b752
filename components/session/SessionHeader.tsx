import { useRouter } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DisconnectButton } from '@/components/session/DisconnectButton';
import { SessionBadges } from '@/components/session/SessionBadges';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { SPACING } from '@/utils/theme/tokens';

const MIN_TITLE_WIDTH = 88;
const MAX_SHORT_LABEL_LENGTH = 12;

type SessionHeaderProps = { isCompact: boolean; onDisconnect: () => void };

export function SessionHeader({ isCompact, onDisconnect }: SessionHeaderProps): ReactElement {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const { label } = useSession().connection.target;

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={styles.row}>
        {/* Labels often differ only in their last characters, so the title is never truncated. */}
        <Text
          role="heading"
          size={label.length > MAX_SHORT_LABEL_LENGTH ? 'body' : 'title'}
          weight="semibold"
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {label}
        </Text>
        {isCompact && <SessionBadges />}
        <View style={styles.buttons}>
          <IconButton
            icon={ScrollText}
            label="Write log"
            color="accent"
            onPress={() => router.navigate('/write-log')}
          />
          <DisconnectButton onDisconnect={onDisconnect} />
        </View>
      </View>
      {!isCompact && <SessionBadges />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.xs },
  compactHeader: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
});
