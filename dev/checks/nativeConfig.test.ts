import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { listNativePackages, PROJECT_DIRECTORY } from '@/dev/checks/nativePackages';
import { DARK_THEME, LIGHT_THEME } from '@/utils/theme/tokens';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

function introspectConfig() {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: PROJECT_DIRECTORY, env }));
}

function listPermissions(manifest, { isBlocked }) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'])
    .sort();
}

function findLibraryFiles(subdirectories, fileName) {
  return listNativePackages()
    .flatMap(({ directory }) => subdirectories.map((name) => path.join(directory, name)))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((entry) => path.join(directory, entry)),
    )
    .filter((filePath) => path.basename(filePath) === fileName);
}

const config = introspectConfig();

describe('Android', () => {
  const { manifest } = config._internal.modResults.android.manifest;
  const [application] = manifest.application;

  test('requests only the four expected permissions', () => {
    expect(listPermissions(manifest, { isBlocked: false })).toEqual(EXPECTED_PERMISSIONS);
  });

  test('blocks the storage, overlay and biometric permissions', () => {
    expect(listPermissions(manifest, { isBlocked: true })).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("gains no other permission from a library's manifest", async () => {
    const manifestPaths = findLibraryFiles(['android', 'ReactAndroid'], 'AndroidManifest.xml');
    const libraries = await Promise.all(
      manifestPaths.map((manifestPath) => XML.parseXMLAsync(readFileSync(manifestPath, 'utf8'))),
    );
    const blockedPermissions = listPermissions(manifest, { isBlocked: true });

    const mergedPermissions = libraries
      .flatMap((library) => listPermissions(library.manifest, { isBlocked: false }))
      .filter((permission) => !blockedPermissions.includes(permission));

    expect(new Set(mergedPermissions)).toEqual(new Set(EXPECTED_PERMISSIONS));
  });

  test('allows cleartext in release builds', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('excludes databases, files and the secure store from a device transfer', async () => {
    const rulesName = String(application.$['android:dataExtractionRules']).replace('@xml/', '');
    const [rulesPath] = findLibraryFiles(['android/src/main/res'], `${rulesName}.xml`);

    const rules = await XML.parseXMLAsync(readFileSync(rulesPath, 'utf8'));

    // An include element excludes each domain that it does not name.
    expect(rules['data-extraction-rules']['device-transfer']).toEqual([
      {
        include: [{ $: { domain: 'sharedpref', path: '.' } }],
        exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore' } }],
      },
    ]);
  });

  test('disables over-the-air updates', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  const { infoPlist, entitlements, expoPlist } = config._internal.modResults.ios;

  test('allows cleartext with NSAllowsArbitraryLoads alone', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('has a usage description for the local network and none for Face ID or anything else', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('excludes AsyncStorage from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('has no entitlement, so no iCloud, push or associated domain', () => {
    expect(entitlements).toEqual({});
  });

  test.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not set %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  test('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('links no library that declares tracking or collected data', () => {
    const manifestPaths = findLibraryFiles(['ios', 'apple', 'React'], 'PrivacyInfo.xcprivacy');
    const declarationPattern = /<key>NSPrivacyCollectedDataType<|NSPrivacyTracking<\/key>\s*<true/;

    const declaringPaths = manifestPaths.filter((manifestPath) =>
      declarationPattern.test(readFileSync(manifestPath, 'utf8')),
    );

    expect(manifestPaths).not.toEqual([]);
    expect(declaringPaths).toEqual([]);
  });

  test('disables over-the-air updates', () => {
    expect(expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

test('disables the sitemap route', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

test("uses the theme's background colours for the splash screen", () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');

  expect(splash).toMatchObject({
    backgroundColor: LIGHT_THEME.colors.background,
    dark: { backgroundColor: DARK_THEME.colors.background },
  });
});
