import fc from 'fast-check';

import { createTestSeries } from '@/tests/support/trendFixtures';
import { groupSeriesByUnit } from '@/utils/trends/unitGroups';
import { createValueAxis, selectTicks } from '@/utils/trends/valueAxis';

const ENUM_DEFINITION = {
  type: 'enum',
  options: [
    { value: 0, label: 'Stopped' },
    { value: 3, label: 'Producing' },
  ],
};

function createAxis(values, definition = {}) {
  return createValueAxis(groupSeriesByUnit([createTestSeries([], definition)])[0], values);
}

function getLabels(ticks) {
  return ticks.map(({ label }) => label).join(' ');
}

test.each([
  ['round numbers', [1490, 2010], {}, '1400 1600 1800 2000 2200'],
  ['fractions', [49.983, 50.018], { step: 0.01 }, '49.98 49.99 50.00 50.01 50.02'],
  ['negative values', [-170, 90], {}, '-200 -150 -100 -50 0 50 100'],
  ['a constant series', [2050, 2050], {}, '2049 2050 2051'],
  ['a constant 0', [0], {}, '0 1 2'],
  ['a direction across north', [2, 358], { unit: '°' }, '0 90 180 270 360'],
  ['a boolean that is always true', [1], { type: 'bool' }, 'Off On'],
  ['an enum with an unlabelled value', [3, 99, 0], ENUM_DEFINITION, 'Stopped Producing 99'],
  ['no values', [], {}, ''],
])('labels the ticks for %s', (_description, values, definition, expectedLabels) => {
  expect(getLabels(createAxis(values, definition).ticks)).toBe(expectedLabels);
});

test('contains each value of any float32 magnitude', () => {
  const valuesArbitrary = fc.array(fc.float({ noNaN: true, noDefaultInfinity: true }), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.property(valuesArbitrary, (values) => {
    const fractions = values.map(createAxis(values).getFraction);

    expect(fractions.every((fraction) => fraction >= 0 && fraction <= 1)).toBe(true);
  });

  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test.each([
  [7, '0 10 20 30 40 50 60'],
  [3, '0 30 60'],
  [2, '0 60'],
])('selects evenly spaced ticks with both ends when %i fit', (maxCount, expectedLabels) => {
  expect(getLabels(selectTicks(createAxis([0, 60]), maxCount))).toBe(expectedLabels);
});
