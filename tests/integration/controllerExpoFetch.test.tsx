import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { fetch } from 'expo/fetch';
import { Headers, Request, Response } from 'whatwg-fetch';

import { createClientWithFetch, createFailure, CREDENTIALS } from '@/tests/support/testClient';

// The JavaScript that runs on a phone: React Native's polyfills, axios's browser build and
// expo/fetch. Only the native module is a fake. abort-controller and whatwg-fetch are not in
// package.json, because their versions must be the ones that React Native depends on.
Object.assign(globalThis, { AbortController, AbortSignal, Headers, Request, Response });
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

let mockResponses;
let mockRequests;

// Follows Android's module, whose text() resolves with the received part of a cancelled body.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  class NativeResponse {
    addListener() {}
    get status() {
      return this.fixture.status ?? 200;
    }
    get _rawHeaders() {
      return Object.entries(this.fixture.headers ?? {});
    }
    async text() {
      if (this.fixture.isStalled) await this.cancellation;
      return this.fixture.text ?? '';
    }
  }

  class NativeRequest {
    isCancelled = false;
    constructor(response) {
      this.response = response;
      response.cancellation = new Promise((resolve) => (this.resolveCancellation = resolve));
    }
    async start(url, init, body) {
      mockRequests.push(Object.assign(this, { url, init, body }));
      this.response.fixture = mockResponses.shift();
      if (this.response.fixture !== undefined) return;
      await this.response.cancellation;
      throw new Error('Fetch request has been canceled');
    }
    cancel() {
      this.isCancelled = true;
      this.resolveCancellation();
    }
  }

  return { ExpoFetchModule: { NativeRequest, NativeResponse } };
});

const MAX_RESPONSE_BYTE_COUNT = 16 * 1024 * 1024;

/** A request after the last of `responses` is never answered. */
async function createExpoClient(responses) {
  mockResponses = responses;
  mockRequests = [];
  const { client } = await createClientWithFetch(fetch, { host: '127.0.0.1', port: 8080 });
  const abortController = new AbortController();
  const { signal } = abortController;
  return { client, abortController, signal, context: { token: 'token-1', signal } };
}

beforeEach(() => jest.useFakeTimers());

describe('the native request', () => {
  test('has the headers, and the options that the Request polyfill drops', async () => {
    const { client, context } = await createExpoClient([{}]);

    await client.writeVariable('a', 1, context);

    expect(mockRequests[0].init).toEqual({
      method: 'POST',
      redirect: 'manual',
      credentials: 'omit',
      headers: expect.arrayContaining([
        ['authorization', 'Bearer token-1'],
        ['cache-control', 'no-cache, no-store'],
        ['connection', 'close'],
        ['content-type', 'application/json'],
      ]),
    });
  });

  test('has a non-ASCII password as UTF-8', async () => {
    const { client, signal } = await createExpoClient([{ status: 401 }, {}]);

    await client.logIn(CREDENTIALS, signal);

    expect(JSON.parse(Buffer.from(mockRequests[1].body).toString())).toEqual(CREDENTIALS);
  });

  test('has a percent-encoded id and no body for a read', async () => {
    const { client, context } = await createExpoClient([{}]);

    await client.readVariables(['Öl&1', 'b'], context);

    expect(mockRequests).toMatchObject([
      { url: 'http://127.0.0.1:8080/variables?id=%C3%96l%261&id=b', body: null },
    ]);
  });

  test('is cancelled at the timeout', async () => {
    const { client, context } = await createExpoClient([]);

    void client.readMenu(context);
    await jest.advanceTimersByTimeAsync(3000);

    expect(mockRequests[0].isCancelled).toBe(true);
  });

  test('is cancelled when Content-Length exceeds 16 MB', async () => {
    const headers = { 'Content-Length': String(MAX_RESPONSE_BYTE_COUNT + 1) };
    const { client, context } = await createExpoClient([{ headers, isStalled: true }]);

    const result = await client.readMenu(context);

    expect(result).toEqual(createFailure('responseTooLarge'));
    expect(mockRequests[0].isCancelled).toBe(true);
  });
});

test.each([
  ['a Basic challenge', { 'WWW-Authenticate': 'Basic realm="router"' }],
  ['a web page whose body was lost', { 'Content-Type': 'text/html', 'Content-Length': '512' }],
  ['a chunked web page whose body was lost', { 'Content-Type': 'text/html; charset=utf-8' }],
])('sends no password after a 401 with %s', async (_description, headers) => {
  const { client, signal } = await createExpoClient([{ status: 401, headers }, {}]);

  await client.logIn(CREDENTIALS, signal);

  expect(mockRequests).toHaveLength(1);
});

test('accepts JSON after a byte order mark, which the native text() keeps', async () => {
  const { client, context } = await createExpoClient([{ text: '\uFEFF{"alarms":[]}' }]);

  expect(await client.readAlarms(context)).toEqual({ isOk: true, value: [] });
});

test('refuses a body above 16 MB without Content-Length', async () => {
  const text = ' '.repeat(MAX_RESPONSE_BYTE_COUNT + 1);
  const { client, context } = await createExpoClient([{ text }]);

  expect(await client.readMenu(context)).toEqual(createFailure('responseTooLarge'));
});

test.each([
  ['before the headers', []],
  ['in the body', [{ text: '{"nodes":[', isStalled: true }]],
])('reports a timeout %s as noResponse', async (_description, responses) => {
  const { client, context } = await createExpoClient(responses);

  const result = client.readAlarms(context);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toEqual(createFailure('noResponse'));
});

test('reports an abort without a reason as cancelled', async () => {
  const { client, context, abortController } = await createExpoClient([]);
  const result = client.readMenu(context);
  await jest.advanceTimersByTimeAsync(100);

  abortController.abort();

  expect(await result).toEqual(createFailure('cancelled'));
});
