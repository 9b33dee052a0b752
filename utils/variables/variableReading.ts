import type { VariableSample, VariableValue } from '@/utils/variables/variable';

export const STALE_THRESHOLD_MS = 5000;

/** What a screen shows for one variable. */
export type VariableReading = {
  /** Null if the variable has bad quality, was omitted or has not been read yet. */
  value: VariableValue | null;
  isStale: boolean;
  /** Null unless `isStale`, so that a live reading changes only with its value. */
  ageSeconds: number | null;
};

export const MISSING_READING: VariableReading = { value: null, isStale: false, ageSeconds: null };

/** The staleness rule for the panel, the menu, the edit sheet and the trends. */
export function createReading(sample: VariableSample, ageMs: number): VariableReading {
  if (sample.value === null) return MISSING_READING;
  const isStale = sample.quality === 'stale' || ageMs > STALE_THRESHOLD_MS;
  return { value: sample.value, isStale, ageSeconds: isStale ? Math.floor(ageMs / 1000) : null };
}

export function isLive({ value, isStale }: VariableReading): boolean {
  return value !== null && !isStale;
}

export function isSameReading(first: VariableReading, second: VariableReading): boolean {
  return first.value === second.value && first.ageSeconds === second.ageSeconds;
}

export function getNumericValue(reading: VariableReading): number | null {
  return typeof reading.value === 'number' ? reading.value : null;
}

export function getLiveNumber(reading: VariableReading): number | null {
  return reading.isStale ? null : getNumericValue(reading);
}

/** Null if none of `readings` is stale. */
export function getOldestAgeSeconds(readings: VariableReading[]): number | null {
  const agesSeconds = readings.flatMap((reading) => reading.ageSeconds ?? []);
  return agesSeconds.length > 0 ? Math.max(...agesSeconds) : null;
}
