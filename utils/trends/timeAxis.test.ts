import { createTimeRange, createTimeTicks } from '@/utils/trends/timeAxis';

const END_TIME_MS = new Date(2027, 0, 7, 14, 32, 8).getTime();

test.each([
  [1, ['14:31:20', '14:31:40', '14:32:00']],
  [15, ['14:20', '14:25', '14:30']],
])('labels a %i-minute window with round local times', (windowMinutes, expectedLabels) => {
  const ticks = createTimeTicks(createTimeRange(END_TIME_MS, windowMinutes), 3.5);

  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});
