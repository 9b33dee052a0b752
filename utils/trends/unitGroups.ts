import type { TrendSeries } from '@/utils/trends/trendSeries';
import { isNumeric, type VariableDefinition } from '@/utils/variables/variable';

const ANGLE_UNITS = ['°', 'deg'];

export const HALF_TURN_DEGREES = 180;

/** The series that share one subplot and one value axis. */
export type UnitGroup = {
  key: string;
  /** The definition of the first series. All series of the group have its unit. */
  definition: VariableDefinition;
  series: TrendSeries[];
};

export function isAngle({ unit }: VariableDefinition): boolean {
  return ANGLE_UNITS.includes(unit);
}

/** An enum, a boolean and a variable without a unit each get a group of their own. */
export function groupSeriesByUnit(allSeries: readonly TrendSeries[]): UnitGroup[] {
  const groupsByKey = new Map<string, UnitGroup>();
  for (const series of allSeries) {
    const { definition } = series;
    const hasOwnAxis = definition.unit === '' || !isNumeric(definition);
    const key = hasOwnAxis ? `variable:${definition.id}` : `unit:${definition.unit}`;
    const group = groupsByKey.get(key);
    if (group) group.series.push(series);
    else groupsByKey.set(key, { key, definition, series: [series] });
  }
  return [...groupsByKey.values()];
}
