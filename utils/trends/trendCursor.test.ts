import { createTestFrame, createTestSeries, START_TIME_MS } from '@/tests/support/trendFixtures';
import { getRecordedReading, snapCursor, stepCursor } from '@/utils/trends/trendCursor';

/** The value of each sample is its second, from 0 to 60, with a gap from 21 to 39. */
const SERIES = createTestSeries(
  Array.from({ length: 61 }, (_, second) => (second > 20 && second < 40 ? null : second)),
);
const FRAME = createTestFrame([SERIES]);

test.each([
  ['the earlier of two samples', 10.4, 10],
  ['the later of two samples', 10.6, 11],
  ['the edge of a gap', 20.9, 20],
  ['no sample inside a gap', 30, null],
  ['the first sample from left of the plot', -20, 0],
  ['the last sample from right of the plot', 90, 60],
])('snaps to %s', (_description, seconds, expectedValue) => {
  const timeMs = snapCursor(FRAME, seconds / 60);

  expect(getRecordedReading(SERIES, timeMs).value).toBe(expectedValue);
});

test('reads no value for a series that has a gap where another has a sample', () => {
  const allSeries = [SERIES, createTestSeries(Array(61).fill(7), { id: 'other' })];

  const timeMs = snapCursor(createTestFrame(allSeries), 21 / 60);

  expect(allSeries.map((series) => getRecordedReading(series, timeMs).value)).toEqual([null, 7]);
});

test('reads a sample that downsampling did not draw', () => {
  const series = createTestSeries(Array.from({ length: 900 }, (_, second) => second));
  const frame = createTestFrame([series], { endSeconds: 900, windowMinutes: 15 });

  const { value } = getRecordedReading(series, snapCursor(frame, 0.5));

  expect(frame.subplots[0].lines[0].segments[0]).not.toContain(series.points[450]);
  expect(value).toBe(450);
});

test.each([
  ['previous', 10, 9],
  ['next', 10, 11],
  ['next', 20, 40],
  ['previous', 30, 20],
  ['previous', 0, 0],
  ['next', 60, 60],
])('steps to the %s sample from second %i', (direction, seconds, expectedSeconds) => {
  const timeMs = stepCursor(FRAME, START_TIME_MS + seconds * 1000, direction);

  expect(timeMs).toBe(START_TIME_MS + expectedSeconds * 1000);
});
