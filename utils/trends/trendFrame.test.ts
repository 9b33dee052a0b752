import fc from 'fast-check';

import {
  createTestFrame,
  createTestMarker,
  createTestSeries,
  START_TIME_MS,
} from '@/tests/support/trendFixtures';

const FULL_WINDOW = { endSeconds: 899, windowMinutes: 15 };

function getSegments(series, options) {
  return createTestFrame([series], options).subplots[0].lines[0].segments;
}

function getSegmentValues(series, options) {
  return getSegments(series, options).map((segment) => segment.map(({ value }) => value));
}

function createValues(length, getValue) {
  return Array.from({ length }, (_, index) => getValue(index));
}

test.each([
  ['the same unit', [{ unit: 'V' }, { unit: 'A' }, { unit: 'V' }], [2, 1]],
  ['no unit', [{ unit: '' }, { unit: '' }], [1, 1]],
  ['a discrete type', [{ type: 'enum' }, { type: 'bool' }, { type: 'float' }], [1, 1, 1]],
])('assigns subplots to variables with %s', (_description, definitions, expectedLineCounts) => {
  const series = definitions.map((definition, index) =>
    createTestSeries([1], { ...definition, id: `id${index}` }),
  );

  const { subplots } = createTestFrame(series);

  expect(subplots.map(({ lines }) => lines.length)).toEqual(expectedLineCounts);
});

test('selects the window by time when samples are 10 s apart', () => {
  const points = createValues(100, (index) => ({
    timeMs: START_TIME_MS + index * 10_000,
    value: index,
    isAfterGap: false,
  }));

  const values = getSegmentValues({ ...createTestSeries([]), points }, { endSeconds: 995 });

  // 93 precedes the window, so that the line reaches the left edge.
  expect(values).toEqual([[93, 94, 95, 96, 97, 98, 99]]);
});

test('has no segment once the last sample has left the window', () => {
  expect(getSegments(createTestSeries([1, 2, 3]), { endSeconds: 63 })).toEqual([]);
});

test('splits the line at a gap', () => {
  expect(getSegmentValues(createTestSeries([1, 2, null, 3, null, 4, 5]))).toEqual([
    [1, 2],
    [3],
    [4, 5],
  ]);
});

test('splits a direction each time it passes north', () => {
  const series = createTestSeries([350, 358, 3, 9, 355], { unit: '°' });

  expect(getSegmentValues(series)).toEqual([[350, 358], [3, 9], [355]]);
});

test('joins a large change of a variable that is not an angle', () => {
  expect(getSegmentValues(createTestSeries([358, 3], { unit: 'kW' }))).toEqual([[358, 3]]);
});

test('draws under a fifth of 900 noisy points in a plot that is 300 wide', () => {
  const series = createTestSeries(createValues(900, Math.sin));

  expect(getSegments(series, FULL_WINDOW)[0].length).toBeLessThan(180);
});

test('keeps a one-sample spike at any index of 900 points', () => {
  const property = fc.property(fc.nat(899), fc.constantFrom(-50, 50), (spikeIndex, spikeValue) => {
    const values = createValues(900, (index) =>
      index === spikeIndex ? spikeValue : Math.sin(index),
    );

    expect(getSegmentValues(createTestSeries(values), FULL_WINDOW)[0]).toContain(spikeValue);
  });

  fc.assert(property, { seed: 7, numRuns: 40 });
});

test('keeps the same inner points as the window moves', () => {
  function getInnerPoints(endSeconds) {
    const series = createTestSeries(createValues(endSeconds + 1, Math.sin));
    return getSegments(series, { endSeconds, windowMinutes: 15 })[0].filter(
      ({ timeMs }) => timeMs > START_TIME_MS + 130_000 && timeMs < START_TIME_MS + 980_000,
    );
  }

  expect(getInnerPoints(1007)).toEqual(getInnerPoints(1000));
});

test('includes only the markers inside the window', () => {
  const markers = [-1, 30].map((seconds) =>
    createTestMarker({ timeMs: START_TIME_MS + seconds * 1000 }),
  );

  expect(createTestFrame([], { markers }).markers).toEqual([markers[1]]);
});

test('keeps each state of an enum that changes several times in one bucket', () => {
  const values = [...Array(400).fill(4), 3, 2, 1, ...Array(497).fill(4)];

  const [drawnValues] = getSegmentValues(createTestSeries(values, { type: 'enum' }), FULL_WINDOW);

  expect(drawnValues).toEqual([4, 3, 2, 1, 4, 4]);
});

test('scales the axis to each sample in the window, drawn or not', () => {
  // Both extremes of the first bucket precede the window, which starts at the value 90.
  const series = createTestSeries([5, 100, 0, 90, ...Array(896).fill(5)]);

  const { axis } = createTestFrame([series], { endSeconds: 903, windowMinutes: 15 }).subplots[0];

  expect(axis.getFraction(90)).toBeLessThanOrEqual(1);
});
