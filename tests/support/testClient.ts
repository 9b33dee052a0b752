import { createFakeNetwork } from '@/dev/fakes/fakeNetwork';
import { createFakeKeyValueStore } from '@/dev/fakes/fakeStringStore';
import { createHttpClientFactory } from '@/utils/controller/httpClient';
import { createSettingsStore } from '@/utils/settings/settingsStore';

export const CREDENTIALS = { login: 'officer', password: ' pä"ss\\word ' };

export const SIGNAL = new AbortController().signal;

export const REQUEST_CONTEXT = { token: 'token-1', signal: SIGNAL };

export async function createClientWithFetch(fetch, address) {
  const settingsStore = createSettingsStore(createFakeKeyValueStore());
  await settingsStore.load();
  return { client: createHttpClientFactory({ fetch, settingsStore })(address), settingsStore };
}

/** A client on a fake network whose only server is `handleRequest`. */
export async function createTestClient(handleRequest, host = '127.0.0.1') {
  const address = { host, port: 8080 };
  const network = createFakeNetwork();
  network.addServer(address, handleRequest);
  return { ...(await createClientWithFetch(network.fetch, address)), requests: network.requests };
}

/** Answers the probe as a controller does, and each other request with `body` and `status`. */
export function createJsonHandler(body, status = 200) {
  return (request) => {
    const isProbe = request.method === 'GET' && !request.headers.has('Authorization');
    return isProbe ? Response.json({}, { status: 401 }) : Response.json(body, { status });
  };
}

export function createFailure(errorCode) {
  return { isOk: false, errorCode };
}
