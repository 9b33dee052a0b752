import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ValueText } from '@/components/ui/ValueText';
import { formatClockTime } from '@/utils/text/formatClockTime';
import { SPACING } from '@/utils/theme/tokens';
import { appendUnit } from '@/utils/variables/formatValue';
import { describeTurbine } from '@/utils/writes/writeLogRows';
import type { WriteRequest } from '@/utils/writes/writeLogStore';
import { getWriteResultText } from '@/utils/writes/writeText';

const RESULT_ICONS = { success: Check, warning: TriangleAlert, danger: Ban };

type WriteLogEntryProps = { entry: WriteRequest; children: ReactNode };

export function WriteLogEntry({ entry, children }: WriteLogEntryProps): ReactElement {
  const { oldValue, newValue, unit } = entry;
  const { tone, label, detail } = getWriteResultText(entry);
  const timeText = formatClockTime(Date.parse(entry.sentAt));
  const turbineText = `${entry.targetLabel} · ${describeTurbine(entry)}`;
  const changeText = `from ${oldValue} to ${appendUnit(newValue, unit)}`;
  const labelParts = [entry.itemName, changeText, label, timeText, turbineText, detail];
  const isSuccess = tone === 'success';

  return (
    <Card isPadded>
      <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.summary}>
        <View style={[styles.row, styles.spread]}>
          <Text weight="medium" style={styles.itemName}>
            {entry.itemName}
          </Text>
          <Text size="caption" color="textMuted">
            {timeText}
          </Text>
        </View>
        <View style={[styles.row, styles.spread]}>
          <View style={styles.row}>
            <ValueText value={oldValue} unit="" size="title" color="textMuted" />
            <Icon icon={ArrowRight} size={18} />
            <ValueText
              value={newValue}
              unit={unit}
              size="title"
              color={isSuccess ? 'text' : 'textMuted'}
            />
          </View>
          <Badge label={label} tone={tone} icon={RESULT_ICONS[tone]} />
        </View>
        {detail !== '' && (
          <Text size="caption" color={isSuccess ? 'textMuted' : tone}>
            {detail}
          </Text>
        )}
        <Text size="caption" color="textMuted">
          {turbineText}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  spread: { justifyContent: 'space-between' },
  itemName: { flex: 1 },
});
