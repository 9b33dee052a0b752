import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { serveSimulator } from '@/dev/simulator/server';
import { createSimulator } from '@/dev/simulator/simulator';
import { TEST_LOGINS } from '@/dev/testLogins';
import {
  createClientWithFetch,
  createFailure,
  REQUEST_CONTEXT,
  SIGNAL,
} from '@/tests/support/testClient';

const HOST = '127.0.0.1';
const CREDENTIALS = TEST_LOGINS.readwrite;

const openServers = [];

afterEach(() => Promise.all(openServers.splice(0).map((server) => server.close())));

async function createSocketClient({ port }) {
  const { client, settingsStore } = await createClientWithFetch(fetch, { host: HOST, port });
  // Real timers run here, and a busy machine must not cause a timeout.
  await settingsStore.update((settings) => ({ ...settings, requestTimeoutMs: 30_000 }));
  return client;
}

async function startRecordingServer(handleRequest) {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    const { method, url, headers, socket } = request;
    requests.push({
      method,
      url,
      headers,
      clientPort: socket.remotePort,
      body: await readText(request),
    });
    handleRequest(request, response);
  });
  await once(httpServer.listen(0, HOST), 'listening');

  function close() {
    httpServer.closeAllConnections();
    return new Promise((resolve) => httpServer.close(resolve));
  }
  const server = { port: httpServer.address().port, requests, close };
  openServers.push(server);
  return server;
}

describe('against the simulator', () => {
  async function logInToSimulator(credentials = CREDENTIALS) {
    const simulator = createSimulator();
    const server = await serveSimulator(simulator, { hostname: HOST, port: 0 });
    openServers.push(server);
    const client = await createSocketClient(server);
    const loginResult = await client.logIn(credentials, SIGNAL);
    const context = { token: loginResult.value?.token, signal: SIGNAL };
    return { simulator, client, loginResult, context };
  }

  test.each(['read', 'readwrite'])('logs in with access level %s', async (accessLevel) => {
    const { loginResult } = await logInToSimulator(TEST_LOGINS[accessLevel]);

    expect(loginResult.value).toMatchObject({ accessLevel, serialNumber: '91204' });
  });

  test('reports a wrong password', async () => {
    const { loginResult } = await logInToSimulator({ ...CREDENTIALS, password: 'wrong' });

    expect(loginResult).toEqual(createFailure('credentialsRejected'));
  });

  test('reads a sample of each variable in the menu', async () => {
    const { client, context } = await logInToSimulator();
    const ids = (await client.readMenu(context)).value.definitions.map(({ id }) => id);

    const result = await client.readVariables(ids, context);

    expect(ids.length).toBeGreaterThanOrEqual(60);
    expect(result.value.samples.map(({ id }) => id)).toEqual(ids);
  });

  test('reads back a written value', async () => {
    const { client, context } = await logInToSimulator();

    await client.writeVariable('WTUR.DmdWSpt', 1500, context);
    const result = await client.readVariables(['WTUR.DmdWSpt'], context);

    expect(result.value.samples).toMatchObject([{ value: 1500 }]);
  });

  test('reports a write with read access as denied', async () => {
    const { client, context } = await logInToSimulator(TEST_LOGINS.read);

    const result = await client.writeVariable('WTUR.DmdWSpt', 1500, context);

    expect(result.value.result).toBe('denied');
  });

  test('reports an expired token', async () => {
    const { simulator, client, context } = await logInToSimulator();

    simulator.expireTokens();

    expect(await client.readAlarms(context)).toEqual(createFailure('tokenRejected'));
  });
});

describe.each([301, 302, 303, 307, 308])('after a %d redirect', (status) => {
  test.each([
    ['/variables', (client) => client.probeController(SIGNAL)],
    ['/login', (client) => client.logIn(CREDENTIALS, SIGNAL)],
    ['/menu', (client) => client.readMenu(REQUEST_CONTEXT)],
    ['/write', (client) => client.writeVariable('a', 1, REQUEST_CONTEXT)],
  ])('the first server has received %s and the second nothing', async (path, runOperation) => {
    const secondServer = await startRecordingServer((_request, response) => response.end('{}'));
    const firstServer = await startRecordingServer((request, response) => {
      const headers = { Location: `http://${HOST}:${secondServer.port}${path}` };
      response.writeHead(request.url === path ? status : 401, headers).end();
    });

    await runOperation(await createSocketClient(firstServer));

    expect(firstServer.requests.at(-1).url).toBe(path);
    expect(secondServer.requests).toEqual([]);
  });
});

test.each([200, 401])(
  'a server that answers %d with a web page receives no password',
  async (status) => {
    const server = await startRecordingServer((_request, response) => {
      response.writeHead(status, { 'Content-Type': 'text/html' }).end('<title>Router</title>');
    });
    const client = await createSocketClient(server);

    const result = await client.logIn(CREDENTIALS, SIGNAL);

    expect(JSON.stringify(server.requests)).not.toContain(CREDENTIALS.password);
    expect(result).toEqual(createFailure('notController'));
  },
);

test('opens a new connection for each request', async () => {
  const server = await startRecordingServer((_request, response) => response.end('{}'));
  const client = await createSocketClient(server);

  for (let index = 0; index < 5; index += 1) await client.readMenu(REQUEST_CONTEXT);

  expect(new Set(server.requests.map(({ clientPort }) => clientPort)).size).toBe(5);
});

test('does not repeat a write whose connection closes before the response', async () => {
  const server = await startRecordingServer((request) => request.socket.destroy());
  const client = await createSocketClient(server);

  const result = await client.writeVariable('a', 1, REQUEST_CONTEXT);

  expect(result).toEqual(createFailure('noResponse'));
  expect(server.requests).toHaveLength(1);
});
