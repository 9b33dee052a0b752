import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/utils/theme/tokens';

type RadioRowProps = {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
};

export function RadioRow({ title, subtitle, isSelected, onSelect }: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const frameStyle = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.accentSurface }
    : { borderColor: colors.surfaceMuted };
  return (
    <View style={[styles.frame, frameStyle]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={title}
        subtitle={subtitle}
        leading={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'accent' : 'textMuted'}
          />
        }
        onPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.card },
});
