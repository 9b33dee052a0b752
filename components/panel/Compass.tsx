import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { CompassPointer } from '@/components/panel/CompassPointer';
import { CENTERED_VIEW_BOX } from '@/components/panel/RotatingLayer';
import { useTheme } from '@/hooks/useTheme';
import { useVariableReading } from '@/hooks/useVariableReading';
import { NACELLE_DIRECTION, WIND_DIRECTION } from '@/utils/panel/panelLayout';
import { FONT_FAMILY } from '@/utils/theme/tokens';
import { getNumericValue } from '@/utils/variables/variableReading';

const TICKS_PATH =
  'M33 0 H40 M-33 0 H-40 M0 33 V40 M25.5 25.5 L28 28 M-25.5 25.5 L-28 28 M25.5 -25.5 L28 -28 M-25.5 -25.5 L-28 -28';
// The nacelle from above: hub, rotor plane and housing.
const NACELLE_PATH =
  'M0 -19 Q4 -17 4 -13 L21 -11.5 V-10 L4 -9 L5.5 -6 V13 Q5.5 17 2 17 H-2 Q-5.5 17 -5.5 13 V-6 L-4 -9 L-21 -10 V-11.5 L-4 -13 Q-4 -17 0 -19 Z';
// An arrowhead on the dial, at the direction that the wind comes from.
const WIND_PATH = 'M0 -31 L-8.5 -49 L0 -45.5 L8.5 -49 Z';

export function Compass({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const nacelleDirection = useVariableReading(NACELLE_DIRECTION.id);
  const windDirection = useVariableReading(WIND_DIRECTION.id);
  const nacelleDegrees = getNumericValue(nacelleDirection);
  const windDegrees = getNumericValue(windDirection);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={CENTERED_VIEW_BOX}>
        <Circle r={40} fill="none" stroke={colors.textMuted} strokeWidth={2.5} opacity={0.25} />
        <Path d={TICKS_PATH} stroke={colors.textMuted} strokeWidth={1.5} opacity={0.5} />
        <SvgText
          y={-26}
          textAnchor="middle"
          fontSize={12}
          fontFamily={FONT_FAMILY.semibold}
          fill={colors.textMuted}
        >
          N
        </SvgText>
      </Svg>
      {nacelleDegrees !== null && (
        <CompassPointer
          size={size}
          path={NACELLE_PATH}
          color="text"
          directionDegrees={nacelleDegrees}
          isStale={nacelleDirection.isStale}
        />
      )}
      {windDegrees !== null && (
        <CompassPointer
          size={size}
          path={WIND_PATH}
          color="accent"
          directionDegrees={windDegrees}
          isStale={windDirection.isStale}
        />
      )}
    </View>
  );
}
