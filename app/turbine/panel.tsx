import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActiveAlarms } from '@/components/panel/ActiveAlarms';
import { ProcessOverview } from '@/components/panel/ProcessOverview';
import { TileGroups } from '@/components/panel/TileGroups';
import { PANEL_GROUPS } from '@/utils/panel/panelLayout';
import { SPACING } from '@/utils/theme/tokens';

const TWO_COLUMN_MIN_WIDTH = 780;
const FIRST_COLUMN_GROUP_COUNT = 2;

export default function PanelRoute(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH * fontScale;
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={hasTwoColumns ? styles.twoColumns : styles.column}>
        <View style={columnStyle}>
          <ProcessOverview />
          <ActiveAlarms />
          <TileGroups groups={PANEL_GROUPS.slice(0, FIRST_COLUMN_GROUP_COUNT)} />
        </View>
        <View style={columnStyle}>
          <TileGroups groups={PANEL_GROUPS.slice(FIRST_COLUMN_GROUP_COUNT)} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  twoColumns: { flexDirection: 'row', gap: SPACING.lg },
  column: { gap: SPACING.sm },
  halfWidth: { flex: 1 },
});
