import * as fc from 'fast-check';

import { createDefinition } from '@/tests/support/writeFixtures';
import { formatDraftText, parseDraftText, stepDraftText } from '@/utils/writes/draft';
import { parseNumberText } from '@/utils/writes/numberText';

const PARAMETERS = { seed: 6, numRuns: 500 };

/** Formats `scaledValue / 10 ** fractionDigits` with string operations only. */
function formatScaled(scaledValue, fractionDigits, separator = '.') {
  const digits = String(Math.abs(scaledValue)).padStart(fractionDigits + 1, '0');
  const splitIndex = digits.length - fractionDigits;
  const fraction = fractionDigits === 0 ? '' : separator + digits.slice(splitIndex);
  return (scaledValue < 0 ? '-' : '') + digits.slice(0, splitIndex) + fraction;
}

const separatorArbitrary = fc.constantFrom('.', ',');

// The ways in which a controller can encode a decimal limit in JSON.
const encodingArbitrary = fc.constantFrom(
  (value) => value,
  (value) => Math.fround(value),
  (value) => Number(Math.fround(value).toPrecision(9)),
);

// Limits as scaled integers, so that the expected results need no floating-point arithmetic. They
// have at most 6 significant digits, which is as many as a float32 preserves.
const gridArbitrary = fc
  .record({
    fractionDigits: fc.integer({ min: 0, max: 4 }),
    scaledMin: fc.integer({ min: -400_000, max: 400_000 }),
    scaledStep: fc.integer({ min: 2, max: 99 }).filter((step) => step % 10 !== 0),
    stepCount: fc.integer({ min: 1, max: 5000 }),
    encode: encodingArbitrary,
  })
  .map(({ fractionDigits, scaledMin, scaledStep, stepCount, encode }) => {
    const encodeScaled = (scaledValue) => encode(scaledValue / 10 ** fractionDigits);
    return {
      stepCount,
      scaledStep,
      getText: (index, offset = 0) =>
        formatScaled(scaledMin + index * scaledStep + offset, fractionDigits),
      definition: createDefinition({
        min: encodeScaled(scaledMin),
        max: encodeScaled(scaledMin + stepCount * scaledStep),
        step: encodeScaled(scaledStep),
      }),
    };
  });

describe('number parsing', () => {
  test('reads a comma and a point as the decimal separator', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.nat(6),
        separatorArbitrary,
        (scaledValue, fractionDigits, separator) => {
          const text = formatScaled(scaledValue, fractionDigits, separator);

          expect(parseNumberText(text, fractionDigits).value).toBe(
            scaledValue / 10 ** fractionDigits,
          );
        },
      ),
      PARAMETERS,
    );
  });

  test.each([null, 1, 0.1, 0.01])('refuses digit grouping for a float with step %p', (step) => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1000, max: 2_000_000 }),
        separatorArbitrary,
        (value, separator) => {
          const text = value.toLocaleString('en-US').replaceAll(',', separator);

          expect(parseDraftText(text, createDefinition({ step })).isValid).toBe(false);
        },
      ),
      PARAMETERS,
    );
  });

  test('refuses more fraction digits than the limit, also zeros', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.nat(4),
        separatorArbitrary,
        (scaledValue, fractionDigits, separator) => {
          const text = formatScaled(scaledValue * 10, fractionDigits + 1, separator);

          expect(parseNumberText(text, fractionDigits).isValid).toBe(false);
        },
      ),
      PARAMETERS,
    );
  });

  test('refuses any other character between digits', () => {
    const characterArbitrary = fc
      .oneof(fc.nat(127), fc.nat(0xffff))
      .map((code) => String.fromCharCode(code))
      .filter((character) => !/[\d.,]/.test(character));
    fc.assert(
      fc.property(fc.nat(999), characterArbitrary, fc.nat(999), (prefix, character, suffix) => {
        expect(parseNumberText(`${prefix}${character}${suffix}`).isValid).toBe(false);
      }),
      PARAMETERS,
    );
  });
});

test('a restore without a step gives back the same float32', () => {
  const definition = createDefinition();
  const floatArbitrary = fc.float({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(floatArbitrary, encodingArbitrary, (oldValue, encode) => {
      const text = formatDraftText(encode(oldValue), definition);

      const { value } = parseDraftText(text, definition, text);

      expect(Math.fround(value) - oldValue).toBe(0);
    }),
    PARAMETERS,
  );
});

describe('step alignment', () => {
  test('accepts min, max and each step between them', () => {
    fc.assert(
      fc.property(gridArbitrary, fc.nat(), ({ definition, stepCount, getText }, seed) => {
        for (const index of [0, seed % stepCount, stepCount]) {
          expect(parseDraftText(getText(index), definition).value).toBe(Number(getText(index)));
        }
      }),
      PARAMETERS,
    );
  });

  test('refuses each value between two steps', () => {
    fc.assert(
      fc.property(
        gridArbitrary,
        fc.nat(),
        ({ definition, stepCount, scaledStep, getText }, seed) => {
          const text = getText(seed % stepCount, 1 + (seed % (scaledStep - 1)));

          expect(parseDraftText(text, definition).hint).toMatch(/^Use steps of/);
        },
      ),
      PARAMETERS,
    );
  });

  test('refuses the first step outside each limit', () => {
    fc.assert(
      fc.property(gridArbitrary, ({ definition, stepCount, getText }) => {
        for (const index of [-1, stepCount + 1]) {
          expect(parseDraftText(getText(index), definition).hint).toMatch(/^Enter a value from/);
        }
      }),
      PARAMETERS,
    );
  });

  test('moves exactly one step, within the limits, for a step button', () => {
    fc.assert(
      fc.property(
        gridArbitrary,
        fc.nat(),
        fc.constantFrom(1, -1),
        ({ definition, stepCount, getText }, seed, direction) => {
          const index = seed % (stepCount + 1);
          const expectedIndex = Math.min(Math.max(index + direction, 0), stepCount);

          const text = stepDraftText(getText(index), { direction, definition, currentValue: null });

          expect(text).toBe(getText(expectedIndex));
        },
      ),
      PARAMETERS,
    );
  });
});
