import { serveSimulator } from '@/dev/simulator/server';
import { createSimulator } from '@/dev/simulator/simulator';
import { TEST_LOGINS } from '@/dev/testLogins';

const HOSTNAME = '127.0.0.1';

describe('with a running server', () => {
  let server;

  beforeEach(async () => {
    server = await serveSimulator(createSimulator(), { hostname: HOSTNAME, port: 0 });
  });

  afterEach(() => server.close());

  test('accepts a login on a socket', async () => {
    const body = JSON.stringify(TEST_LOGINS.read);

    const response = await fetch(`http://${HOSTNAME}:${server.port}/login`, {
      method: 'POST',
      body,
    });

    expect(await response.json()).toMatchObject({ accessLevel: 'read' });
  });

  test('rejects a second server on the same port', async () => {
    const address = { hostname: HOSTNAME, port: server.port };

    await expect(serveSimulator(createSimulator(), address)).rejects.toThrow('EADDRINUSE');
  });
});

test('close ends the connection of an unanswered request', async () => {
  const closingSimulator = { fetch: () => server.close().then(() => new Promise(() => {})) };
  const server = await serveSimulator(closingSimulator, { hostname: HOSTNAME, port: 0 });

  await expect(fetch(`http://${HOSTNAME}:${server.port}/menu`)).rejects.toThrow('fetch failed');
});
