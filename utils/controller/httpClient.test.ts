import fc from 'fast-check';

import {
  createFailure,
  createJsonHandler,
  createTestClient,
  CREDENTIALS,
  REQUEST_CONTEXT,
  SIGNAL,
} from '@/tests/support/testClient';

const WEB_PAGE = '<!doctype html><title>Router</title>';
const TIMESTAMP = '2027-01-07T14:32:08.000Z';

function createProbeHandler(status, body, challenge) {
  const headers = challenge === '' ? {} : { 'WWW-Authenticate': challenge };
  return () => new Response(body, { status, headers });
}

function getRequestedIds({ url }) {
  return new URL(url).searchParams.getAll('id');
}

function createVariablesResponse(request, serverTime = TIMESTAMP) {
  const variables = getRequestedIds(request).map((id) => ({
    id,
    value: 1,
    timestamp: TIMESTAMP,
    quality: 'good',
  }));
  return Response.json({ serverTime, variables });
}

describe('probeController', () => {
  test.each([
    ['a JSON body', '{"error":"token"}', ''],
    ['an empty body', '', ''],
    ['a Bearer challenge', '', 'Bearer realm="basic"'],
  ])('accepts 401 with %s', async (_description, body, challenge) => {
    const { client } = await createTestClient(createProbeHandler(401, body, challenge));

    expect(await client.probeController(SIGNAL)).toEqual({ isOk: true, value: null });
  });

  test("accepts 401 with Content-Length 0 and a web framework's default Content-Type", async () => {
    const headers = { 'Content-Type': 'text/html', 'Content-Length': '0' };
    const { client } = await createTestClient(() => new Response('', { status: 401, headers }));

    expect(await client.probeController(SIGNAL)).toEqual({ isOk: true, value: null });
  });
});

describe('logIn', () => {
  test.each([
    [200, WEB_PAGE, ''],
    [200, '{}', ''],
    [401, WEB_PAGE, ''],
    [401, '', 'Basic realm="router"'],
    [401, '{}', 'digest realm="camera", nonce="1"'],
    [401, '', 'Bearer, Basic realm="proxy"'],
    [401, '', 'Negotiate'],
    [307, '', ''],
    [403, '{}', ''],
    [404, '', ''],
    [500, '{}', ''],
  ])('sends no password after a probe response %d %j %j', async (status, body, challenge) => {
    const { client, requests } = await createTestClient(
      createProbeHandler(status, body, challenge),
    );

    const result = await client.logIn(CREDENTIALS, SIGNAL);

    expect(result).toEqual(createFailure('notController'));
    expect(requests).toMatchObject([{ method: 'GET', path: '/variables', body: '' }]);
  });

  test('posts only the login and the password, unchanged', async () => {
    const { client, requests } = await createTestClient(createJsonHandler({ token: 't' }));

    await client.logIn({ ...CREDENTIALS, label: 'WTG 01' }, SIGNAL);

    expect(JSON.parse(requests[1].body)).toEqual(CREDENTIALS);
  });

  test('probes again before each login, because another device can take over the address', async () => {
    const { client, requests } = await createTestClient(createJsonHandler({ token: 't' }));

    await client.logIn(CREDENTIALS, SIGNAL);
    await client.logIn(CREDENTIALS, SIGNAL);

    expect(requests.map(({ path }) => path)).toEqual([
      '/variables',
      '/login',
      '/variables',
      '/login',
    ]);
  });

  test.each([
    [401, 'credentialsRejected'],
    [403, 'credentialsRejected'],
    [307, 'invalidResponse'],
    [500, 'invalidResponse'],
  ])('maps status %d to %s', async (status, errorCode) => {
    const { client } = await createTestClient(createJsonHandler({ token: 't' }, status));

    expect(await client.logIn(CREDENTIALS, SIGNAL)).toEqual(createFailure(errorCode));
  });
});

describe('readVariables', () => {
  const LONG_IDS = ['a', 'b'].map((character) => character.repeat(1500));

  test('repeats the id parameter and sends the token as a Bearer header', async () => {
    const { client, requests } = await createTestClient(createVariablesResponse);

    await client.readVariables(['WTUR.W', 'WMET.HorWdSpd'], REQUEST_CONTEXT);

    expect(requests).toMatchObject([
      {
        url: 'http://127.0.0.1:8080/variables?id=WTUR.W&id=WMET.HorWdSpd',
        headers: { authorization: 'Bearer token-1' },
      },
    ]);
  });

  test('returns each id of any list from URLs of at most 2,000 bytes', async () => {
    const idArbitrary = fc.oneof(
      fc.string({ maxLength: 60, size: 'max' }),
      fc.string({ unit: 'grapheme' }),
    );
    const property = fc.asyncProperty(
      fc.array(idArbitrary, { maxLength: 200, size: 'max' }),
      async (ids) => {
        const { client, requests } = await createTestClient(createVariablesResponse);

        const result = await client.readVariables(ids, REQUEST_CONTEXT);

        expect(result.value.samples.map(({ id }) => id)).toEqual(ids);
        expect(requests.filter(({ url }) => Buffer.byteLength(url) > 2000)).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('omits an id that cannot fit in a URL', async () => {
    const { client, requests } = await createTestClient(createVariablesResponse);

    await client.readVariables(['a', 'b'.repeat(2000), 'c'], REQUEST_CONTEXT);

    expect(requests.map(getRequestedIds)).toEqual([['a', 'c']]);
  });

  test('reports the latest serverTime of a split request', async () => {
    const serverTimes = ['2027-01-07T14:32:10Z', '2027-01-07T14:32:09Z'];
    const { client } = await createTestClient((request) =>
      createVariablesResponse(request, serverTimes.shift()),
    );

    const result = await client.readVariables(LONG_IDS, REQUEST_CONTEXT);

    expect(result.value.serverTimeMs).toBe(Date.parse('2027-01-07T14:32:10Z'));
  });

  test('fails when one part of a split request fails', async () => {
    const { client } = await createTestClient((request) =>
      request.url.endsWith('a')
        ? createVariablesResponse(request)
        : new Response('', { status: 500 }),
    );

    expect(await client.readVariables(LONG_IDS, REQUEST_CONTEXT)).toEqual(
      createFailure('invalidResponse'),
    );
  });

  test.each([
    [401, '{}', 'tokenRejected'],
    [200, WEB_PAGE, 'invalidResponse'],
    [200, '{"variables":[', 'invalidResponse'],
    [200, '{}', 'invalidResponse'],
    [503, '{"variables":[]}', 'invalidResponse'],
  ])('maps status %d with body %j to %s', async (status, body, errorCode) => {
    const { client } = await createTestClient(() => new Response(body, { status }));

    expect(await client.readVariables(['a'], REQUEST_CONTEXT)).toEqual(createFailure(errorCode));
  });
});

describe('readAlarms', () => {
  test('maps 404 to unsupported', async () => {
    const { client } = await createTestClient(() => new Response(WEB_PAGE, { status: 404 }));

    expect(await client.readAlarms(REQUEST_CONTEXT)).toEqual(createFailure('unsupported'));
  });
});

describe('writeVariable', () => {
  test.each([0, -250, 12.5, false])('posts the value %j once', async (value) => {
    const { client, requests } = await createTestClient(createJsonHandler({ result: 'ok' }));

    await client.writeVariable('WTUR.DmdWSpt', value, REQUEST_CONTEXT);

    expect(requests.map(({ body }) => JSON.parse(body))).toEqual([
      { variableId: 'WTUR.DmdWSpt', value },
    ]);
  });

  test.each([
    [200, '{"result":"ok"}', 'ok', ''],
    [200, '{"result":"rejected","message":"Interlocked"}', 'rejected', 'Interlocked'],
    [200, '{"result":"denied"}', 'denied', ''],
    [403, WEB_PAGE, 'denied', ''],
    [400, '{"result":"ok"}', 'rejected', ''],
    [422, '{"message":"Out of range"}', 'rejected', 'Out of range'],
  ])('maps status %d with body %s to the result %s', async (status, body, result, message) => {
    const { client } = await createTestClient(() => new Response(body, { status }));

    expect(await client.writeVariable('a', 1, REQUEST_CONTEXT)).toEqual({
      isOk: true,
      value: { result, message },
    });
  });

  test.each([
    [401, '{}', 'tokenRejected'],
    [200, '{"result":"queued"}', 'invalidResponse'],
    [200, WEB_PAGE, 'invalidResponse'],
    [307, '', 'invalidResponse'],
    [500, '{"result":"rejected"}', 'invalidResponse'],
  ])('maps status %d with body %s to the error %s', async (status, body, errorCode) => {
    const { client } = await createTestClient(() => new Response(body, { status }));

    expect(await client.writeVariable('a', 1, REQUEST_CONTEXT)).toEqual(createFailure(errorCode));
  });
});
