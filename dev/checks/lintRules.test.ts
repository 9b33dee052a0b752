import path from 'node:path';

import { Linter } from 'eslint';

import { PROJECT_DIRECTORY } from '@/dev/checks/nativePackages';
import eslintConfig from '@/eslint.config';

const PRODUCTION_PATHS = [
  'index.ts',
  'app/example.tsx',
  'components/ui/Example.tsx',
  'hooks/useExample.ts',
  'contexts/ExampleContext.ts',
  'utils/platform/example.ts',
];

function listViolatedRules(filePath, code) {
  const linter = new Linter({ cwd: PROJECT_DIRECTORY });
  const messages = linter.verify(code, eslintConfig, path.join(PROJECT_DIRECTORY, filePath));
  return messages.map(({ ruleId }) => ruleId);
}

describe.each([
  ['axios', 'utils/controller/httpTransport.ts'],
  ['expo/fetch', 'utils/platform/deviceDependencies.ts'],
  ['@react-native-community/netinfo', 'utils/platform/networkStore.ts'],
  ['@react-native-async-storage/async-storage', 'utils/platform/deviceStorage.ts'],
  ['expo-secure-store', 'utils/platform/deviceStorage.ts'],
  ['expo-document-picker', 'utils/platform/fileAccess.ts'],
  ['expo-file-system/legacy', 'utils/platform/fileAccess.ts'],
  ['expo-sharing', 'utils/platform/fileAccess.ts'],
])('%s', (library, ownerPath) => {
  test(`can be imported only by ${ownerPath}`, () => {
    const candidatePaths = new Set([
      ...PRODUCTION_PATHS,
      'utils/controller/httpTransport.ts',
      'utils/platform/deviceStorage.ts',
      ownerPath,
    ]);

    const allowedPaths = [...candidatePaths].filter(
      (filePath) =>
        !listViolatedRules(filePath, `import '${library}';`).includes('no-restricted-imports'),
    );

    expect(allowedPaths).toEqual([ownerPath]);
  });
});

test.each([
  ["fetch('/');", 'no-restricted-globals'],
  ["globalThis.fetch('/');", 'no-restricted-globals'],
  ['new XMLHttpRequest();', 'no-restricted-globals'],
  ["new WebSocket('/');", 'no-restricted-globals'],
  ['export const isDevelopment = __DEV__;', 'no-restricted-globals'],
  ["console.error('text');", 'no-console'],
  ["console.log('text'); // eslint-disable-line", 'no-console'],
  ["import('axios');", 'no-restricted-syntax'],
  ["require('axios');", '@typescript-eslint/no-require-imports'],
  ["export { Linking } from 'react-native';", 'no-restricted-imports'],
  ["import 'hono';", 'import/no-extraneous-dependencies'],
  ["import '@/dev/testLogins';", '@typescript-eslint/no-restricted-imports'],
  ["import '../dev/testLogins';", '@typescript-eslint/no-restricted-imports'],
])('%s violates %s in each production directory', (code, ruleId) => {
  const allowedPaths = PRODUCTION_PATHS.filter(
    (filePath) => !listViolatedRules(filePath, code).includes(ruleId),
  );

  expect(allowedPaths).toEqual([]);
});

test.each([
  ['components/Example.tsx', '@/app/example'],
  ['hooks/useExample.ts', '@/components/Example'],
  ['contexts/ExampleContext.ts', '@/hooks/useExample'],
  ['utils/example.ts', '@/contexts/ExampleContext'],
  ['utils/example.ts', 'react'],
  ['utils/platform/fileAccess.ts', '@/hooks/useExample'],
])('%s cannot import %s', (filePath, importPath) => {
  expect(listViolatedRules(filePath, `import '${importPath}';`)).toEqual([
    '@typescript-eslint/no-restricted-imports',
  ]);
});

test('a layer can import a lower layer', () => {
  expect(listViolatedRules('app/example.tsx', "import '@/utils/theme/tokens';")).toEqual([]);
});
