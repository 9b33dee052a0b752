import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleAge } from '@/components/session/StaleAge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ValueText } from '@/components/ui/ValueText';
import { useTheme } from '@/hooks/useTheme';
import { useVariableReading } from '@/hooks/useVariableReading';
import { formatClockTime } from '@/utils/text/formatClockTime';
import { FONT_SIZE, RADIUS, SPACING } from '@/utils/theme/tokens';
import { getSeriesColor } from '@/utils/trends/seriesColor';
import { getRecordedReading } from '@/utils/trends/trendCursor';
import type { TrendSeries } from '@/utils/trends/trendSeries';
import { describeReading } from '@/utils/variables/describeReading';
import { formatValue } from '@/utils/variables/formatValue';

type LegendRowProps = { series: TrendSeries; cursorTimeMs: number | null; minHeight: number };

export function LegendRow({ series, cursorTimeMs, minHeight }: LegendRowProps): ReactElement {
  const theme = useTheme();
  const { definition } = series;
  const liveReading = useVariableReading(definition.id);
  const hasCursor = cursorTimeMs !== null;
  const reading = hasCursor ? getRecordedReading(series, cursorTimeMs) : liveReading;
  const timeSuffix = hasCursor ? `, at ${formatClockTime(cursorTimeMs)}` : '';
  const accessibleName = `${definition.name}, ${describeReading(reading, definition)}${timeSuffix}`;

  return (
    <View accessible aria-label={accessibleName} style={[styles.row, { minHeight }]}>
      <View style={[styles.dot, { backgroundColor: getSeriesColor(theme, series.colorIndex) }]} />
      <Text size="caption" weight="medium" style={styles.name}>
        {definition.name}
      </Text>
      {reading.ageSeconds !== null && <StaleAge ageSeconds={reading.ageSeconds} />}
      {hasCursor && <Icon icon={History} size={FONT_SIZE.caption} />}
      <View style={styles.value}>
        <ValueText
          value={formatValue(reading.value, definition)}
          unit={definition.unit}
          color={reading.isStale ? 'textMuted' : 'text'}
          align="flex-end"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  name: { flex: 1 },
  value: { maxWidth: '55%' },
});
