import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReachabilityDot } from '@/components/targets/ReachabilityDot';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatAddressAndRoute, type Target } from '@/utils/profiles/profile';
import type { Reachability } from '@/utils/reachability/reachability';
import { SPACING } from '@/utils/theme/tokens';

const REACHABILITY_LABELS: Record<Reachability, string> = {
  checking: 'Checking…',
  reachable: 'Reachable',
  noResponse: 'No answer',
  notController: 'Not a controller',
  unconfirmedHost: 'Not confirmed',
};

/** At font scale 1. Below this window width the reachability moves under the label. */
const MIN_INLINE_WIDTH = 340;

type TargetRowProps = { target: Target; reachability: Reachability; onPress: () => void };

export function TargetRow({ target, reachability, onPress }: TargetRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const reachabilityLabel = REACHABILITY_LABELS[reachability];
  const addressText = formatAddressAndRoute(target);

  return (
    <ListRow
      aria-label={`${target.label}, ${reachabilityLabel}, ${addressText}`}
      title={target.label}
      subtitle={isInline ? addressText : `${reachabilityLabel}\n${addressText}`}
      leading={<ReachabilityDot reachability={reachability} />}
      trailing={
        <View style={styles.trailing}>
          {isInline && (
            <Text size="caption" color="textMuted">
              {reachabilityLabel}
            </Text>
          )}
          <Icon icon={ChevronRight} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.xs,
  },
});
