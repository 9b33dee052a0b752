import { createStore } from 'zustand/vanilla';

import type { Connection, PollEvent } from '@/utils/session/connection';
import type { ReadonlyStore } from '@/utils/stores/readonlyStore';
import {
  createSeries,
  recordGap,
  recordReading,
  type TrendSeries,
} from '@/utils/trends/trendSeries';
import type { WriteMarker } from '@/utils/trends/writeMarker';
import type { VariableDefinition } from '@/utils/variables/variable';

export const MAX_SERIES_COUNT = 8;
export const MAX_MARKER_COUNT = 200;
export const WINDOW_OPTIONS_MINUTES = [1, 5, 15] as const;

// A smaller change can be a delay between the readings of the two clocks.
const MIN_CLOCK_CHANGE_MS = 200;

/** What the chart shows at one instant. */
export type TrendSnapshot = {
  series: readonly TrendSeries[];
  markers: readonly WriteMarker[];
  /** Right edge of the time axis, on the phone's clock. */
  endTimeMs: number;
};

export type TrendState = {
  series: readonly TrendSeries[];
  markers: readonly WriteMarker[];
  windowMinutes: number;
  /** Null unless paused. It always has the same variables as `series`. */
  pausedSnapshot: TrendSnapshot | null;
};

export type TrendStore = ReadonlyStore<TrendState> & {
  addSeries(definition: VariableDefinition): 'added' | 'alreadyAdded' | 'limitReached';
  removeSeries(variableId: string): void;
  addMarker(marker: WriteMarker): void;
  setWindow(windowMinutes: number): void;
  pauseChart(): void;
  resumeChart(): void;
  /**
   * If the phone's clock was set back, shifts all recorded times with it. A forward change stays a
   * gap, because it is indistinguishable from sleep, during which `performance.now` stops.
   */
  synchronizeClock(): void;
};

/** Records each poll of `connection`, whether or not the chart is visible or paused. */
export function createTrendStore(
  connection: Pick<Connection, 'subscribeVariables' | 'addPollListener'>,
): TrendStore {
  const { setState, ...store } = createStore<TrendState>(() => ({
    series: [],
    markers: [],
    windowMinutes: 1,
    pausedSnapshot: null,
  }));
  const unsubscribeById = new Map<string, () => void>();
  let clockOffsetMs = Date.now() - performance.now();

  function synchronizeClock(): void {
    const changeMs = Math.round(Date.now() - performance.now() - clockOffsetMs);
    clockOffsetMs += changeMs;
    if (changeMs <= -MIN_CLOCK_CHANGE_MS) setState((state) => shiftState(state, changeMs));
  }

  connection.addPollListener((event) => {
    synchronizeClock();
    setState((state) => ({ series: state.series.map((series) => applyPollEvent(series, event)) }));
  });

  function updateSelection(update: (series: readonly TrendSeries[]) => TrendSeries[]): void {
    setState(({ series, pausedSnapshot }) => ({
      series: update(series),
      pausedSnapshot: pausedSnapshot && {
        ...pausedSnapshot,
        series: update(pausedSnapshot.series),
      },
    }));
  }

  return {
    ...store,
    synchronizeClock,
    addSeries(definition) {
      if (unsubscribeById.has(definition.id)) return 'alreadyAdded';
      if (unsubscribeById.size >= MAX_SERIES_COUNT) return 'limitReached';

      const newSeries = createSeries(definition, findFreeColorIndex(store.getState().series));
      unsubscribeById.set(definition.id, connection.subscribeVariables([definition.id]));
      updateSelection((series) => [...series, newSeries]);
      return 'added';
    },
    removeSeries(variableId) {
      unsubscribeById.get(variableId)?.();
      unsubscribeById.delete(variableId);
      updateSelection((series) => series.filter(({ definition }) => definition.id !== variableId));
      // The empty tab has no Resume button, so the next series would start paused and blank.
      if (unsubscribeById.size === 0) setState({ pausedSnapshot: null });
    },
    addMarker(marker) {
      synchronizeClock();
      setState(({ markers }) => ({ markers: [...markers, marker].slice(-MAX_MARKER_COUNT) }));
    },
    setWindow(windowMinutes) {
      setState({ windowMinutes });
    },
    pauseChart() {
      synchronizeClock();
      setState(({ series, markers }) => ({
        pausedSnapshot: { series, markers, endTimeMs: Date.now() },
      }));
    },
    resumeChart() {
      setState({ pausedSnapshot: null });
    },
  };
}

function applyPollEvent(series: TrendSeries, event: PollEvent): TrendSeries {
  if (event.type === 'gap') return recordGap(series);
  // A series that was added while the poll was in flight has no reading in it.
  const reading = event.readings.get(series.definition.id);
  return reading ? recordReading(series, reading, event.timeMs) : series;
}

function shiftState(state: TrendState, changeMs: number): TrendState {
  function shiftTime<Entry extends { timeMs: number }>(entry: Entry): Entry {
    return { ...entry, timeMs: entry.timeMs + changeMs };
  }
  function shiftRecords({ series, markers }: TrendState | TrendSnapshot) {
    return {
      series: series.map(({ points, ...fields }) => ({ ...fields, points: points.map(shiftTime) })),
      markers: markers.map(shiftTime),
    };
  }

  const pausedSnapshot = state.pausedSnapshot && {
    ...shiftRecords(state.pausedSnapshot),
    endTimeMs: state.pausedSnapshot.endTimeMs + changeMs,
  };
  return { ...state, ...shiftRecords(state), pausedSnapshot };
}

function findFreeColorIndex(series: readonly TrendSeries[]): number {
  const usedIndexes = new Set(series.map(({ colorIndex }) => colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) colorIndex += 1;
  return colorIndex;
}
