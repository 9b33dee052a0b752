import { getNumericValue, type VariableReading } from '@/utils/variables/variableReading';
import { MISSING_VALUE_TEXT } from '@/utils/variables/formatValue';

/** The shortest rotation between two directions, from -180 up to 180. Clockwise is positive. */
export function getAngleDifference(fromDegrees: number, toDegrees: number): number {
  const differenceDegrees = toDegrees - fromDegrees;
  return differenceDegrees - 360 * Math.round(differenceDegrees / 360);
}

/** Positive when the wind comes from the right of the nacelle's direction. */
export function formatYawError(
  nacelleDirection: VariableReading,
  windDirection: VariableReading,
): string {
  const nacelleDegrees = getNumericValue(nacelleDirection);
  const windDegrees = getNumericValue(windDirection);
  if (nacelleDegrees === null || windDegrees === null) return MISSING_VALUE_TEXT;
  // Rounding first makes the result agree with the two direction tiles.
  const errorDegrees = getAngleDifference(Math.round(nacelleDegrees), Math.round(windDegrees));
  return `${errorDegrees > 0 ? '+' : ''}${errorDegrees}°`;
}
