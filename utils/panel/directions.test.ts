import { formatYawError, getAngleDifference } from '@/utils/panel/directions';

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [725, 0, -5],
  [-170, 170, -20],
])(
  'the shortest rotation from %d to %d is %d degrees',
  (fromDegrees, toDegrees, expectedDegrees) => {
    expect(getAngleDifference(fromDegrees, toDegrees)).toBe(expectedDegrees);
  },
);

test.each([
  [232, 238, '+6°'],
  [358, 4, '+6°'],
  [4, 358, '-6°'],
  [0.2, 359.9, '0°'],
  [null, 10, '—'],
  [10, null, '—'],
])(
  'nacelle direction %p and wind direction %p give yaw error %s',
  (nacelle, wind, expectedText) => {
    expect(formatYawError({ value: nacelle }, { value: wind })).toBe(expectedText);
  },
);
