import { createDefinition } from '@/tests/support/writeFixtures';
import { formatExactValue, formatValue, getFractionDigits } from '@/utils/variables/formatValue';

const OPTIONS = [{ value: 0, label: 'Stopped' }];

test.each([
  [{ step: 10 }, 0],
  [{ step: 0.1 }, 1],
  [{ step: 0.25 }, 2],
  [{ step: Math.fround(0.001) }, 3],
  [{ step: null }, 2],
  [{ step: 0 }, 2],
  [{ type: 'int' }, 0],
])('definition %j has %i fraction digits', (overrides, expectedCount) => {
  expect(getFractionDigits(createDefinition(overrides))).toBe(expectedCount);
});

test.each([
  [null, {}, '—'],
  [0, { step: 1 }, '0'],
  [-0, { step: 1 }, '0'],
  [-0.04, { step: 0.1 }, '0.0'],
  [-250, { type: 'int' }, '-250'],
  [1234567.89, { step: 0.1 }, '1234567.9'],
  [0, { type: 'enum', options: OPTIONS }, 'Stopped'],
  [7, { type: 'enum', options: OPTIONS }, '7'],
  [7, { type: 'enum' }, '7'],
  [true, { type: 'bool' }, 'On'],
  [0, { type: 'bool' }, 'Off'],
])('formatValue formats %p with definition %j as %s', (value, overrides, expectedText) => {
  expect(formatValue(value, createDefinition(overrides))).toBe(expectedText);
});

test.each([
  [4.55, 0.1, '4.6'],
  [-4.55, 0.1, '-4.6'],
  [1.005, 0.01, '1.01'],
  [-0.5, 1, '-1'],
  [12345678.45, 0.1, '12345678.5'],
])('formatValue rounds the tie %p at step %p away from zero to %s', (value, step, expectedText) => {
  expect(formatValue(value, createDefinition({ step }))).toBe(expectedText);
});

test('formatValue rounds down just below a tie', () => {
  expect(formatValue(4.249999999999998, createDefinition({ step: 0.1 }))).toBe('4.2');
});

test.each([
  [12, { step: 0.1 }, '12.0'],
  [12.345, { step: 0.1 }, '12.345'],
  [1.5, { type: 'int' }, '1.5'],
  [0, { type: 'enum', options: OPTIONS }, 'Stopped'],
])('formatExactValue formats %p with definition %j as %s', (value, overrides, expectedText) => {
  expect(formatExactValue(value, createDefinition(overrides))).toBe(expectedText);
});
