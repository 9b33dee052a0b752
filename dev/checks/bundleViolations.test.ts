import { findBundleViolations } from '@/dev/checks/bundleViolations';
import { TEST_LOGINS } from '@/dev/testLogins';

function createBundle({ extraBytes = Buffer.alloc(0), extraPaths = [] } = {}) {
  return {
    bytes: Buffer.concat([Buffer.from('uptower.settings'), extraBytes]),
    modulePaths: ['/utils/services.ts', ...extraPaths],
  };
}

test("accepts a library's own dev directory", () => {
  const bundle = createBundle({ extraPaths: ['/node_modules/library/dev/index.js'] });

  expect(findBundleViolations(bundle)).toEqual([]);
});

test.each(['/dev/fakes/fakeFiles.ts', '/tests/support/renderApp.tsx', '/app/index.test.tsx'])(
  'reports the module %s',
  (modulePath) => {
    const bundle = createBundle({ extraPaths: [modulePath] });

    expect(findBundleViolations(bundle)).toEqual([expect.stringContaining(modulePath)]);
  },
);

test.each([
  [TEST_LOGINS.read.login, 'ascii'],
  [TEST_LOGINS.readwrite.password, 'ascii'],
  [TEST_LOGINS.read.password, 'utf16le'],
])('reports the string %s encoded as %s', (text, encoding) => {
  const bundle = createBundle({
    extraBytes: Buffer.concat([Buffer.alloc(1), Buffer.from(text, encoding)]),
  });

  expect(findBundleViolations(bundle)).toEqual([expect.stringContaining(text)]);
});

test('rejects a bundle in which it cannot find production code', () => {
  expect(findBundleViolations({ bytes: Buffer.alloc(0), modulePaths: [] })).toHaveLength(2);
});
