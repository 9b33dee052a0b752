import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { useTrendColor } from '@/hooks/useTrendSelection';
import type { MenuItem } from '@/utils/menu/menu';
import { getMenuPath } from '@/utils/menu/searchMenu';
import { SPACING } from '@/utils/theme/tokens';
import { isPanelItem } from '@/utils/trends/variableChoices';

type VariableChoiceRowProps = { item: MenuItem; isLimitReached: boolean };

export function VariableChoiceRow({ item, isLimitReached }: VariableChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const { trendStore } = useSession();
  const { name, definition } = item;
  const seriesColor = useTrendColor(definition.id);
  const isChecked = seriesColor !== null;
  const location = isPanelItem(item) ? 'Panel' : getMenuPath(item);

  function toggleSeries(): void {
    if (isChecked) trendStore.removeSeries(definition.id);
    else trendStore.addSeries({ ...definition, name });
  }

  const checkboxColors = isChecked
    ? { backgroundColor: seriesColor, borderColor: seriesColor }
    : { borderColor: colors.textMuted };
  return (
    <ListRow
      role="checkbox"
      aria-label={`${name}, ${location}`}
      aria-checked={isChecked}
      disabled={isLimitReached && !isChecked}
      title={name}
      subtitle={location}
      leading={
        <View style={[styles.checkbox, checkboxColors]}>
          {isChecked && <Icon icon={Check} size={SPACING.lg} color="onAccent" />}
        </View>
      }
      trailing={
        <Text size="caption" color="textMuted">
          {definition.unit}
        </Text>
      }
      onPress={toggleSeries}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: SPACING.xl,
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: SPACING.sm,
  },
});
