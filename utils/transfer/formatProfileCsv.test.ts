import * as fc from 'fast-check';

import { parseCsv } from '@/utils/csv/parseCsv';
import { parseHost } from '@/utils/hosts/parseHost';
import { getNameKey } from '@/utils/profiles/names';
import { MAX_TARGET_COUNT } from '@/utils/profiles/profile';
import { labelSchema, loginSchema, profileNameSchema } from '@/utils/profiles/profileFields';
import { formatProfileCsv } from '@/utils/transfer/formatProfileCsv';
import { INITIAL_IMPORT_DEFAULTS } from '@/utils/transfer/importDefaults';
import { parseImportText } from '@/utils/transfer/parseImport';
import { planImport } from '@/utils/transfer/planImport';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t a') }),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('label', 'host', 'profile', 'sep=;'),
);

/** Generates the values that the editor stores for a field. */
function createFieldArbitrary(schema) {
  return textArbitrary
    .filter((text) => schema.safeParse(text).success)
    .map((text) => schema.parse(text));
}

const targetArbitrary = fc.record({
  label: createFieldArbitrary(labelSchema),
  host: fc
    .oneof(fc.ipV4(), fc.domain(), fc.constant('host'))
    .filter((host) => parseHost(host).isValid),
  port: fc.integer({ min: 1, max: 65_535 }),
  route: fc.constantFrom('direct', 'park'),
  login: createFieldArbitrary(loginSchema),
});

const profileArbitrary = fc.record({
  name: createFieldArbitrary(profileNameSchema),
  targets: fc.uniqueArray(targetArbitrary, {
    minLength: 1,
    maxLength: MAX_TARGET_COUNT,
    size: 'max',
    selector: ({ label }) => getNameKey(label),
  }),
});

test('importing an export gives the same profile', () => {
  fc.assert(
    fc.property(profileArbitrary, (profile) => {
      const { parsedImport } = parseImportText(formatProfileCsv(profile));

      expect(planImport(parsedImport, INITIAL_IMPORT_DEFAULTS, []).profiles).toMatchObject([
        profile,
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([',', ';', '\t'])(
  'no cell starts a formula when an export is split at %j',
  (delimiter) => {
    fc.assert(
      fc.property(profileArbitrary, (profile) => {
        const cells = parseCsv(formatProfileCsv(profile), delimiter).flatMap((row) => row.cells);

        expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('exports a header and one row for each target, without its passwordRef', () => {
  const target = { label: 'T1', host: '127.0.0.1', port: 80, route: 'park', login: 'service' };

  const text = formatProfileCsv({ name: 'Hill', targets: [{ ...target, passwordRef: 'ref.1' }] });

  expect(text).toBe(
    '\ufeffprofile,label,host,port,login,route\r\nHill,T1,127.0.0.1,80,service,park',
  );
});
