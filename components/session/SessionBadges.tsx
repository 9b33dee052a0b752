import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useSession, useSessionStatus } from '@/hooks/useSession';
import type { SessionState } from '@/utils/session/sessionStatus';
import { SPACING, type Tone } from '@/utils/theme/tokens';

const STATE_BADGES: Record<SessionState, { label: string; tone: Tone }> = {
  idle: { label: 'Disconnected', tone: 'neutral' },
  connecting: { label: 'Connecting', tone: 'accent' },
  connected: { label: 'Connected', tone: 'success' },
  reconnecting: { label: 'Reconnecting', tone: 'warning' },
  offline: { label: 'Offline', tone: 'danger' },
  failed: { label: 'Not logged in', tone: 'danger' },
};

export function SessionBadges(): ReactElement {
  const { statusStore } = useSession().connection;
  const state = useSessionStatus((status) => status.state);
  const accessLevel = useSessionStatus((status) => status.accessLevel);

  // VoiceOver ignores aria-live.
  useEffect(
    () =>
      statusStore.subscribe((status, previousStatus) => {
        if (status.state === previousStatus.state) return;
        AccessibilityInfo.announceForAccessibility(STATE_BADGES[status.state].label);
      }),
    [statusStore],
  );

  return (
    <View accessible style={styles.badges}>
      <Badge {...STATE_BADGES[state]} />
      {accessLevel === 'readwrite' ? (
        <Badge label="Read-write" tone="neutral" icon={Pencil} />
      ) : (
        <Badge label="Read-only" tone="neutral" icon={Lock} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});
