import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';
import type { ChartLayout } from '@/utils/trends/chartLayout';
import { createTimeTicks, type TimeRange } from '@/utils/trends/timeAxis';

const LABEL_LENGTH = 'HH:mm:ss'.length;

type TimeAxisLabelsProps = { timeRange: TimeRange; layout: ChartLayout };

export const TimeAxisLabels = memo(function TimeAxisLabels({
  timeRange,
  layout,
}: TimeAxisLabelsProps): ReactElement {
  const { digitWidth, labelHeight, plotLeft, plotWidth } = layout;
  const width = LABEL_LENGTH * digitWidth;
  const labels = createTimeTicks(timeRange, plotWidth / (width + SPACING.md))
    .map(({ fraction, label }) => ({ label, left: plotLeft + fraction * plotWidth - width / 2 }))
    .filter(({ left }) => left + width <= plotLeft + plotWidth + SPACING.md);

  return (
    <View aria-hidden style={[styles.axis, { height: labelHeight }]}>
      {labels.map(({ label, left }) => (
        <Text key={label} size="caption" color="textMuted" style={[styles.label, { left, width }]}>
          {label}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { marginHorizontal: SPACING.md, marginBottom: SPACING.xs },
  label: { position: 'absolute', textAlign: 'center' },
});
