import { useEffect, type ReactElement } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { RotatingLayer } from '@/components/panel/RotatingLayer';
import { useTheme } from '@/hooks/useTheme';
import { getAngleDifference } from '@/utils/panel/directions';
import type { ColorName } from '@/utils/theme/tokens';

const ROTATION_DURATION_MS = 600;

type CompassPointerProps = {
  size: number;
  /** The pointer's shape for a direction of 0°. */
  path: string;
  color: ColorName;
  directionDegrees: number;
  isStale: boolean;
};

export function CompassPointer({
  size,
  path,
  color,
  directionDegrees,
  isStale,
}: CompassPointerProps): ReactElement {
  const { colors } = useTheme();
  const angleDegrees = useSharedValue(directionDegrees);

  useEffect(() => {
    const startDegrees = angleDegrees.get();
    const endDegrees = startDegrees + getAngleDifference(startDegrees, directionDegrees);
    // withTiming jumps to endDegrees when the system's reduced motion setting is on.
    angleDegrees.set(
      isStale ? endDegrees : withTiming(endDegrees, { duration: ROTATION_DURATION_MS }),
    );
  }, [angleDegrees, directionDegrees, isStale]);

  return (
    <RotatingLayer size={size} angleDegrees={angleDegrees}>
      <Path d={path} fill={isStale ? colors.textMuted : colors[color]} />
    </RotatingLayer>
  );
}
