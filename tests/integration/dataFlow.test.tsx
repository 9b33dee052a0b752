import { TEST_LOGINS } from '@/dev/testLogins';
import { IMPORTED_HOSTS, POLLED_POWER_KW, recordMainFlow } from '@/tests/support/recordMainFlow';
import { TEST_ADDRESS } from '@/tests/support/testServices';

const { login, password } = TEST_LOGINS.readwrite;

let recording;
let tokens;

function listUniqueValues(values) {
  return [...new Set(values)].sort();
}

function findRequestsContaining(text) {
  return recording.requests.filter((request) => JSON.stringify(request).includes(text));
}

function getHost({ url }) {
  return new URL(url).host;
}

beforeAll(async () => {
  recording = await recordMainFlow();
  tokens = listUniqueValues(
    recording.requests.flatMap(
      ({ headers }) => headers.authorization?.replace('Bearer ', '') ?? [],
    ),
  );
});

describe('requests', () => {
  test('go to the private targets and to no other host', () => {
    expect(listUniqueValues(recording.requests.map(getHost))).toEqual([
      TEST_ADDRESS.host,
      IMPORTED_HOSTS.Router,
      IMPORTED_HOSTS.Redirect,
      IMPORTED_HOSTS.Unreachable,
    ]);
  });

  test('never bypass the injected fetch', () => {
    expect(recording.globalNetworkCalls).toEqual([]);
  });

  test('are the documented operations, with the documented fields', () => {
    const operations = recording.requests.map(({ method, path, url, body }) => {
      const fieldNames = [
        ...new URL(url).searchParams.keys(),
        ...Object.keys(JSON.parse(body || '{}')),
      ];
      return [method, path, ...listUniqueValues(fieldNames)].join(' ');
    });

    expect(listUniqueValues(operations)).toEqual([
      'GET /alarms',
      'GET /menu',
      'GET /variables',
      'GET /variables id',
      'POST /login login password',
      'POST /write value variableId',
    ]);
  });

  test('have only constant headers besides Authorization, so no device or user identifier', () => {
    const headerLines = recording.requests
      .flatMap(({ headers }) => Object.entries(headers))
      .filter(([name]) => name !== 'authorization')
      .map(([name, value]) => `${name}: ${value}`);

    expect(listUniqueValues(headerLines)).toEqual([
      'accept: application/json',
      'cache-control: no-cache, no-store',
      'connection: close',
      'content-type: application/json',
      expect.stringMatching(/^user-agent: axios\/[\d.]+$/),
    ]);
  });

  test('all disable redirects and cookies', () => {
    const options = recording.requests.map(
      ({ redirect, credentials }) => `${redirect} ${credentials}`,
    );

    expect(listUniqueValues(options)).toEqual(['manual omit']);
  });

  test.each([login, password])("contain %s only in the controller's login request", (text) => {
    const urls = findRequestsContaining(text).map(({ url }) => url);

    expect(listUniqueValues(urls)).toEqual([`http://${TEST_ADDRESS.host}/login`]);
  });

  test('contain a token only in the Authorization header to the controller', () => {
    const requests = tokens.flatMap(findRequestsContaining);
    const urlsAndBodies = requests.map(({ url, body }) => url + body).join();

    expect(listUniqueValues(requests.map(getHost))).toEqual([TEST_ADDRESS.host]);
    expect(tokens.filter((token) => urlsAndBodies.includes(token))).toEqual([]);
  });
});

test.each(['keyValueCalls', 'routerStates', 'screenTexts', 'consoleOutput', 'sharedFiles'])(
  'no password or token appears in %s',
  (outputName) => {
    const output = JSON.stringify(recording[outputName]);

    expect([password, ...tokens].filter((secret) => output.includes(secret))).toEqual([]);
  },
);

test('a file is shared only for each of the three export actions', () => {
  expect(recording.sharedFiles).toHaveLength(3);
});

test('the secure store receives only passwords and their index', () => {
  const otherValues = recording.secureStoreCalls
    .filter(({ method, key }) => method === 'setItem' && key !== 'uptower.passwordIndex')
    .map(({ value }) => value);

  expect(listUniqueValues(otherValues)).toEqual([password]);
});

test('the key-value store is used only for the three documented keys', () => {
  expect(listUniqueValues(recording.keyValueCalls.map(({ key }) => key))).toEqual([
    'uptower.profiles',
    'uptower.settings',
    'uptower.writeLog',
  ]);
});

test.each([
  ['polled or trended value', String(POLLED_POWER_KW)],
  ['menu item that was not written', 'Reactive power setpoint'],
  ['alarm', 'Oil heater always on'],
])('no %s is stored', (_description, text) => {
  expect(JSON.stringify(recording.keyValueCalls)).not.toContain(text);
});

test.each(['Login', 'Password', 'Spreadsheet cells'])(
  'each %s field opts out of autofill and autocorrection',
  (label) => {
    const fieldOptions = recording.inputs
      .filter((props) => props['aria-label'] === label)
      .map(({ autoComplete, importantForAutofill, textContentType, autoCorrect }) =>
        [autoComplete, importantForAutofill, textContentType, autoCorrect].join(' '),
      );

    expect(listUniqueValues(fieldOptions)).toEqual(['off no none false']);
  },
);
