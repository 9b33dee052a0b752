import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RotatingLayer } from '@/components/panel/RotatingLayer';
import { useRotorRotation } from '@/hooks/useRotorRotation';
import { useTheme } from '@/hooks/useTheme';
import { useVariableReading } from '@/hooks/useVariableReading';
import { ROTOR_SPEED } from '@/utils/panel/panelLayout';
import { SPACING } from '@/utils/theme/tokens';
import { getLiveNumber } from '@/utils/variables/variableReading';

const BLADE_ANGLES_DEGREES = [15, 135, 255];
const BLADE_PATH = 'M-1.8 -3 L-2.2 -14 L-0.9 -48 Q0 -50.5 0.9 -48 L5.6 -16 Q6 -10 1.8 -3 Z';
const TOWER_PATH = 'M-2 0 H2 L4.6 85 H-4.6 Z';
const TOWER_VIEW_BOX = '-50 -50 100 135';
const HEIGHT_RATIO = 1.35;

export function Rotor({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const speedRpm = getLiveNumber(useVariableReading(ROTOR_SPEED.id));
  const angleDegrees = useRotorRotation(speedRpm ?? 0);
  const isLive = speedRpm !== null;

  return (
    <View aria-hidden style={styles.turbine}>
      <Svg width={size} height={size * HEIGHT_RATIO} viewBox={TOWER_VIEW_BOX}>
        <Path d={TOWER_PATH} fill={colors.textMuted} opacity={0.45} />
      </Svg>
      <RotatingLayer testID="rotor" size={size} angleDegrees={angleDegrees}>
        {BLADE_ANGLES_DEGREES.map((bladeAngle) => (
          <Path
            key={bladeAngle}
            d={BLADE_PATH}
            transform={`rotate(${bladeAngle})`}
            fill={isLive ? colors.accent : colors.textMuted}
          />
        ))}
        <Circle r={4.4} fill={isLive ? colors.text : colors.textMuted} />
      </RotatingLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  turbine: { alignSelf: 'flex-end', marginTop: SPACING.sm },
});
