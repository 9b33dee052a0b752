import { isHostAllowed } from '@/utils/hosts/hostPolicy';

const PRIVATE_RANGES = [
  { before: '9.255.255.255', first: '10.0.0.0', last: '10.255.255.255', after: '11.0.0.0' },
  { before: '172.15.255.255', first: '172.16.0.0', last: '172.31.255.255', after: '172.32.0.0' },
  {
    before: '192.167.255.255',
    first: '192.168.0.0',
    last: '192.168.255.255',
    after: '192.169.0.0',
  },
  {
    before: '169.253.255.255',
    first: '169.254.0.0',
    last: '169.254.255.255',
    after: '169.255.0.0',
  },
  { before: '100.63.255.255', first: '100.64.0.0', last: '100.127.255.255', after: '100.128.0.0' },
  { before: '126.255.255.255', first: '127.0.0.0', last: '127.255.255.255', after: '128.0.0.0' },
];

test.each(PRIVATE_RANGES)(
  'allows exactly $first to $last without a confirmation',
  ({ before, first, last, after }) => {
    const allowedHosts = [before, first, last, after].filter((host) => isHostAllowed(host, []));

    expect(allowedHosts).toEqual([first, last]);
  },
);

test.each(['wtg07', 'wtg07.local', 'wtg07.lan', 'wtg07.north.internal', 'wtg07.home.arpa'])(
  'allows the private name %s without a confirmation',
  (host) => {
    expect(isHostAllowed(host, [])).toBe(true);
  },
);

test.each([
  '192.186.1.10',
  'wtg07.example.com',
  'wtg07.local.example.com',
  'wtg07.milan',
  'wtg07.myhome.arpa',
  '10.0.0.1.example.com',
])('blocks %s without a confirmation', (host) => {
  expect(isHostAllowed(host, [])).toBe(false);
});

test('allows a confirmed host', () => {
  expect(isHostAllowed('wtg07.example.com', ['wtg07.example.com'])).toBe(true);
});

test.each([
  ['wtg07.example.com', 'example.com'],
  ['example.com', 'wtg07.example.com'],
  ['203.0.113.10', '203.0.113.1'],
])('blocks %s when only %s is confirmed', (host, confirmedHost) => {
  expect(isHostAllowed(host, [confirmedHost])).toBe(false);
});

test.each([
  '010.0.0.1',
  '3405803786',
  '0xcb00710a',
  'example.com#.local',
  'example.com/.local',
  'wtg07@3405803786',
  'example%2ecom',
  'example\u3002com',
  '[2001:db8::1]',
  '',
])('blocks the non-canonical host %j even when it is confirmed', (host) => {
  expect(isHostAllowed(host, [host])).toBe(false);
});
