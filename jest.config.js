const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
  'victory-native',
  'd3-',
  'internmap',
  'lucide-react-native',
];

const baseProject = {
  fakeTimers: {
    // Response bodies are read in microtasks, which a fake clock would defer until time advances.
    doNotFake: ['queueMicrotask'],
    // A fixed start, so that no result depends on the time of day.
    now: Date.parse('2027-01-07T10:20:00Z'),
  },
  setupFiles: ['<rootDir>/tests/support/raiseListenerLimit.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};

function createScreenProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/support/screenEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      ...baseProject.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup',
      '<rootDir>/tests/support/mockNativeModules.js',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...baseProject.moduleNameMapper,
      // expo-router/testing-library loads this mock, under which the chart does not render.
      '^react-native-reanimated/mock$': 'react-native-reanimated/src/index',
      // Metro resolves this source too; the worklets plugin does not transform the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // The first render of a run transforms every route, which takes over a minute on 2 cores.
  testTimeout: 180_000,
  // Screen tests grow a worker's heap to gigabytes, which takes longer to free than Jest waits at exit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...baseProject,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
