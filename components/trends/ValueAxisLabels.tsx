import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';
import { createYScale, getVisibleTicks, type ChartLayout } from '@/utils/trends/chartLayout';
import type { Subplot } from '@/utils/trends/trendFrame';

type ValueAxisLabelsProps = { subplot: Subplot; layout: ChartLayout };

/** Native text instead of Skia text, so that it follows the system's font scale. */
export const ValueAxisLabels = memo(function ValueAxisLabels({
  subplot,
  layout,
}: ValueAxisLabelsProps): ReactElement {
  const { labelHeight, plotLeft, plotWidth } = layout;
  const getY = createYScale(layout, subplot);

  return (
    <>
      {getVisibleTicks(layout, subplot).map(({ fraction, label }) => {
        const y = getY(fraction);
        const placement = subplot.axis.isDiscrete
          ? { top: y - labelHeight, left: plotLeft, width: plotWidth }
          : [styles.number, { top: y - labelHeight / 2, width: plotLeft - SPACING.xs }];
        return (
          <Text
            key={fraction}
            size="caption"
            color="textMuted"
            numberOfLines={1}
            style={[styles.label, placement]}
          >
            {label}
          </Text>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  number: { left: 0, textAlign: 'right' },
});
