import { parseImportText } from '@/utils/transfer/parseImport';
import { planImport } from '@/utils/transfer/planImport';

const DEFAULTS = { profileName: 'Hill', login: 'shared', password: 'shared-pw', route: 'park' };

function createPlan(lines, { existingNames = [], ...defaults } = {}) {
  const { parsedImport } = parseImportText(lines.join('\n'));
  return planImport(parsedImport, { ...DEFAULTS, ...defaults }, existingNames);
}

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `T${index + 1},127.0.0.${index + 1}`);
}

function getProfileSizes({ profiles }) {
  return profiles.map(({ name, targets }) => [name, targets.length]);
}

test('applies the defaults to blank cells only', () => {
  const plan = createPlan([
    'label,host,route,login,password',
    'T1,127.0.0.1,direct,own,own-pw',
    'T2,127.0.0.2,,,',
  ]);

  expect(plan.profiles[0].targets).toMatchObject([
    { route: 'direct', login: 'own', password: 'own-pw' },
    { route: 'park', login: 'shared', password: 'shared-pw' },
  ]);
});

test('groups rows by profile name, ignoring letter case', () => {
  const plan = createPlan([
    'site,label,host',
    'Dale,T1,127.0.0.1',
    'Moor,T1,127.0.0.2',
    'DALE,T2,127.0.0.3',
  ]);

  expect(getProfileSizes(plan)).toEqual([
    ['Dale', 2],
    ['Moor', 1],
  ]);
});

test('applies a merged profile cell to the rows below it, also from an invalid row', () => {
  const plan = createPlan([
    'site,label,host',
    'Dale,T1,127.0.0.1',
    ',T2,127.0.0.2',
    'Moor,T1,',
    ',T2,127.0.1.2',
  ]);

  expect(getProfileSizes(plan)).toEqual([
    ['Dale', 2],
    ['Moor', 1],
  ]);
});

test('adds rows above the first profile name to the profile that the default names', () => {
  const plan = createPlan(['site,label,host', ',T1,127.0.0.1', 'Hill,T2,127.0.0.2']);

  expect(getProfileSizes(plan)).toEqual([['Hill', 2]]);
});

test('keeps 16 targets in one profile without a number', () => {
  expect(getProfileSizes(createPlan(createRows(16)))).toEqual([['Hill', 16]]);
});

test('splits 40 targets into three numbered profiles', () => {
  expect(getProfileSizes(createPlan(createRows(40)))).toEqual([
    ['Hill 1', 16],
    ['Hill 2', 16],
    ['Hill 3', 8],
  ]);
});

test('keeps the row order across numbered profiles', () => {
  const rows = createRows(40);

  const targets = createPlan(rows).profiles.flatMap((profile) => profile.targets);

  expect(targets.map(({ label, host }) => `${label},${host}`)).toEqual(rows);
});

test('truncates a 40-character name to make room for its number', () => {
  const plan = createPlan(createRows(17), { profileName: 'x'.repeat(40) });

  expect(plan.profiles[1].name).toBe(`${'x'.repeat(38)} 2`);
});

test('gives a profile an unused name when its own is taken', () => {
  const plan = createPlan(createRows(1), { existingNames: ['HILL', 'hill (2)'] });

  expect(plan.profiles[0]).toMatchObject({ name: 'Hill (3)', requestedName: 'Hill' });
});

test('keeps a numbered profile apart from an imported profile of the same name', () => {
  const plan = createPlan(['label,host,site', ...createRows(17), 'T1,127.0.1.1,Hill 2']);

  expect(plan.profiles.map(({ name }) => name)).toEqual(['Hill 1', 'Hill 2', 'Hill 2 (2)']);
});

test('reports a repeated label as an invalid row', () => {
  const plan = createPlan(['T1,127.0.0.1', ' t1 ,127.0.0.2']);

  expect(plan).toMatchObject({
    targetCount: 1,
    invalidRows: [{ lineNumber: 2, message: expect.stringContaining('Line 1 has the same label') }],
  });
});

test('lists invalid rows of every cause in line order', () => {
  const plan = createPlan(['T1,127.0.0.1', 'T1,127.0.0.2', 'T3,127.0.3', 'T1,127.0.0.4']);

  expect(plan.invalidRows.map(({ lineNumber }) => lineNumber)).toEqual([2, 3, 4]);
});

test('warns when two park network targets share an address', () => {
  const plan = createPlan(['T1,127.0.0.1', 'T2,127.0.0.1']);

  expect(plan.warnings).toMatchObject([
    { lineNumber: 2, message: expect.stringContaining('T1 on line 1 has the same address') },
  ]);
});

test('lets direct targets share an address without a warning', () => {
  expect(createPlan(['T1,127.0.0.1', 'T2,127.0.0.1'], { route: 'direct' }).warnings).toEqual([]);
});
