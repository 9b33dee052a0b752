import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useAddTrend, useTrendColor } from '@/hooks/useTrendSelection';
import type { MenuItem } from '@/utils/menu/menu';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

/** Filled with the colour of the item's series once the item is trended. */
export const AddTrendButton = memo(function AddTrendButton({
  item,
}: {
  item: MenuItem;
}): ReactElement {
  const { colors } = useTheme();
  const addTrend = useAddTrend();
  const trendColor = useTrendColor(item.definition.id);
  return (
    <Touchable
      aria-label={trendColor ? `${item.name} is in Trends` : `Add ${item.name} to Trends`}
      onPress={() => addTrend({ ...item.definition, name: item.name })}
      style={styles.button}
    >
      <View style={[styles.iconFrame, { backgroundColor: trendColor ?? colors.background }]}>
        <Icon icon={ChartLine} size={16} color={trendColor ? 'onAccent' : 'textMuted'} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingRight: SPACING.xs },
  iconFrame: { padding: SPACING.sm, borderRadius: RADIUS.field },
});
