import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FONT_SIZE, SPACING } from '@/utils/theme/tokens';
import { formatClockTime } from '@/utils/trends/timeAxis';
import { findNearestMarker, formatMarker, type WriteMarker } from '@/utils/trends/writeMarker';

type MarkerCaptionProps = { markers: WriteMarker[]; timeMs: number };

/** Describes the marker nearest to `timeMs`. */
export function MarkerCaption({ markers, timeMs }: MarkerCaptionProps): ReactElement | null {
  const marker = findNearestMarker(markers, timeMs);
  if (!marker) return null;

  const position = markers.length > 1 ? ` · ${markers.indexOf(marker) + 1}/${markers.length}` : '';
  return (
    <View accessible style={styles.row}>
      <Icon icon={Pencil} size={FONT_SIZE.caption} color="warning" />
      <Text size="caption" weight="medium" color="warning" style={styles.description}>
        {formatMarker(marker)}
      </Text>
      <Text size="caption" color="textMuted">
        {formatClockTime(marker.timeMs) + position}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  description: { flex: 1 },
});
