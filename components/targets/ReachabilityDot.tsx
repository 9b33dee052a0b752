import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Reachability } from '@/utils/reachability/reachability';
import { RADIUS, SPACING, type ColorName } from '@/utils/theme/tokens';

const DOT_COLORS: Record<Reachability, { border: ColorName; fill: ColorName }> = {
  checking: { border: 'surfaceMuted', fill: 'surfaceMuted' },
  reachable: { border: 'success', fill: 'success' },
  noResponse: { border: 'textMuted', fill: 'surface' },
  notController: { border: 'warning', fill: 'warning' },
  unconfirmedHost: { border: 'warning', fill: 'surface' },
};

export function ReachabilityDot({ reachability }: { reachability: Reachability }): ReactElement {
  const { colors } = useTheme();
  const { border, fill } = DOT_COLORS[reachability];
  return (
    <View style={[styles.dot, { borderColor: colors[border], backgroundColor: colors[fill] }]} />
  );
}

const styles = StyleSheet.create({
  // With its margin the dot is as wide as the spinner that replaces it.
  dot: { width: 12, height: 12, margin: SPACING.xs, borderWidth: 2, borderRadius: RADIUS.pill },
});
