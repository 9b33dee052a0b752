import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { Headers, Request, Response } from 'whatwg-fetch';

import { createClientWithFetch, createFailure } from '@/tests/support/testClient';

// The axios build and the polyfills that React Native loads on a phone, in place of Node's own.
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));
Object.assign(globalThis, { AbortController, AbortSignal, Headers, Request, Response });

function rejectOnAbort({ signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('fetch failed')));
  });
}

async function sendWrite(fetch, signal = new AbortController().signal) {
  const { client } = await createClientWithFetch(fetch, { host: '127.0.0.1', port: 80 });
  return client.writeVariable('a', 1, { token: 't', signal });
}

beforeEach(() => jest.useFakeTimers());

test("passes the options that the Request polyfill drops as fetch's second argument", async () => {
  const fetch = jest.fn(async () => new Response('{"result":"ok"}'));

  await sendWrite(fetch);

  expect(fetch).toHaveBeenCalledWith(expect.any(Request), {
    redirect: 'manual',
    credentials: 'omit',
  });
});

test('reads a response without a body stream', async () => {
  const result = await sendWrite(async () => new Response('{"result":"ok"}'));

  expect(result).toEqual({ isOk: true, value: { result: 'ok', message: '' } });
});

test('refuses a response above 16 MB without a body stream', async () => {
  const result = await sendWrite(async () => new Response(' '.repeat(16 * 1024 * 1024 + 1)));

  expect(result).toEqual(createFailure('responseTooLarge'));
});

test('reports a timeout without an error code as noResponse', async () => {
  const result = sendWrite(rejectOnAbort);

  await jest.advanceTimersByTimeAsync(3000);

  expect(await result).toEqual(createFailure('noResponse'));
});

test('reports an abort without a reason as cancelled', async () => {
  const abortController = new AbortController();
  const result = sendWrite(rejectOnAbort, abortController.signal);
  await jest.advanceTimersByTimeAsync(100);

  abortController.abort();

  expect(await result).toEqual(createFailure('cancelled'));
});
