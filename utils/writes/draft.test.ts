import { createDefinition } from '@/tests/support/writeFixtures';
import {
  formatDraftText,
  getInitialDraftText,
  parseDraftText,
  stepDraftText,
} from '@/utils/writes/draft';
import { toggleSign } from '@/utils/writes/numberText';

const POWER_LIMIT = { type: 'int', unit: 'kW', min: 0, max: 2050, step: 10 };
const RAMP_RATE = { min: 0.5, max: 100, step: 0.1 };
const MODE = {
  type: 'enum',
  options: [
    { value: 0, label: 'Off' },
    { value: 5, label: 'Automatic' },
  ],
};
const FLOAT32_MAX = 3.4028234663852886e38;

describe('parseDraftText', () => {
  test.each([
    ['12,5', RAMP_RATE, 12.5],
    ['12.5', RAMP_RATE, 12.5],
    [',5', RAMP_RATE, 0.5],
    ['12.', RAMP_RATE, 12],
    [' +1500 ', POWER_LIMIT, 1500],
    ['010', POWER_LIMIT, 10],
    ['-0', POWER_LIMIT, 0],
    ['2050', POWER_LIMIT, 2050],
    ['1.4', { min: 1, step: 0.2 }, 1.4],
    ['0.95', { min: 0, max: 0.949999988, step: 0.01 }, 0.95],
    ['0.95', { max: Math.fround(0.95) }, 0.95],
    ['0.1', { min: Math.fround(0.1), step: Math.fround(0.1) }, 0.1],
    ['0.15', { min: 0.05, step: 0.1 }, 0.15],
    ['13', { type: 'int', min: 3, step: 5 }, 13],
    ['0.5', { min: 0, step: 2 ** -16 }, 0.5],
    ['-99999999.25', {}, -99999999.25],
    ['0.002', { min: 0.001, max: 0.005 }, 0.002],
    ['5', MODE, 5],
    ['false', { type: 'bool' }, false],
  ])('accepts "%s" for %j', (text, overrides, expectedValue) => {
    expect(parseDraftText(text, createDefinition(overrides))).toEqual({
      isValid: true,
      value: expectedValue,
    });
  });

  test.each([
    '',
    ' ',
    '-',
    '.',
    '1e3',
    '0x10',
    'Infinity',
    '1 500',
    '1,500.0',
    '1..5',
    '5-',
    '--5',
  ])('refuses "%s" as not a number', (text) => {
    expect(parseDraftText(text, createDefinition()).hint).toBe('Enter a number.');
  });

  test.each([
    ['1,500', POWER_LIMIT, 'Enter a whole number, without a comma or point.'],
    ['10.0', POWER_LIMIT, 'Enter a whole number, without a comma or point.'],
    ['2.000', { step: 1 }, 'Enter a whole number, without a comma or point.'],
    ['1,500', RAMP_RATE, 'Use at most 1 digit after the comma or point.'],
    ['1,500', {}, 'Use at most 2 digits after the comma or point.'],
    ['1.500', { min: 0.001, max: 2050 }, 'Use at most 2 digits after the comma or point.'],
    ['2060', POWER_LIMIT, 'Enter a value from 0 to 2050 kW.'],
    ['-10', { ...POWER_LIMIT, max: null }, 'Enter 0 kW or more.'],
    ['2060', { ...POWER_LIMIT, min: null }, 'Enter 2050 kW or less.'],
    ['0.96', { max: 0.949999988, step: 0.01 }, 'Enter 0.95 or less.'],
    ['1000000', { max: 999999.99 }, 'Enter 999999.99 or less.'],
    ['16777217', { type: 'int', max: 16777216 }, 'Enter 16777216 or less.'],
    ['1505', POWER_LIMIT, 'Use steps of 10 kW, such as 1500 or 1510.'],
    ['10', { type: 'int', min: 3, max: 12, step: 5 }, 'Use steps of 5, such as 8.'],
    ['0.3', { min: -FLOAT32_MAX, step: 0.5 }, 'Use steps of 0.5, such as 0.0 or 0.5.'],
    ['9007199254740993', { type: 'int' }, 'Use at most 15 digits.'],
    ['1', MODE, 'Choose one of the options.'],
    ['', MODE, 'Choose one of the options.'],
  ])('refuses "%s" for %j with the hint "%s"', (text, overrides, expectedHint) => {
    expect(parseDraftText(text, createDefinition(overrides))).toEqual({
      isValid: false,
      hint: expectedHint,
    });
  });
});

describe('stepDraftText', () => {
  test.each([
    ['from the current value while the text is empty', '', -1, POWER_LIMIT, '990'],
    ['from the typed value', '1500', 1, POWER_LIMIT, '1510'],
    ['to the next aligned value', '1505', -1, POWER_LIMIT, '1500'],
    ['no further than max', '2050', 1, POWER_LIMIT, '2050'],
    [
      'no further than the last step below max',
      '8',
      1,
      { type: 'int', min: 3, max: 12, step: 5 },
      '8',
    ],
    ['into the range', '9000', -1, POWER_LIMIT, '2050'],
    ['without binary error', '0,7', 1, RAMP_RATE, '0.8'],
    ['to 0 without a sign', '-0.1', 1, { step: 0.1 }, '0.0'],
    ['by 1 without a step', '41', 1, { type: 'int' }, '42'],
    ['to the last valid value without a step', '1', -1, { min: 0.001 }, '0.01'],
  ])('steps %s', (_description, text, direction, overrides, expectedText) => {
    const definition = createDefinition(overrides);

    expect(stepDraftText(text, { direction, definition, currentValue: 1000 })).toBe(expectedText);
  });
});

describe('formatDraftText', () => {
  test.each([
    ['removes float32 error', Math.fround(12.3), RAMP_RATE, '12.3'],
    ['does not round to the step', 12.34, RAMP_RATE, '12.34'],
    ['uses no exponent', 1e-7, {}, '0.0000001'],
  ])('%s', (_description, value, overrides, expectedText) => {
    expect(formatDraftText(value, createDefinition(overrides))).toBe(expectedText);
  });
});

test.each([
  ['', '-'],
  ['12,5', '-12,5'],
  ['-12,5', '12,5'],
  ['+3', '-3'],
])('toggleSign changes "%s" to "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});

test.each([
  ['a number', 2050, POWER_LIMIT, ''],
  ['a picker', 5, MODE, '5'],
  ['a toggle', true, { type: 'bool' }, 'true'],
  ['a toggle', null, { type: 'bool' }, ''],
])(
  'getInitialDraftText for %s with the current value %p',
  (_input, currentValue, overrides, expectedText) => {
    expect(getInitialDraftText(currentValue, createDefinition(overrides))).toBe(expectedText);
  },
);
