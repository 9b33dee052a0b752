import { IDLE_STATUS, isDifferentTurbine, reduceSession } from '@/utils/session/sessionStatus';

const EVENTS = {
  connectRequested: {},
  loginSucceeded: { accessLevel: 'readwrite', serialNumber: 'A', timeMs: 1 },
  connectFailed: { errorCode: 'noResponse' },
  authenticationRejected: { errorCode: 'credentialsRejected' },
  pollSucceeded: { timeMs: 2 },
  pollMissed: { errorCode: 'noResponse' },
  reconnectTimedOut: {},
  identityConfirmed: {},
  disconnected: {},
};

function applyEvents(status, ...types) {
  return types.reduce((current, type) => reduceSession(current, { type, ...EVENTS[type] }), status);
}

function applyLogin(status, overrides) {
  return reduceSession(status, { type: 'loginSucceeded', ...EVENTS.loginSucceeded, ...overrides });
}

const connecting = applyEvents(IDLE_STATUS, 'connectRequested');
const connected = applyEvents(connecting, 'loginSucceeded');
const reconnecting = applyEvents(connected, 'pollMissed', 'pollMissed', 'pollMissed');
const offline = applyEvents(reconnecting, 'reconnectTimedOut');
const failed = applyEvents(connected, 'authenticationRejected');
const STATUSES = { idle: IDLE_STATUS, connecting, connected, reconnecting, offline, failed };

const TRANSITIONS = [
  ['idle', 'connectRequested', 'connecting'],
  ['connecting', 'loginSucceeded', 'connected'],
  ['connecting', 'connectFailed', 'failed'],
  ['connecting', 'authenticationRejected', 'failed'],
  ['connecting', 'disconnected', 'idle'],
  ['connected', 'authenticationRejected', 'failed'],
  ['connected', 'disconnected', 'idle'],
  ['reconnecting', 'pollSucceeded', 'connected'],
  ['reconnecting', 'reconnectTimedOut', 'offline'],
  ['reconnecting', 'authenticationRejected', 'failed'],
  ['reconnecting', 'disconnected', 'idle'],
  ['offline', 'connectRequested', 'connecting'],
  ['offline', 'disconnected', 'idle'],
  ['failed', 'connectRequested', 'connecting'],
  ['failed', 'disconnected', 'idle'],
];

const OTHER_PAIRS = Object.keys(STATUSES)
  .flatMap((state) => Object.keys(EVENTS).map((type) => [state, type]))
  .filter(([state, type]) => !TRANSITIONS.some((row) => row[0] === state && row[1] === type));

test.each(TRANSITIONS)('transitions from %s on %s to %s', (state, type, expectedState) => {
  expect(applyEvents(STATUSES[state], type).state).toBe(expectedState);
});

test.each(OTHER_PAIRS)('stays %s on %s', (state, type) => {
  expect(applyEvents(STATUSES[state], type).state).toBe(state);
});

test.each([
  [2, 'connected'],
  [3, 'reconnecting'],
])('after %i consecutive missed polls the state is %s', (count, expectedState) => {
  expect(applyEvents(connected, ...Array(count).fill('pollMissed')).state).toBe(expectedState);
});

test('a successful poll resets the missed poll count', () => {
  const status = applyEvents(connected, 'pollMissed', 'pollMissed', 'pollSucceeded', 'pollMissed');
  expect(status.state).toBe('connected');
});

test('a reconnect resets the missed poll count', () => {
  const status = applyEvents(offline, 'connectRequested', 'loginSucceeded', 'pollMissed');
  expect(status.state).toBe('connected');
});

test('an unanswered reconnect returns to offline', () => {
  expect(applyEvents(offline, 'connectRequested', 'connectFailed').state).toBe('offline');
});

test('each login replaces the access level', () => {
  expect(applyLogin(connected, { accessLevel: 'read' }).accessLevel).toBe('read');
});

test('the first login needs no identity confirmation without a serial number', () => {
  expect(applyLogin(connecting, { serialNumber: null }).isIdentityUnconfirmed).toBe(false);
});

test.each([
  ['A', 'A', false],
  [null, null, true],
  ['A', null, true],
  [null, 'A', true],
])(
  'serial number %s followed by %s sets isIdentityUnconfirmed to %s',
  (first, second, expected) => {
    const status = applyLogin(applyLogin(connecting, { serialNumber: first }), {
      serialNumber: second,
    });
    expect(status.isIdentityUnconfirmed).toBe(expected);
  },
);

test('identityConfirmed clears isIdentityUnconfirmed', () => {
  const status = applyEvents(applyLogin(connected, { serialNumber: null }), 'identityConfirmed');
  expect(status.isIdentityUnconfirmed).toBe(false);
});

test('a login without a serial number does not hide a later mismatch', () => {
  expect(isDifferentTurbine(applyLogin(connected, { serialNumber: null }), 'B')).toBe(true);
});
