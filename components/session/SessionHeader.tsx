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

/** In a narrower window the longest badges do not fit beside the buttons. */
const SINGLE_ROW_MIN_WIDTH = 388;
const MAX_SHORT_LABEL_LENGTH = 12;
/** With less than `minWidth` left for the title, the buttons wrap below it. */
const SHORT_TITLE = { size: 'title', minWidth: 72 } as const;
const LONG_TITLE = { size: 'body', minWidth: 140 } as const;

type SessionHeaderProps = { isCompact: boolean; onDisconnect: () => void };

export function SessionHeader({ isCompact, onDisconnect }: SessionHeaderProps): ReactElement {
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const { label } = useSession().connection.target;
  const { size, minWidth } = label.length > MAX_SHORT_LABEL_LENGTH ? LONG_TITLE : SHORT_TITLE;
  const flexBasis = minWidth * fontScale;
  const isSingleRow = isCompact || width >= SINGLE_ROW_MIN_WIDTH * fontScale;

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={styles.row}>
        <View style={[styles.identity, isCompact && styles.compactIdentity, { flexBasis }]}>
          {/* Labels often differ only in their last characters, so the title is never truncated. */}
          <Text role="heading" size={size} weight="semibold">
            {label}
          </Text>
          {isSingleRow && <SessionBadges />}
        </View>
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
      {!isSingleRow && <SessionBadges />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.xs },
  compactHeader: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  identity: { flexGrow: 1, flexShrink: 1, rowGap: SPACING.xs, columnGap: SPACING.md },
  compactIdentity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  buttons: { flexDirection: 'row' },
});
