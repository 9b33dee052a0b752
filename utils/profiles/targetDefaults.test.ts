import { TEST_LOGINS } from '@/dev/testLogins';
import { createBlankTarget, createTargetCopy } from '@/utils/profiles/targetDefaults';

const SOURCE = {
  targetId: 'saved-target',
  label: 'WTG 07',
  host: '10.20.0.17',
  port: '8080',
  route: 'park',
  passwordStatus: 'required',
  ...TEST_LOGINS.readwrite,
};

function copyTarget(overrides, otherTargets = []) {
  const source = { ...SOURCE, ...overrides };
  return createTargetCopy(source, [source, ...otherTargets]);
}

describe('createBlankTarget', () => {
  test('takes the port, route, login and password of the previous target', () => {
    const previousTarget = { ...SOURCE, route: 'direct' };

    expect(createBlankTarget(previousTarget)).toEqual({
      ...previousTarget,
      targetId: null,
      label: '',
      host: '',
    });
  });

  test('takes a port that is still part of the previous host text', () => {
    expect(createBlankTarget({ ...SOURCE, host: '10.20.0.17:81' }).port).toBe('81');
  });

  test('requires a password when that of the previous target is unreadable', () => {
    const previousTarget = { ...SOURCE, password: '', passwordStatus: 'unreadable' };

    expect(createBlankTarget(previousTarget).passwordStatus).toBe('required');
  });
});

describe('createTargetCopy', () => {
  test('increments label and address and keeps the other fields', () => {
    expect(copyTarget({})).toEqual({
      ...SOURCE,
      targetId: null,
      label: 'WTG 08',
      host: '10.20.0.18',
    });
  });

  test.each([
    ['WTG 09', 'WTG 10'],
    ['T99', 'T100'],
    ['Row 2 WTG 007 (nacelle)', 'Row 2 WTG 008 (nacelle)'],
    ['WTG 07 (V90)', 'WTG 08 (V90)'],
    ['Turbine (7)', 'Turbine (8)'],
    ['Service port', 'Service port copy'],
    [`${'x'.repeat(39)}9`, `${'x'.repeat(35)} copy`],
    ['', ''],
  ])('derives from label %j the label %j', (label, expectedLabel) => {
    expect(copyTarget({ label }).label).toBe(expectedLabel);
  });

  test.each([
    ['10.20.0.009', '10.20.0.10'],
    ['wtg07.park2.local', 'wtg08.park2.local'],
  ])('increments host %s to %s', (host, expectedHost) => {
    expect(copyTarget({ host }).host).toBe(expectedHost);
  });

  test.each(['10.20.0.254', '10.20.0.255', 'gateway.park2.local', '10.20.0'])(
    'leaves the host empty after %s',
    (host) => {
      expect(copyTarget({ host }).host).toBe('');
    },
  );

  test('keeps the address of a direct target', () => {
    expect(copyTarget({ route: 'direct' })).toMatchObject({ label: 'WTG 08', host: '10.20.0.17' });
  });

  test.each([
    ['label', { label: 'wtg 08', host: '10.20.0.50' }],
    ['address', { label: 'Met mast', host: '10.20.0.18' }],
  ])('advances label and address together past a used %s', (_fieldName, otherTarget) => {
    expect(copyTarget({}, [otherTarget])).toMatchObject({ label: 'WTG 09', host: '10.20.0.19' });
  });
});
