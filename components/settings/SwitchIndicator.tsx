import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { LIGHT_THEME } from '@/utils/theme/tokens';

/** Display only: a switch is too small for a gloved thumb, so its whole row is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.textMuted, true: colors.accent }}
        // Android's thumb overhangs the track, so a dark one would vanish against a dark card.
        thumbColor={LIGHT_THEME.colors.surfaceMuted}
        ios_backgroundColor={colors.textMuted}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
