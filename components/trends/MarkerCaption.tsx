import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FONT_SIZE, SPACING } from '@/utils/theme/tokens';
import { findNearestMarker, formatMarker, type WriteMarker } from '@/utils/trends/writeMarker';

type MarkerCaptionProps = { markers: WriteMarker[]; timeMs: number };

/** Describes the marker nearest to `timeMs`. */
export function MarkerCaption({ markers, timeMs }: MarkerCaptionProps): ReactElement | null {
  const marker = findNearestMarker(markers, timeMs);
  if (!marker) return null;

  return (
    <View accessible style={styles.row}>
      <Icon icon={Pencil} size={FONT_SIZE.caption} color="warning" />
      <Text size="caption" weight="medium" color="warning" style={styles.description}>
        {formatMarker(marker)}
      </Text>
      {markers.length > 1 && (
        <Text
          size="caption"
          color="textMuted"
        >{`${markers.indexOf(marker) + 1} of ${markers.length}`}</Text>
      )}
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
