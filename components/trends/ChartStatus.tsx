import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { TrendCursor } from '@/hooks/useTrendCursor';
import { formatClockTime } from '@/utils/text/formatClockTime';
import { SPACING, TOUCH_SIZE } from '@/utils/theme/tokens';

/** The cursor time and its padding, at a font scale of 1. */
const MIN_TEXT_WIDTH = 84;
const CURSOR_BUTTONS_WIDTH = 3 * TOUCH_SIZE.minimum;

type ChartStatusProps = { cursor: TrendCursor; pausedAtMs: number | null };

function getStatusText(cursorTimeMs: number | null, pausedAtMs: number | null) {
  if (cursorTimeMs !== null) {
    return { title: formatClockTime(cursorTimeMs), detail: 'Recorded values' };
  }
  if (pausedAtMs !== null) {
    return {
      title: `Paused at ${formatClockTime(pausedAtMs)}`,
      detail: 'Only the numbers keep updating',
    };
  }
  return { title: 'Latest values', detail: 'Drag to read earlier ones' };
}

/** Says which moment the lines and the legend show, and has a button for each cursor gesture. */
export function ChartStatus({ cursor, pausedAtMs }: ChartStatusProps): ReactElement {
  const { title, detail } = getStatusText(cursor.timeMs, pausedAtMs);
  const isPaused = pausedAtMs !== null;
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const [width, setWidth] = useState(Infinity);
  const hasRoomForStepButtons = width >= MIN_TEXT_WIDTH * fontScale + CURSOR_BUTTONS_WIDTH;

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View accessible style={styles.text}>
        <Text
          size={hasLargeText ? 'caption' : 'body'}
          weight="semibold"
          color={isPaused ? 'warning' : 'text'}
        >
          {title}
        </Text>
        {!hasLargeText && (
          <Text size="caption" color={isPaused ? 'warning' : 'textMuted'} numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      {cursor.timeMs !== null && hasRoomForStepButtons && (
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
        </>
      )}
      {cursor.timeMs === null ? (
        <IconButton
          icon={Crosshair}
          label="Show cursor"
          color="textMuted"
          onPress={() => cursor.moveToSample('previous')}
        />
      ) : (
        <IconButton icon={X} label="Hide cursor" onPress={cursor.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  text: { flex: 1 },
});
