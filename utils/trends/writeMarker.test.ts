import { createTestMarker } from '@/tests/support/trendFixtures';
import { findNearestMarker, formatMarker } from '@/utils/trends/writeMarker';

test.each([
  [0, 1000],
  [4000, 5000],
  [60_000, 9000],
])('finds the marker nearest to %i ms', (timeMs, expectedTimeMs) => {
  const markers = [1000, 5000, 9000].map((markerTimeMs) =>
    createTestMarker({ timeMs: markerTimeMs }),
  );

  expect(findNearestMarker(markers, timeMs).timeMs).toBe(expectedTimeMs);
});

test('formats a write without a unit', () => {
  const marker = createTestMarker({
    itemName: 'Automatic yaw',
    oldValueText: 'On',
    newValueText: 'Off',
    unit: '',
  });

  expect(formatMarker(marker)).toBe('Automatic yaw On → Off');
});
