import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

const TABS = [
  { routeName: 'panel', label: 'Panel', icon: Gauge },
  { routeName: 'menu', label: 'Menu', icon: ListTree },
  { routeName: 'trends', label: 'Trends', icon: ChartLine },
];

type TurbineTabBarProps = BottomTabBarProps & { isVertical: boolean };

/** Replaces the navigator's tab bar, whose fixed height clips large text. */
export function TurbineTabBar({
  state,
  navigation,
  insets,
  isVertical,
}: TurbineTabBarProps): ReactElement {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.surfaceMuted,
    paddingBottom: insets.bottom,
  };

  const tabs = TABS.map(({ routeName, label, icon }) => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'accent' : 'textMuted';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={[styles.tab, !isVertical && styles.horizontalTab]}
      >
        <View style={[styles.indicator, isSelected && { backgroundColor: colors.accentSurface }]}>
          <Icon icon={icon} size={22} color={color} />
        </View>
        <Text size="caption" weight={isSelected ? 'semibold' : 'regular'} color={color}>
          {label}
        </Text>
      </Touchable>
    );
  });

  return (
    <View role="tablist" style={[isVertical ? styles.vertical : styles.horizontal, barStyle]}>
      {isVertical ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.verticalContent}>
          {tabs}
        </ScrollView>
      ) : (
        tabs
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', borderTopWidth: 1 },
  vertical: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    marginLeft: SPACING.sm,
  },
  verticalContent: { flexGrow: 1 },
  horizontalTab: { flexBasis: 0 },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
