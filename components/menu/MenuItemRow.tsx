import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AddTrendButton } from '@/components/menu/AddTrendButton';
import { ReadingText } from '@/components/session/ReadingText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSessionStatus } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { useVariableReading } from '@/hooks/useVariableReading';
import type { MenuItem } from '@/utils/menu/menu';
import { getMenuPath } from '@/utils/menu/searchMenu';
import { SPACING, TOUCH_SIZE } from '@/utils/theme/tokens';
import { describeReading } from '@/utils/variables/describeReading';
import { getReadOnlyReason } from '@/utils/writes/writePermission';
import { RESTRICTION_TEXTS } from '@/utils/writes/writeText';

/** A value that leaves the name less width than this moves to its own line. */
const MIN_NAME_WIDTH = 96;

type MenuItemRowProps = {
  item: MenuItem;
  shouldShowPath: boolean;
  onEdit: (item: MenuItem) => void;
};

export const MenuItemRow = memo(function MenuItemRow({
  item,
  shouldShowPath,
  onEdit,
}: MenuItemRowProps): ReactElement {
  const { name, definition } = item;
  const { showToast } = useToast();
  const { fontScale } = useWindowDimensions();
  const reading = useVariableReading(definition.id);
  const readOnlyReason = useSessionStatus((status) => getReadOnlyReason(definition, status));
  const isReadOnly = readOnlyReason !== null;
  const path = shouldShowPath ? getMenuPath(item) : '';
  const labelParts = [name, describeReading(reading, definition), isReadOnly && 'read-only', path];

  function openItem(): void {
    if (readOnlyReason) showToast({ tone: 'accent', ...RESTRICTION_TEXTS[readOnlyReason] });
    else onEdit(item);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={isReadOnly ? undefined : 'Changes the value'}
        onPress={openItem}
        style={styles.item}
      >
        <View style={styles.content}>
          <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <Text weight="medium">{name}</Text>
            {path !== '' && (
              <Text size="caption" color="textMuted">
                {path}
              </Text>
            )}
          </View>
          <ReadingText reading={reading} definition={definition} />
        </View>
        <View testID={isReadOnly ? 'lock-icon' : 'edit-icon'}>
          <Icon
            icon={isReadOnly ? Lock : Pencil}
            size={18}
            color={isReadOnly ? 'textMuted' : 'accent'}
          />
        </View>
      </Touchable>
      <AddTrendButton item={item} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE.row,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
