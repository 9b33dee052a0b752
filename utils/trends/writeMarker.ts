import { appendUnit } from '@/utils/variables/formatValue';

export type WriteMarker = {
  /** Phone clock. */
  timeMs: number;
  itemName: string;
  oldValueText: string;
  newValueText: string;
  unit: string;
  /** False if it is unknown whether the controller applied the write. */
  isConfirmed: boolean;
};

export function formatMarker(marker: WriteMarker): string {
  const { itemName, oldValueText, newValueText, unit, isConfirmed } = marker;
  const change = `${itemName} ${oldValueText} → ${appendUnit(newValueText, unit)}`;
  return isConfirmed ? change : `Not confirmed: ${change}`;
}

export function findNearestMarker(
  markers: readonly WriteMarker[],
  timeMs: number,
): WriteMarker | undefined {
  const getDistanceMs = (marker: WriteMarker) => Math.abs(marker.timeMs - timeMs);
  return [...markers].sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}
