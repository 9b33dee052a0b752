import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.uptower.mobile';

// Expo CLI compiles only this file, so it cannot import these from utils/theme/tokens.ts.
const COLORS = { lightBackground: '#F1F4F6', darkBackground: '#0A141B', accentSurface: '#DDEEF6' };

const config: ExpoConfig = {
  name: 'Uptower',
  slug: 'uptower',
  version,
  platforms: ['ios', 'android'],
  // expo-router requires a scheme. app/+native-intent.ts discards the path of each link.
  scheme: 'uptower',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // NSAllowsLocalNetworking excludes a park's qualified hostnames, and its presence makes iOS
      // ignore NSAllowsArbitraryLoads. utils/hosts/hostPolicy.ts restricts the hosts instead.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Uptower connects to turbine controllers on the local network to show and change their values.',
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The reasons in the manifests of React Native, AsyncStorage and the Expo modules.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['0A2A.1', '3B52.1', 'C617.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.accentSurface,
    },
    allowBackup: false,
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      // From Expo's template and expo-file-system.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // From androidx.biometric, a dependency of expo-secure-store.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Android 12 ignores allowBackup for a device transfer. The plugin's extraction rules exclude
    // the secure store and the AsyncStorage database from it.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    // Android otherwise allows cleartext HTTP in debug builds only.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: COLORS.lightBackground,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.darkBackground },
      },
    ],
  ],
};

export default config;
