import { createSessionClock } from '@/utils/session/sessionClock';
import { createVariableStore } from '@/utils/variables/variableStore';

const HOUR_MS = 3_600_000;
const LIVE_READING = { value: 1, isStale: false, ageSeconds: null };

function createStaleReading(ageSeconds) {
  return { value: 1, isStale: true, ageSeconds };
}

// Controller times here start at 0, decades away from the phone's clock.
function createSample(overrides = {}) {
  return { id: 'a', value: 1, timestampMs: 0, quality: 'good', ...overrides };
}

function createTestStore({ isSubscribed = true } = {}) {
  jest.useFakeTimers();
  const store = createVariableStore({
    clock: createSessionClock(),
    isSubscribed: () => isSubscribed,
  });
  store.setIsPolling(true);

  function receiveSamples(samples, serverTimeMs = 0) {
    store.applyResponse(store.createRequest(samples.map(({ id }) => id)), {
      serverTimeMs,
      samples,
    });
  }
  return { store, receiveSamples, getReading: (id = 'a') => store.getState().get(id) };
}

test.each([
  [5000, LIVE_READING],
  [5001, createStaleReading(5)],
  [42_500, createStaleReading(42)],
])('%i ms after the last response the reading is %j', (durationMs, expectedReading) => {
  const { receiveSamples, getReading } = createTestStore();
  receiveSamples([createSample()]);

  jest.advanceTimersByTime(durationMs);

  expect(getReading()).toEqual(expectedReading);
});

test('the age is the distance from serverTime plus the time since the request was sent', () => {
  const { store, getReading } = createTestStore();
  const request = store.createRequest(['a']);
  jest.advanceTimersByTime(2000);

  store.applyResponse(request, { serverTimeMs: 4000, samples: [createSample()] });

  expect(getReading()).toEqual(createStaleReading(6));
});

test('a timestamp far ahead of serverTime is stale', () => {
  const { receiveSamples, getReading } = createTestStore();

  receiveSamples([createSample({ timestampMs: HOUR_MS })]);

  expect(getReading().isStale).toBe(true);
});

test('without serverTime the age counts from the newest timestamp in the response', () => {
  const { receiveSamples, getReading } = createTestStore();

  receiveSamples([createSample(), createSample({ id: 'b', timestampMs: 8000 })], null);

  expect([getReading('a'), getReading('b')]).toEqual([createStaleReading(8), LIVE_READING]);
});

test.each([0, null])('with serverTime %s a repeated timestamp keeps ageing', (serverTimeMs) => {
  const { receiveSamples, getReading } = createTestStore();
  receiveSamples([createSample()], serverTimeMs);
  jest.advanceTimersByTime(7000);

  receiveSamples([createSample()], serverTimeMs);

  expect(getReading()).toEqual(createStaleReading(7));
});

test('a variable first read after the controller time stopped is stale', () => {
  const { receiveSamples, getReading } = createTestStore();
  const samples = [createSample(), createSample({ id: 'b' })];
  receiveSamples(samples, null);
  jest.advanceTimersByTime(9000);

  receiveSamples([...samples, createSample({ id: 'c' })], null);

  expect(getReading('c')).toEqual(createStaleReading(9));
});

describe('without serverTime', () => {
  /** `receivePoll` receives the running variables a and b, after `delayMs`. The first poll is at 0. */
  function createPolledStore(...firstSamples) {
    const context = createTestStore();
    function receivePoll(timestampMs, otherSamples = [], delayMs = 1000) {
      jest.advanceTimersByTime(delayMs);
      const runningSamples = ['a', 'b'].map((id) => createSample({ id, timestampMs }));
      context.receiveSamples([...runningSamples, ...otherSamples], null);
    }
    receivePoll(0, firstSamples);
    return { ...context, receivePoll };
  }
  const FROZEN_SAMPLE = createSample({ id: 'frozen' });

  test.each([13_000, HOUR_MS])(
    'a frozen sample first read after the clock was set back by %i ms has its true age',
    (stepMs) => {
      const { receivePoll, getReading } = createPolledStore();
      receivePoll(1000 - stepMs);

      receivePoll(11_500 - stepMs, [FROZEN_SAMPLE], 10_500);

      expect(getReading('frozen')).toEqual(createStaleReading(11));
    },
  );

  test('a first timestamp far ahead of the running ones leaves them live', () => {
    const { receivePoll, getReading } = createPolledStore();

    receivePoll(1000, [{ ...FROZEN_SAMPLE, timestampMs: HOUR_MS }]);

    expect(getReading('a')).toEqual(LIVE_READING);
  });

  test('a frozen sample leaves the running ones live after the clock is set back', () => {
    const { receivePoll, getReading } = createPolledStore(FROZEN_SAMPLE);
    receivePoll(6000, [FROZEN_SAMPLE], 6000);

    receivePoll(7000 - HOUR_MS, [FROZEN_SAMPLE]);

    expect(getReading('a')).toEqual(LIVE_READING);
  });

  test('samples that all froze between two distant polls are stale', () => {
    const { receivePoll, getReading } = createPolledStore();

    receivePoll(10_000, [], 60_000);

    expect(getReading('a')).toEqual(createStaleReading(50));
  });

  test.each([
    [-60_000, createStaleReading(69)],
    [9000, LIVE_READING],
  ])('a single variable with timestamp %i read at 9000 is %j', (timestampMs, expectedReading) => {
    const { receiveSamples, getReading } = createPolledStore();
    jest.advanceTimersByTime(9000);

    receiveSamples([createSample({ id: 'c', timestampMs })], null);

    expect(getReading('c')).toEqual(expectedReading);
  });
});

test('quality stale is stale at any age', () => {
  const { receiveSamples, getReading } = createTestStore();

  receiveSamples([createSample({ quality: 'stale' })]);

  expect(getReading()).toEqual(createStaleReading(0));
});

test.each([
  ['a bad', [createSample({ value: null, quality: 'bad' })]],
  ['an omitted', []],
])('%s sample removes the previous value', (_, samples) => {
  const { store, receiveSamples, getReading } = createTestStore();
  receiveSamples([createSample()]);

  store.applyResponse(store.createRequest(['a']), { serverTimeMs: 0, samples });

  expect(getReading().value).toBeNull();
});

test('a response to an earlier request does not overwrite a later one', () => {
  const { store, receiveSamples, getReading } = createTestStore();
  const earlierRequest = store.createRequest(['a']);
  receiveSamples([createSample({ value: 2 })]);

  store.applyResponse(earlierRequest, { serverTimeMs: 0, samples: [createSample()] });

  expect(getReading().value).toBe(2);
});

test('a new sample with the same value keeps the identity of the reading', () => {
  const { receiveSamples, getReading } = createTestStore();
  receiveSamples([createSample()]);
  const reading = getReading();

  receiveSamples([createSample({ timestampMs: 1000 })], 1000);

  expect(getReading()).toBe(reading);
});

test('the age advances after the wall clock is set back', () => {
  const { receiveSamples, getReading } = createTestStore();
  receiveSamples([createSample()]);

  jest.setSystemTime(Date.now() - HOUR_MS);
  jest.advanceTimersByTime(6500);

  expect(getReading()).toEqual(createStaleReading(6));
});

test('a reading is stale as soon as polling stops', () => {
  const { store, receiveSamples, getReading } = createTestStore();
  receiveSamples([createSample()]);

  store.setIsPolling(false);

  expect(getReading().isStale).toBe(true);
});

test('the age includes sleep as soon as polling resumes', () => {
  const { store, receiveSamples, getReading } = createTestStore();
  receiveSamples([createSample()]);
  store.setIsPolling(false);

  jest.setSystemTime(Date.now() + HOUR_MS);
  store.setIsPolling(true);

  expect(getReading()).toEqual(createStaleReading(3600));
});

test('a response to a request from before the background is stale', () => {
  const { store, getReading } = createTestStore();
  const request = store.createRequest(['a']);
  store.setIsPolling(false);
  store.setIsPolling(true);

  store.applyResponse(request, { serverTimeMs: 0, samples: [createSample()] });

  expect(getReading().isStale).toBe(true);
});

test('an unsubscribed variable keeps ageing', () => {
  const { receiveSamples, getReading } = createTestStore({ isSubscribed: false });
  receiveSamples([createSample()]);

  jest.advanceTimersByTime(20_500);

  expect(getReading()).toEqual(createStaleReading(20));
});

test.each([
  [true, 1],
  [false, 0],
])('with isSubscribed %s, %i readings remain after 2 minutes', (isSubscribed, expectedCount) => {
  const { store, receiveSamples } = createTestStore({ isSubscribed });
  receiveSamples([createSample()]);

  jest.advanceTimersByTime(120_000);

  expect(store.getState().size).toBe(expectedCount);
});
