import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';
import type { Profile } from '@/utils/profiles/profile';
import type { Settings } from '@/utils/settings/settingsStore';

const CONFIRMED_HOST = 'wtg-01.north-ridge-extension.turbines.example.com';
const BLOCKED_HOST = '203.0.113.10';

function createStoredEntries(hosts: string[]): Record<string, string> {
  const profile: Profile = {
    id: 'profile',
    name: 'North Ridge extension, third build phase',
    createdAt: '2027-01-07T08:00:00Z',
    updatedAt: '2027-01-07T08:00:00Z',
    lastConnectedAt: null,
    targets: hosts.map((host, index) => ({
      id: host,
      label: `WTG 0${index + 1}`,
      host,
      port: 80,
      route: 'park',
      login: 'service',
      passwordRef: null,
    })),
  };
  const settings: Settings = {
    pollIntervalMs: 10_000,
    requestTimeoutMs: 30_000,
    shouldSavePasswords: false,
    confirmedHosts: [CONFIRMED_HOST],
  };
  return {
    'uptower.profiles': JSON.stringify({ schemaVersion: 1, profiles: [profile] }),
    'uptower.settings': JSON.stringify({ schemaVersion: 1, ...settings }),
  };
}

test('settings and about', async ({ page, preview }) => {
  await preview.openApp({ path: '/settings' });
  await page.getByText('Poll interval', { exact: true }).waitFor();
  await captureScreen(page, 'settings');
  await page.getByRole('switch', { name: /^Clear saved passwords/ }).click();
  await captureScreen(page, 'settings-clear-passwords');
  await preview.getButton('Delete passwords').click();
  await captureScreen(page, 'settings-passwords-cleared');
  await page.getByText('Saved passwords deleted').waitFor({ state: 'detached' });
  await preview.getButton(/^About/).click();
  await captureScreen(page, 'settings-about');
});

test('privacy', async ({ page, preview }) => {
  await preview.openApp({ path: '/settings/privacy' });
  await page.getByText('127.0.0.1').waitFor();
  await captureScreen(page, 'settings-privacy');
  await preview.getButton('Erase all data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-privacy-end');
  await preview.getButton('Erase all data').click();
  await captureScreen(page, 'settings-erase-confirmation');
});

test('addresses', async ({ page, preview }) => {
  const hosts = [CONFIRMED_HOST, BLOCKED_HOST, '127.0.0.3', '127.0.0.4', '127.0.0.5', '127.0.0.6'];
  await preview.openApp({
    hasDemoProfile: false,
    storedEntries: createStoredEntries(hosts),
    path: '/settings/privacy',
  });
  await preview.getButton('Show all 6 addresses').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-privacy-addresses');
  await preview.getButton('Show all 6 addresses').click();
  await captureScreen(page, 'settings-addresses');
});

test('host confirmation', async ({ page, preview }) => {
  await preview.openApp({
    hasDemoProfile: false,
    storedEntries: createStoredEntries([BLOCKED_HOST]),
    path: '/profiles/profile',
  });
  await preview.getButton(/^WTG 01/).click();
  await preview.getButton('Yes, allow this address').waitFor();
  await captureScreen(page, 'settings-host-confirmation');
});
