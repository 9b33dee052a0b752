import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getApplicationIcon } from '@/components/menu/applicationIcon';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/utils/text/formatCount';
import type { MenuGroup } from '@/utils/menu/menu';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

type ApplicationCardProps = { group: MenuGroup; onOpen: (group: MenuGroup) => void };

export const ApplicationCard = memo(function ApplicationCard({
  group,
  onOpen,
}: ApplicationCardProps): ReactElement {
  const { colors } = useTheme();
  const countText = formatCount(group.itemCount, 'item');
  return (
    <Touchable
      aria-label={`${group.name}, ${countText}`}
      onPress={() => onOpen(group)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.iconRow}>
        <IconTile icon={getApplicationIcon(group)} iconSize={24} />
        <Icon icon={ChevronRight} />
      </View>
      <Text weight="semibold">{group.name}</Text>
      <Text size="caption" color="textMuted">
        {countText}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.card },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
  },
});
