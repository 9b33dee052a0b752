import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';
import { isHostAllowed } from '@/utils/hosts/hostPolicy';
import { formatAddressAndRoute, type NewTarget } from '@/utils/profiles/profile';
import { SPACING } from '@/utils/theme/tokens';

/** Fixed, so that it does not reveal the length of a password. */
const PASSWORD_MASK = '••••••••';

export function PreviewTargetRow({ target }: { target: NewTarget }): ReactElement {
  const { confirmedHosts, shouldSavePasswords } = useSettings();
  return (
    <View accessible style={styles.row}>
      <Text weight="medium">{target.label}</Text>
      <View style={styles.details}>
        <Text size="caption" color="textMuted" style={styles.address}>
          {formatAddressAndRoute(target)}
        </Text>
        <View style={styles.details}>
          <Text size="caption" color="textMuted">
            {target.login}
          </Text>
          {shouldSavePasswords && target.password !== '' && (
            <Text aria-label="Password set" size="caption" color="textMuted">
              {PASSWORD_MASK}
            </Text>
          )}
        </View>
      </View>
      {!isHostAllowed(target.host, confirmedHosts) && (
        <Text size="caption" color="warning">
          Not a private address. Uptower asks before it sends anything there.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: SPACING.sm },
  address: { flexGrow: 1 },
});
