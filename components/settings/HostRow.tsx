import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSettingsChange } from '@/hooks/useSettingsChange';
import { revokeHostConfirmation } from '@/utils/settings/hostConfirmations';
import type { HostAccess, KnownHost } from '@/utils/settings/privacyInventory';
import { SPACING, TOUCH_SIZE, type Tone } from '@/utils/theme/tokens';

const ACCESS_BADGES: Record<HostAccess, { label: string; tone: Tone }> = {
  private: { label: 'Private', tone: 'success' },
  confirmed: { label: 'Allowed by you', tone: 'warning' },
  blocked: { label: 'Blocked', tone: 'neutral' },
};

function describeTargets(targets: KnownHost['targets']): string {
  const [firstTarget] = targets;
  if (firstTarget === undefined) return 'Not used by any target';
  const description = `${firstTarget.profileName} · ${firstTarget.label}`;
  return targets.length === 1 ? description : `${description} and ${targets.length - 1} more`;
}

export function HostRow({ host, access, targets }: KnownHost): ReactElement {
  const { settingsStore } = useServices();
  const awaitChange = useSettingsChange();

  return (
    <View style={styles.row}>
      <View accessible style={styles.details}>
        <View style={styles.heading}>
          <Text weight="medium" style={styles.host}>
            {host}
          </Text>
          <Badge {...ACCESS_BADGES[access]} />
        </View>
        <Text size="caption" color="textMuted">
          {describeTargets(targets)}
        </Text>
      </View>
      {access === 'confirmed' && (
        <Button
          label="Block this address"
          aria-label={`Block ${host}`}
          variant="neutral"
          isCompact
          onPress={() => awaitChange(revokeHostConfirmation(settingsStore, host))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: { gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  host: { flexShrink: 1, maxWidth: '100%' },
});
