import {
  createPowerDefinition,
  createLiveReading,
  createTestMarker,
  START_TIME_MS,
} from '@/tests/support/trendFixtures';
import { createTrendStore, MAX_MARKER_COUNT } from '@/utils/trends/trendStore';
import { takeSnapshot, watchSnapshots } from '@/utils/trends/watchSnapshots';

function createTestStore(variableIds = ['a']) {
  jest.useFakeTimers({ now: START_TIME_MS });
  const subscribedIds = new Set();
  let emitEvent;
  const store = createTrendStore({
    addPollListener(listener) {
      emitEvent = listener;
    },
    subscribeVariables([id]) {
      subscribedIds.add(id);
      return () => subscribedIds.delete(id);
    },
  });
  for (const id of variableIds) store.addSeries(createPowerDefinition({ id }));

  function emitReading(reading) {
    jest.advanceTimersByTime(1000);
    const readings = new Map(variableIds.map((id) => [id, reading]));
    emitEvent({ type: 'readings', timeMs: Date.now(), readings });
  }

  return {
    store,
    subscribedIds,
    emitReading,
    emitGap: () => emitEvent({ type: 'gap', timeMs: Date.now() }),
    emitValues(count) {
      for (let value = 0; value < count; value += 1) emitReading(createLiveReading(value));
    },
    getPoints: () => store.getState().series[0].points,
    getGapFlags: () => store.getState().series[0].points.map(({ isAfterGap }) => isAfterGap),
  };
}

describe('selection', () => {
  test('refuses a ninth series', () => {
    const { store } = createTestStore([...'abcdefgh']);

    expect(store.addSeries(createPowerDefinition({ id: 'i' }))).toBe('limitReached');
    expect(store.getState().series).toHaveLength(8);
  });

  test('keeps the points of a series that is added again', () => {
    const { store, emitValues, getPoints } = createTestStore();
    emitValues(3);

    expect(store.addSeries(createPowerDefinition({ id: 'a' }))).toBe('alreadyAdded');
    expect(getPoints()).toHaveLength(3);
  });

  test('keeps the colour of each series when another is removed', () => {
    const { store } = createTestStore([...'abc']);

    store.removeSeries('a');

    expect(store.getState().series.map(({ colorIndex }) => colorIndex)).toEqual([1, 2]);
  });

  test('gives a new series the first unused colour', () => {
    const { store } = createTestStore([...'abc']);
    store.removeSeries('b');

    store.addSeries(createPowerDefinition({ id: 'd' }));

    expect(store.getState().series.at(-1).colorIndex).toBe(1);
  });

  test('subscribes to a variable only while it is trended', () => {
    const { store, subscribedIds } = createTestStore([...'ab']);

    store.removeSeries('a');

    expect([...subscribedIds]).toEqual(['b']);
  });
});

describe('sampling', () => {
  test('holds only the newest 900 points of 8 series after 8 hours', () => {
    const { store, emitValues } = createTestStore([...'abcdefgh']);

    emitValues(28_800);

    const summaries = store.getState().series.map(({ points }) => [points.length, points[0].value]);
    expect(summaries).toEqual(Array(8).fill([900, 27_900]));
  });

  test('marks a gap after a missed poll', () => {
    const { emitValues, emitGap, getGapFlags } = createTestStore();

    emitValues(2);
    emitGap();
    emitValues(2);

    expect(getGapFlags()).toEqual([true, false, true, false]);
  });

  test.each([
    ['stale', { value: 5, isStale: true, ageSeconds: 6 }],
    ['bad', createLiveReading(null)],
  ])('records a gap instead of a %s reading', (_quality, reading) => {
    const { emitValues, emitReading, getGapFlags } = createTestStore();

    emitValues(2);
    emitReading(reading);
    emitValues(1);

    expect(getGapFlags()).toEqual([true, false, true]);
  });

  test('records a boolean as 1 or 0', () => {
    const { emitReading, getPoints } = createTestStore();

    emitReading(createLiveReading(true));
    emitReading(createLiveReading(false));

    expect(getPoints().map(({ value }) => value)).toEqual([1, 0]);
  });

  test('drops the oldest marker above the limit', () => {
    const { store } = createTestStore();

    for (let timeMs = 0; timeMs <= MAX_MARKER_COUNT; timeMs += 1) {
      store.addMarker(createTestMarker({ timeMs }));
    }

    expect(store.getState().markers[0].timeMs).toBe(1);
  });
});

describe('a change of the phone clock', () => {
  const HOUR_MS = 3_600_000;
  const changeClock = (changeMs) => jest.setSystemTime(Date.now() + changeMs);
  const getAgesMs = (entries) => entries.map(({ timeMs }) => Date.now() - timeMs);

  test('is a gap if it is forward', () => {
    const { emitValues, getGapFlags } = createTestStore();
    emitValues(2);

    changeClock(HOUR_MS);
    emitValues(1);

    expect(getGapFlags()).toEqual([true, false, true]);
  });

  test.each([-2500, -HOUR_MS])('by %i ms keeps each point and its age', (changeMs) => {
    const { emitValues, getPoints } = createTestStore();
    emitValues(3);

    changeClock(changeMs);
    emitValues(1);

    expect(getAgesMs(getPoints())).toEqual([3000, 2000, 1000, 0]);
  });

  test('shifts only the markers that precede it', () => {
    const { store, emitValues } = createTestStore();
    store.addMarker(createTestMarker({ timeMs: Date.now() }));
    emitValues(2);

    changeClock(-HOUR_MS);
    store.addMarker(createTestMarker({ timeMs: Date.now() }));
    emitValues(1);

    expect(getAgesMs(store.getState().markers)).toEqual([3000, 1000]);
  });

  test('shifts a paused snapshot with the live points', () => {
    const { store, emitValues, getPoints } = createTestStore();
    emitValues(1);
    store.pauseChart();

    changeClock(-HOUR_MS);
    emitValues(1);

    const [point] = getPoints();
    expect(takeSnapshot(store)).toMatchObject({
      series: [{ points: [point] }],
      endTimeMs: point.timeMs,
    });
  });

  test('keeps the points in the window while no poll arrives', () => {
    const { store, emitValues } = createTestStore();
    const listener = jest.fn();
    emitValues(1);
    watchSnapshots(store, listener);

    changeClock(-HOUR_MS);
    jest.advanceTimersByTime(3000);

    expect(getAgesMs(listener.mock.lastCall[0].series[0].points)).toEqual([3000]);
  });
});

describe('pause', () => {
  test('keeps the snapshot after the buffer has rolled over', () => {
    const { store, emitValues } = createTestStore();
    emitValues(900);
    store.pauseChart();
    const expectedJson = JSON.stringify(takeSnapshot(store));

    emitValues(2000);

    expect(JSON.stringify(takeSnapshot(store))).toBe(expectedJson);
  });

  test('includes the points sampled during the pause after resuming', () => {
    const { store, emitValues } = createTestStore();
    store.pauseChart();
    emitValues(10);

    store.resumeChart();

    expect(takeSnapshot(store).series[0].points).toHaveLength(10);
  });

  test('ends when the last series is removed', () => {
    const { store } = createTestStore();
    store.pauseChart();

    store.removeSeries('a');

    expect(store.getState().pausedSnapshot).toBeNull();
  });

  test('applies a change of selection to the paused snapshot', () => {
    const { store } = createTestStore([...'ab']);
    store.pauseChart();

    store.removeSeries('a');
    store.addSeries(createPowerDefinition({ id: 'c' }));

    expect(takeSnapshot(store).series.map(({ definition }) => definition.id)).toEqual(['b', 'c']);
  });
});

describe('watchSnapshots', () => {
  test('advances endTimeMs while no poll arrives', () => {
    const listener = jest.fn();
    watchSnapshots(createTestStore().store, listener);

    jest.advanceTimersByTime(30_000);

    expect(listener.mock.lastCall[0].endTimeMs).toBe(START_TIME_MS + 30_000);
  });

  test('publishes one snapshot for each poll at the default interval', () => {
    const { store, emitValues } = createTestStore();
    const listener = jest.fn();
    watchSnapshots(store, listener);
    listener.mockClear();

    emitValues(20);

    expect(listener).toHaveBeenCalledTimes(20);
  });

  test('publishes nothing after it is stopped', () => {
    const { store, emitValues } = createTestStore();
    const listener = jest.fn();
    const stopWatching = watchSnapshots(store, listener);
    listener.mockClear();

    stopWatching();
    emitValues(5);

    expect(listener).not.toHaveBeenCalled();
  });
});
