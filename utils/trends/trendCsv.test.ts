import { createTestMarker, createTestSeries, START_TIME_MS } from '@/tests/support/trendFixtures';
import { createTrendRows } from '@/utils/trends/trendCsv';

function createRows(state, menu = null) {
  return createTrendRows({ markers: [], pausedSnapshot: null, ...state }, menu);
}

function getValueCells(rows) {
  return rows.slice(1).map((row) => row.slice(1));
}

test('names each column with its unit', () => {
  const series = [createTestSeries([]), createTestSeries([], { name: 'Power factor', unit: '' })];

  expect(createRows({ series })).toEqual([['Time', 'Active power (kW)', 'Power factor', 'Write']]);
});

test('formats the sample time as ISO 8601 with an offset', () => {
  const [, [timeText]] = createRows({ series: [createTestSeries([1])] });

  expect(timeText).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}[+-]\d\d:\d\d$/);
  expect(Date.parse(timeText)).toBe(START_TIME_MS);
});

test('exports a value unrounded and as a number', () => {
  expect(getValueCells(createRows({ series: [createTestSeries([-3.125])] }))).toEqual([
    [-3.125, ''],
  ]);
});

test('leaves the cell of a gap empty', () => {
  const series = [createTestSeries([null, 2]), createTestSeries([3, 4])];

  expect(getValueCells(createRows({ series }))).toEqual([
    ['', 3, ''],
    [2, 4, ''],
  ]);
});

test('labels an enum with the options of the menu', () => {
  const series = [createTestSeries([3], { id: 'state', type: 'enum' })];
  const definitionsById = new Map([['state', { options: [{ value: 3, label: 'Producing' }] }]]);

  expect(getValueCells(createRows({ series }, { definitionsById }))).toEqual([['Producing', '']]);
});

test.each([
  [true, 'Active power limit 2050 → 1500 kW'],
  [false, 'Not confirmed: Active power limit 2050 → 1500 kW'],
])('orders a write with isConfirmed %s between the samples', (isConfirmed, expectedText) => {
  const markers = [createTestMarker({ timeMs: START_TIME_MS + 500, isConfirmed })];

  const rows = createRows({ series: [createTestSeries([1, 2])], markers });

  expect(getValueCells(rows)).toEqual([
    [1, ''],
    ['', expectedText],
    [2, ''],
  ]);
});

test('merges the paused samples that the buffer has dropped', () => {
  const { points, ...series } = createTestSeries([1, 2, 3]);
  const pausedSnapshot = { series: [{ ...series, points: points.slice(0, 2) }] };

  const rows = createRows({ series: [{ ...series, points: points.slice(1) }], pausedSnapshot });

  expect(getValueCells(rows).map(([value]) => value)).toEqual([1, 2, 3]);
});
