import { createFakeNetwork } from '@/dev/fakes/fakeNetwork';

beforeEach(() => jest.useFakeTimers({ now: 1000 }));

function createEchoNetwork() {
  const network = createFakeNetwork();
  for (const port of [80, 8101]) {
    network.addServer({ host: '127.0.0.1', port }, async (request) =>
      Response.json({ port, body: await request.text() }),
    );
  }
  return network;
}

test.each([
  ['http://127.0.0.1/login', 80],
  ['http://127.0.0.1:8101/login', 8101],
])('delivers %s to the server on port %i', async (url, port) => {
  const response = await createEchoNetwork().fetch(url, { method: 'POST', body: 'text' });

  expect(await response.json()).toEqual({ port, body: 'text' });
});

test('records each part of a request', async () => {
  const network = createEchoNetwork();
  const request = new Request('http://127.0.0.1/write?a=1', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{}',
  });

  await network.fetch(request, { redirect: 'manual', credentials: 'omit' });

  expect(network.requests).toEqual([
    {
      url: 'http://127.0.0.1/write?a=1',
      path: '/write',
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{}',
      redirect: 'manual',
      credentials: 'omit',
      sentAtMs: 1000,
      finishedAtMs: 1000,
    },
  ]);
});

test('ignores a redirect option on the Request, as a phone does', async () => {
  const network = createEchoNetwork();

  await network.fetch(new Request('http://127.0.0.1/', { redirect: 'manual' }));

  expect(network.requests[0].redirect).toBeUndefined();
});

test('a request to an address without a server ends only when it is aborted', async () => {
  const network = createEchoNetwork();
  const abortController = new AbortController();
  const responsePromise = network.fetch('http://127.0.0.2/', { signal: abortController.signal });

  await jest.advanceTimersByTimeAsync(3000);
  abortController.abort();

  await expect(responsePromise).rejects.toMatchObject({ name: 'AbortError' });
  expect(network.requests[0].finishedAtMs).toBe(4000);
});

test('sends nothing if the signal is already aborted', async () => {
  const network = createEchoNetwork();

  const responsePromise = network.fetch('http://127.0.0.1/', { signal: AbortSignal.abort() });

  await expect(responsePromise).rejects.toMatchObject({ name: 'AbortError' });
  expect(network.requests).toEqual([]);
});
