import { HALF_TURN_DEGREES, isAngle, type UnitGroup } from '@/utils/trends/unitGroups';
import { formatValue, getFractionDigits } from '@/utils/variables/formatValue';
import { isNumeric, type VariableDefinition } from '@/utils/variables/variable';

const MAX_INTERVAL_COUNT = 6;
const STEP_FACTORS = [1, 2, 3, 4, 5, 10, 20, 30, 40, 50];
const COMPASS_STEP_DEGREES = 90;
// A smaller step relative to the values would be lost to floating-point rounding.
const MIN_RELATIVE_STEP = 1e-9;
// Each level of a discrete axis is near the bottom of its band, because its label is above it.
const LEVEL_OFFSET = 0.15;

export type AxisTick = {
  /** Position along the axis, from 0 to 1. */
  fraction: number;
  label: string;
};

export type ValueAxis = {
  isDiscrete: boolean;
  /** Evenly spaced, from the bottom up. A continuous axis has an odd number of them. */
  ticks: AxisTick[];
  /** Maps a value to its position: 0 at the bottom and 1 at the top. */
  getFraction(value: number): number;
};

/** Creates the axis that contains `values`, which are the drawn values of all series of `group`. */
export function createValueAxis(group: UnitGroup, values: number[]): ValueAxis {
  if (!isNumeric(group.definition)) return createDiscreteAxis(group.definition, values);
  if (values.length === 0) return { isDiscrete: false, ticks: [], getFraction: () => 0 };
  return createContinuousAxis(group, Math.min(...values), Math.max(...values));
}

/** Drops ticks until at most `maxCount` remain. A continuous axis always keeps both ends. */
export function selectTicks(axis: ValueAxis, maxCount: number): AxisTick[] {
  const { ticks } = axis;
  if (ticks.length <= maxCount) return ticks;

  const intervalCount = ticks.length - 1;
  const continuousStride = maxCount >= 3 ? intervalCount / 2 : intervalCount;
  const stride = axis.isDiscrete ? Math.ceil(ticks.length / maxCount) : continuousStride;
  return ticks.filter((_, index) => index % stride === 0);
}

/** Enum values are codes, not magnitudes, so the values that occur are spaced evenly. */
function createDiscreteAxis(definition: VariableDefinition, values: number[]): ValueAxis {
  const isBoolean = definition.type === 'bool';
  const levels = isBoolean ? [0, 1] : [...new Set(values)].sort((first, second) => first - second);
  const getFraction = (value: number) => (levels.indexOf(value) + LEVEL_OFFSET) / levels.length;
  const ticks = levels.map((level) => ({
    fraction: getFraction(level),
    label: formatValue(level, definition),
  }));
  return { isDiscrete: true, ticks, getFraction };
}

function createContinuousAxis(group: UnitGroup, min: number, max: number): ValueAxis {
  const step = chooseStep(group, min, max);
  const intervalCount = countIntervals(min, max, step);
  // A constant series is centred, except at 0, where that would suggest negative values.
  const isCentered = min === max && min !== 0;
  const firstMultiple = isCentered ? Math.round(min / step) - 1 : Math.floor(min / step);

  const tickDefinition: VariableDefinition = { ...group.definition, type: 'float', step };
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) => ({
    fraction: index / intervalCount,
    label: formatValue((firstMultiple + index) * step, tickDefinition),
  }));
  return {
    isDiscrete: false,
    ticks,
    getFraction: (value) => (value / step - firstMultiple) / intervalCount,
  };
}

function chooseStep(group: UnitGroup, min: number, max: number): number {
  const span = max - min;
  if (isAngle(group.definition) && span > HALF_TURN_DEGREES && span <= 2 * HALF_TURN_DEGREES) {
    return COMPASS_STEP_DEGREES;
  }

  // A step below the displayed resolution would magnify noise that the readout cannot show.
  const digitCounts = group.series.map(({ definition }) => getFractionDigits(definition));
  const minStep = Math.max(
    max / MAX_INTERVAL_COUNT - min / MAX_INTERVAL_COUNT,
    1 / 10 ** Math.max(...digitCounts),
    Math.abs(max) * MIN_RELATIVE_STEP,
  );
  const magnitude = Number(`1e${Math.floor(Math.log10(minStep))}`);
  const getAxisSpan = (step: number) => step * countIntervals(min, max, step);
  const [tightestStep = minStep] = STEP_FACTORS.map((factor) => factor * magnitude)
    .filter((step) => countIntervals(min, max, step) <= MAX_INTERVAL_COUNT)
    .sort((first, second) => getAxisSpan(first) - getAxisSpan(second) || first - second);
  return tightestStep;
}

/** Always even, so that a low plot can label just the ends and the middle. */
function countIntervals(min: number, max: number, step: number): number {
  const intervalCount = Math.ceil(max / step) - Math.floor(min / step);
  return Math.max(2, intervalCount + (intervalCount % 2));
}
