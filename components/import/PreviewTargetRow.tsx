import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';
import { isHostAllowed } from '@/utils/hosts/hostPolicy';
import { formatAddress, ROUTE_LABELS, type NewTarget } from '@/utils/profiles/profile';
import { SPACING } from '@/utils/theme/tokens';

/** Fixed, so that it does not reveal the length of a password. */
const PASSWORD_MASK = '••••••••';

export function PreviewTargetRow({ target }: { target: NewTarget }): ReactElement {
  const { confirmedHosts, shouldSavePasswords } = useSettings();
  return (
    <View accessible>
      <ListRow
        title={target.label}
        subtitle={`${formatAddress(target)} · ${ROUTE_LABELS[target.route]}`}
        trailing={
          <View style={styles.credentials}>
            <Text size="caption" color="textMuted" numberOfLines={1}>
              {target.login}
            </Text>
            {shouldSavePasswords && target.password !== '' && (
              <Text aria-label="Password set" size="caption" color="textMuted" numberOfLines={1}>
                {PASSWORD_MASK}
              </Text>
            )}
          </View>
        }
      />
      {!isHostAllowed(target.host, confirmedHosts) && (
        <Text size="caption" color="warning" style={styles.note}>
          Not a private address. Uptower asks before it sends anything there.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credentials: { maxWidth: '35%', alignItems: 'flex-end' },
  note: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
