import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaleAge } from '@/components/session/StaleAge';
import { Text } from '@/components/ui/Text';
import { ValueText } from '@/components/ui/ValueText';
import { useVariableReading } from '@/hooks/useVariableReading';
import { formatYawError } from '@/utils/panel/directions';
import {
  ACTIVE_POWER,
  NACELLE_DIRECTION,
  WIND_DIRECTION,
  WIND_SPEED,
} from '@/utils/panel/panelLayout';
import { SPACING, type ColorName } from '@/utils/theme/tokens';
import { formatValue } from '@/utils/variables/formatValue';
import { getOldestAgeSeconds, type VariableReading } from '@/utils/variables/variableReading';

function getTextColor(...readings: VariableReading[]): ColorName {
  return readings.some((reading) => reading.isStale) ? 'textMuted' : 'text';
}

export function ProcessFigures(): ReactElement {
  const power = useVariableReading(ACTIVE_POWER.id);
  const windSpeed = useVariableReading(WIND_SPEED.id);
  const nacelleDirection = useVariableReading(NACELLE_DIRECTION.id);
  const windDirection = useVariableReading(WIND_DIRECTION.id);
  const ageSeconds = getOldestAgeSeconds([power, windSpeed, nacelleDirection, windDirection]);

  return (
    <View accessible style={styles.figures}>
      <ValueText
        value={formatValue(power.value, ACTIVE_POWER)}
        unit={ACTIVE_POWER.unit}
        size="hero"
        color={getTextColor(power)}
      />
      <Text size="caption" color={getTextColor(windSpeed)}>
        Wind {formatValue(windSpeed.value, WIND_SPEED)} {WIND_SPEED.unit}
      </Text>
      <Text size="caption" color={getTextColor(nacelleDirection, windDirection)}>
        Yaw error {formatYawError(nacelleDirection, windDirection)}
      </Text>
      {ageSeconds !== null && <StaleAge ageSeconds={ageSeconds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the graphics in place when the number of digits changes.
  figures: { flexShrink: 1, minWidth: 112, padding: SPACING.xs },
});
