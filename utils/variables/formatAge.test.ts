import { formatAge } from '@/utils/variables/formatAge';

test.each([
  [119, '119 s'],
  [120, '2 min'],
  [7199, '119 min'],
  [7200, '2 h'],
  [172_800, '2 d'],
])('formats %i seconds as %s', (ageSeconds, expectedText) => {
  expect(formatAge(ageSeconds)).toBe(expectedText);
});
