import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TrendChart } from '@/components/trends/TrendChart';
import {
  PauseButton,
  ShareButton,
  VariablesButton,
  WindowSelector,
} from '@/components/trends/TrendControls';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING } from '@/utils/theme/tokens';

// Sizes at a font scale of 1.
const WINDOW_SELECTOR_WIDTH = 210;
const MIN_WIDTH_FOR_PAUSE_LABEL = 360;
const MIN_HEIGHT_FOR_BOTTOM_ROW = 700;

type TrendViewProps = { onChooseVariables: () => void };

/**
 * The chart with two rows of controls, one row on a short screen, or none in landscape. The chart's
 * key keeps it mounted, with its cursor, when the arrangement changes.
 */
export function TrendView({ onChooseVariables }: TrendViewProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();

  if (width > height) {
    const selectorWidth = hasLargeText ? 'auto' : WINDOW_SELECTOR_WIDTH * fontScale;
    const controls = (
      <View style={styles.landscapeControls}>
        <View style={[styles.shrinking, { width: selectorWidth }]}>
          <WindowSelector />
        </View>
        <PauseButton />
        <VariablesButton onPress={onChooseVariables} />
        <ShareButton />
      </View>
    );
    return (
      <View style={styles.compactView}>
        <TrendChart key="chart" controls={controls} />
      </View>
    );
  }

  if (height < MIN_HEIGHT_FOR_BOTTOM_ROW * fontScale) {
    return (
      <View style={styles.compactView}>
        <View style={styles.compactRow}>
          <View style={styles.filling}>
            <WindowSelector />
          </View>
          <PauseButton />
          <VariablesButton onPress={onChooseVariables} />
        </View>
        <TrendChart key="chart" controls={<ShareButton />} />
      </View>
    );
  }

  return (
    <View style={styles.view}>
      <View style={styles.row}>
        <View style={styles.filling}>
          <WindowSelector />
        </View>
        <PauseButton hasLabel={width >= MIN_WIDTH_FOR_PAUSE_LABEL * fontScale} />
      </View>
      <TrendChart key="chart" />
      <View style={styles.row}>
        <View style={styles.filling}>
          <VariablesButton hasLabel onPress={onChooseVariables} />
        </View>
        <ShareButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  compactView: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  compactRow: { flexDirection: 'row', gap: SPACING.xs },
  landscapeControls: {
    flexDirection: 'row',
    maxWidth: '66%',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
