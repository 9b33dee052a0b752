import { getEventListeners } from 'node:events';

import {
  createFailure,
  createJsonHandler,
  createTestClient,
  CREDENTIALS,
  REQUEST_CONTEXT,
  SIGNAL,
} from '@/tests/support/testClient';
import { confirmHost, revokeHostConfirmation } from '@/utils/settings/hostConfirmations';

const PUBLIC_HOST = '203.0.113.10';
const MAX_RESPONSE_BYTE_COUNT = 16 * 1024 * 1024;

const OPERATIONS = Object.entries({
  probeController: (client) => client.probeController(SIGNAL),
  logIn: (client) => client.logIn(CREDENTIALS, SIGNAL),
  readVariables: (client) => client.readVariables(['a'], REQUEST_CONTEXT),
  readMenu: (client) => client.readMenu(REQUEST_CONTEXT),
  readAlarms: (client) => client.readAlarms(REQUEST_CONTEXT),
  writeVariable: (client) => client.writeVariable('a', 1, REQUEST_CONTEXT),
});

function createPendingPromise() {
  return new Promise(() => {});
}

beforeEach(() => jest.useFakeTimers());

describe.each(OPERATIONS)('%s', (_name, runOperation) => {
  test('disables redirects, cookies, the HTTP cache and connection reuse', async () => {
    const { client, requests } = await createTestClient(createJsonHandler({}));

    await runOperation(client);

    expect(requests.at(-1)).toMatchObject({
      redirect: 'manual',
      credentials: 'omit',
      headers: { 'cache-control': 'no-cache, no-store', connection: 'close' },
    });
  });

  test('sends nothing to an unconfirmed public host', async () => {
    const { client, requests } = await createTestClient(createJsonHandler({}), PUBLIC_HOST);

    const result = await runOperation(client);

    expect(result).toEqual(createFailure('unconfirmedHost'));
    expect(requests).toEqual([]);
  });

  test('reduces a network error to an error code, without a retry', async () => {
    const { client, requests } = await createTestClient(() => Promise.reject(new Error('reset')));

    const result = await runOperation(client);

    expect(result).toStrictEqual(createFailure('noResponse'));
    expect(requests).toHaveLength(1);
  });
});

test('sends to a public host once it is confirmed', async () => {
  const { client, settingsStore } = await createTestClient(createJsonHandler({}), PUBLIC_HOST);

  await confirmHost(settingsStore, PUBLIC_HOST);

  expect(await client.probeController(SIGNAL)).toEqual({ isOk: true, value: null });
});

test('stops sending to a host whose confirmation was revoked', async () => {
  const { client, settingsStore } = await createTestClient(createJsonHandler({}), PUBLIC_HOST);
  await confirmHost(settingsStore, PUBLIC_HOST);
  await client.probeController(SIGNAL);

  await revokeHostConfirmation(settingsStore, PUBLIC_HOST);

  expect(await client.probeController(SIGNAL)).toEqual(createFailure('unconfirmedHost'));
});

test('aborts a request after the current requestTimeoutMs', async () => {
  const { client, settingsStore, requests } = await createTestClient(createPendingPromise);
  await settingsStore.update((settings) => ({ ...settings, requestTimeoutMs: 7000 }));

  const result = client.readMenu(REQUEST_CONTEXT);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual(createFailure('noResponse'));
  expect(requests[0].finishedAtMs - requests[0].sentAtMs).toBe(7000);
});

test.each([
  ['readMenu', 119_000, { isOk: true }],
  ['readMenu', 121_000, createFailure('noResponse')],
  ['readAlarms', 4000, createFailure('noResponse')],
])('%s maps a body that takes %d ms to %j', async (methodName, delayMs, expected) => {
  const body = new ReadableStream({
    async start(controller) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      controller.enqueue(Buffer.from('{"nodes":[],"variables":[],"alarms":[]}'));
      controller.close();
    },
  });
  const { client } = await createTestClient(() => new Response(body));

  const result = client[methodName](REQUEST_CONTEXT);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await result).toMatchObject(expected);
});

test("aborts a request with the caller's signal", async () => {
  const { client, requests } = await createTestClient(createPendingPromise);
  const abortController = new AbortController();
  const result = client.probeController(abortController.signal);
  await jest.advanceTimersByTimeAsync(100);

  abortController.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(await result).toEqual(createFailure('cancelled'));
  expect(requests[0].finishedAtMs - requests[0].sentAtMs).toBe(100);
});

test('sends nothing when the signal is already aborted', async () => {
  const { client, requests } = await createTestClient(createJsonHandler({ result: 'ok' }));

  const result = await client.writeVariable('a', 1, { token: 't', signal: AbortSignal.abort() });

  expect(result).toEqual(createFailure('cancelled'));
  expect(requests).toEqual([]);
});

test('leaves no timer or abort listener after a response', async () => {
  const { client } = await createTestClient(createJsonHandler({}));
  const { signal } = new AbortController();

  await client.probeController(signal);
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
  expect(getEventListeners(signal, 'abort')).toEqual([]);
});

test.each([
  [MAX_RESPONSE_BYTE_COUNT, { isOk: true, value: [] }],
  [MAX_RESPONSE_BYTE_COUNT + 1, createFailure('responseTooLarge')],
])('maps a body of %d bytes to %j', async (byteCount, expected) => {
  const { client } = await createTestClient(() => new Response('{"alarms":[]}'.padEnd(byteCount)));

  expect(await client.readAlarms(REQUEST_CONTEXT)).toEqual(expected);
});
