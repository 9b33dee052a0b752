import { listNativePackages } from '@/dev/checks/nativePackages';
import packageJson from '@/package.json';

// Before extending either list, follow "Adding a dependency" in docs/privacy.md.
const REVIEWED_DEPENDENCIES = [
  '@expo-google-fonts/ibm-plex-sans',
  '@hookform/resolvers',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@shopify/flash-list',
  '@shopify/react-native-skia',
  'axios',
  'dayjs',
  'expo',
  'expo-build-properties',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-router',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
  'ipaddr.js',
  'lucide-react-native',
  'papaparse',
  'react',
  'react-hook-form',
  'react-native',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'victory-native',
  'zod',
  'zustand',
];

const REVIEWED_INDIRECT_NATIVE_PACKAGES = [
  // Installed by expo.
  '@expo/dom-webview',
  '@expo/expo-modules-macros-plugin',
  '@expo/log-box',
  'expo-asset',
  'expo-modules-autolinking',
  'expo-modules-core',
  'expo-modules-jsi',
  // Views, installed by expo-router.
  '@expo/ui',
  '@react-native-masked-view/masked-view',
  'expo-glass-effect',
  'expo-symbols',
  // Its android and ios directories contain only Jest presets.
  'jest-expo',
];

test('the runtime dependencies equal the reviewed list', () => {
  const { dependencies, optionalDependencies, peerDependencies } = packageJson;

  const names = Object.keys({ ...dependencies, ...optionalDependencies, ...peerDependencies });

  expect(new Set(names)).toEqual(new Set(REVIEWED_DEPENDENCIES));
});

test('the other installed packages with native code equal the reviewed list', () => {
  const names = listNativePackages()
    .map(({ name }) => name)
    .filter((name) => !REVIEWED_DEPENDENCIES.includes(name));

  expect(new Set(names)).toEqual(new Set(REVIEWED_INDIRECT_NATIVE_PACKAGES));
});
