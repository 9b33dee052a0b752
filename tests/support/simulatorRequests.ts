import { createSimulator } from '@/dev/simulator/simulator';
import { TEST_LOGINS } from '@/dev/testLogins';

/** Calls the simulator without the app's client, so that a test sees the wire format. */
export function sendRequest(simulator, method, path, { token, body } = {}) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return simulator.fetch(
    new Request(`http://127.0.0.1${path}`, { method, headers, body: JSON.stringify(body) }),
  );
}

export function sendLogin(simulator, credentials = TEST_LOGINS.readwrite) {
  return sendRequest(simulator, 'POST', '/login', { body: credentials });
}

export async function createLoggedInSimulator(options = {}, accessLevel = 'readwrite') {
  const simulator = createSimulator(options);
  const { token } = await (await sendLogin(simulator, TEST_LOGINS[accessLevel])).json();

  const sendGet = (path) => sendRequest(simulator, 'GET', path, { token });
  const getJson = async (path) => (await sendGet(path)).json();
  const readSample = async (id) => (await getJson(`/variables?id=${id}`)).variables[0];
  const sendWrite = (variableId, value) =>
    sendRequest(simulator, 'POST', '/write', { token, body: { variableId, value } });

  return { simulator, sendGet, getJson, readSample, sendWrite };
}
