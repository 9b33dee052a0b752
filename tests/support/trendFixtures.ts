import { ACTIVE_POWER } from '@/utils/panel/panelLayout';
import { createTrendFrame } from '@/utils/trends/trendFrame';
import { createSeries, recordReading } from '@/utils/trends/trendSeries';

export const START_TIME_MS = Date.UTC(2027, 0, 7, 14, 0, 0);

export function createPowerDefinition(overrides = {}) {
  return { ...ACTIVE_POWER, ...overrides };
}

export function createLiveReading(value) {
  return { value, isStale: false, ageSeconds: null };
}

/** One sample each second from `START_TIME_MS`. A null value is a gap. */
export function createTestSeries(values, definitionOverrides = {}) {
  return values.reduce(
    (series, value, index) =>
      recordReading(series, createLiveReading(value), START_TIME_MS + index * 1000),
    createSeries(createPowerDefinition(definitionOverrides), 0),
  );
}

export function createTestFrame(series, { endSeconds = 60, windowMinutes = 1, markers = [] } = {}) {
  const snapshot = { series, markers, endTimeMs: START_TIME_MS + endSeconds * 1000 };
  return createTrendFrame(snapshot, windowMinutes, 300);
}

export function createTestMarker(overrides = {}) {
  return {
    timeMs: START_TIME_MS,
    itemName: 'Active power limit',
    oldValueText: '2050',
    newValueText: '1500',
    unit: 'kW',
    isConfirmed: true,
    ...overrides,
  };
}
