import { TEST_LOGINS } from '@/dev/testLogins';
import { createProfileFormSchema, omitUnchangedPasswords } from '@/utils/profiles/profileForm';

const TARGET = {
  targetId: null,
  label: 'WTG 01',
  host: '10.20.0.11',
  port: '80',
  route: 'park',
  passwordStatus: 'required',
  ...TEST_LOGINS.readwrite,
};

function parseForm(values, rules = {}) {
  const schema = createProfileFormSchema({
    otherProfileNames: ['Park B'],
    shouldSavePasswords: true,
    ...rules,
  });
  return schema.safeParse({ name: 'Park A', targets: [TARGET], ...values });
}

function parseTarget(overrides, rules = {}) {
  return parseForm({ targets: [{ ...TARGET, ...overrides }] }, rules);
}

function getErrorPaths(result) {
  return result.error?.issues.map(({ path }) => path.join('.')).sort() ?? [];
}

test('converts typed text to a profile update', () => {
  const result = parseForm({
    name: ' Park\u00a0 A ',
    targets: [{ ...TARGET, label: ' WTG 01', host: ' WTG01.Local ', port: ' 8080' }],
  });

  expect(result.data).toEqual({
    name: 'Park A',
    targets: [
      {
        id: null,
        label: 'WTG 01',
        host: 'wtg01.local',
        port: 8080,
        route: 'park',
        ...TEST_LOGINS.readwrite,
      },
    ],
  });
});

test('takes the port from the host text when it has one', () => {
  expect(parseTarget({ host: '10.20.0.7:8080', port: '80' }).data.targets[0].port).toBe(8080);
});

test('keeps a password exactly as typed', () => {
  const password = ` ${TEST_LOGINS.read.password}u\u0308\t`;

  expect(parseTarget({ password }).data.targets[0].password).toBe(password);
});

test('accepts each field at its limit', () => {
  const target = { ...TARGET, label: 'x'.repeat(40), login: 'x'.repeat(64), port: '65535' };

  expect(getErrorPaths(parseForm({ name: 'x'.repeat(40), targets: [target] }))).toEqual([]);
});

test.each([' ', 'x'.repeat(41), ' park b ', 'Park\u0000'])('rejects the name %j', (name) => {
  expect(getErrorPaths(parseForm({ name }))).toEqual(['name']);
});

test.each([
  ['label', ' '],
  ['label', 'x'.repeat(41)],
  ['host', '300.1.1.1'],
  ['port', ''],
  ['port', '0'],
  ['port', '65536'],
  ['port', '8e1'],
  ['login', ' '],
  ['login', 'x'.repeat(65)],
  ['password', ''],
])('rejects the %s %j', (fieldName, text) => {
  expect(getErrorPaths(parseTarget({ [fieldName]: text }))).toEqual([`targets.0.${fieldName}`]);
});

test.each([0, 17])('rejects %i targets', (targetCount) => {
  const targets = Array.from({ length: targetCount }, (_, index) => ({
    ...TARGET,
    label: `T${index}`,
  }));

  expect(getErrorPaths(parseForm({ targets }))).toEqual(['targets']);
});

test('reports a repeated label on the later target', () => {
  const result = parseForm({ targets: [TARGET, { ...TARGET, label: ' wtg 01' }] });

  expect(getErrorPaths(result)).toEqual(['targets.1.label']);
});

test('reports all errors at once', () => {
  const result = parseForm({
    name: '',
    targets: [TARGET, { ...TARGET, host: '', port: '', password: '' }],
  });

  expect(getErrorPaths(result)).toEqual([
    'name',
    'targets.1.host',
    'targets.1.label',
    'targets.1.password',
    'targets.1.port',
  ]);
});

test.each(['unreadable', 'notSaved'])(
  'accepts an empty password with status %s',
  (passwordStatus) => {
    expect(getErrorPaths(parseTarget({ password: '', passwordStatus }))).toEqual([]);
  },
);

test('accepts an empty password while shouldSavePasswords is false', () => {
  expect(getErrorPaths(parseTarget({ password: '' }, { shouldSavePasswords: false }))).toEqual([]);
});

test.each([
  ['empties the unchanged password of a saved target', 'saved', TARGET.password, ''],
  ['keeps a changed password', 'saved', TEST_LOGINS.read.password, TEST_LOGINS.read.password],
  ['keeps the inherited password of a new target', null, TARGET.password, TARGET.password],
])('omitUnchangedPasswords %s', (_behaviour, id, password, expectedPassword) => {
  const initialValues = { name: 'Park A', targets: [{ ...TARGET, targetId: 'saved' }] };

  const update = omitUnchangedPasswords({ targets: [{ id, password }] }, initialValues);

  expect(update.targets[0].password).toBe(expectedPassword);
});
