const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer imports only from itself and from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'utils'];

const PRODUCTION_FILES = ['index.{ts,tsx}', `{${LAYERS.join(',')}}/**/*.{ts,tsx}`];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'tests/**'];

// Each library that can send, store or share data, with the only module that may import it.
const LIBRARY_OWNERS = {
  axios: 'utils/controller/httpTransport.ts',
  'expo/fetch': 'utils/platform/deviceDependencies.ts',
  '@react-native-community/netinfo': 'utils/platform/networkStore.ts',
  '@react-native-async-storage/async-storage': 'utils/platform/deviceStorage.ts',
  'expo-secure-store': 'utils/platform/deviceStorage.ts',
  'expo-document-picker': 'utils/platform/fileAccess.ts',
  'expo-file-system': 'utils/platform/fileAccess.ts',
  'expo-sharing': 'utils/platform/fileAccess.ts',
};

const NETWORK_MESSAGE = `Only ${LIBRARY_OWNERS.axios} sends requests. See docs/privacy.md.`;
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const GLOBAL_OBJECT_NAMES = ['globalThis', 'global', 'window', 'self'];
const LINKING_MESSAGE = 'An opened URL can carry data to another app. See docs/privacy.md.';

function createLibraryRule(ownerPath) {
  const patterns = Object.entries(LIBRARY_OWNERS)
    .filter(([, path]) => path !== ownerPath)
    .map(([name, path]) => ({ regex: `^${name}(/|$)`, message: `Only ${path} imports ${name}.` }));
  const paths = [
    { name: 'expo-linking', message: LINKING_MESSAGE },
    { name: 'react-native', importNames: ['Linking', 'Share'], message: LINKING_MESSAGE },
    { name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons one by one.' },
  ];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

function createLayerRule(layer) {
  const higherLayers = layer === undefined ? [] : LAYERS.slice(0, LAYERS.indexOf(layer));
  const patterns = [
    { regex: '^\\.', message: 'Import with @/, so that the import direction can be checked.' },
    { regex: '^@/(dev|tests)(/|$)', message: 'Production code never imports dev/ or tests/.' },
    ...higherLayers.map((higherLayer) => ({
      regex: `^@/${higherLayer}/`,
      message: `Imports run one way: ${LAYERS.join(' → ')}.`,
    })),
  ];
  if (layer === 'utils') patterns.push({ regex: '^react$', message: 'utils/ contains no React.' });
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'dev/public',
    'screenshots',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // tsc reports the same errors, and these rules parse each imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', jest: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      ...createLibraryRule(),
      ...createLayerRule(),
      '@typescript-eslint/no-require-imports': 'error',
      // A dev or transitive package would reach the bundle without being on the reviewed list.
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...GLOBAL_OBJECT_NAMES.map((name) => ({ name, message: 'It exposes restricted globals.' })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportExpression', message: 'The import rules cannot check import().' },
      ],
    },
  },
  ...LAYERS.map((layer) => ({
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: createLayerRule(layer),
  })),
  ...Object.values(LIBRARY_OWNERS).map((ownerPath) => ({
    files: [ownerPath],
    rules: createLibraryRule(ownerPath),
  })),
]);
