import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { TrendCursor } from '@/hooks/useTrendCursor';
import { SPACING } from '@/utils/theme/tokens';
import { formatClockTime } from '@/utils/trends/timeAxis';

type ChartStatusProps = { cursor: TrendCursor; pausedAtMs: number | null };

function getStatusText(cursorTimeMs: number | null, pausedAtMs: number | null) {
  if (cursorTimeMs !== null) {
    const detail = pausedAtMs === null ? 'Recorded values' : 'Recorded · Paused';
    return { title: formatClockTime(cursorTimeMs), detail };
  }
  if (pausedAtMs !== null) {
    return {
      title: `Paused at ${formatClockTime(pausedAtMs)}`,
      detail: 'Only the numbers keep updating',
    };
  }
  return { title: 'Latest values', detail: 'Drag the chart to read earlier ones' };
}

/** Says which moment the lines and the legend show, and has a button for each cursor gesture. */
export function ChartStatus({ cursor, pausedAtMs }: ChartStatusProps): ReactElement {
  const { title, detail } = getStatusText(cursor.timeMs, pausedAtMs);
  const isPaused = pausedAtMs !== null;

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <Text
          weight="semibold"
          color={isPaused ? 'warning' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
        <Text
          size="caption"
          color={isPaused ? 'warning' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {detail}
        </Text>
      </View>
      {cursor.timeMs === null ? (
        <IconButton
          icon={Crosshair}
          label="Show cursor"
          color="textMuted"
          onPress={() => cursor.moveToSample('previous')}
        />
      ) : (
        <>
          <IconButton
            icon={ChevronLeft}
            label="Previous sample"
            onPress={() => cursor.moveToSample('previous')}
          />
          <IconButton
            icon={ChevronRight}
            label="Next sample"
            onPress={() => cursor.moveToSample('next')}
          />
          <IconButton icon={X} label="Hide cursor" onPress={cursor.clear} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  text: { flex: 1 },
});
