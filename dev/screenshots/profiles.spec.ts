import type { Page } from '@playwright/test';

import { test } from '@/dev/browser/previewTest';
import { swipeLeft } from '@/dev/browser/swipeLeft';
import { captureScreen } from '@/dev/screenshots/captureScreen';
import { TEST_LOGINS } from '@/dev/testLogins';
import type { Profile } from '@/utils/profiles/profile';

const HOUR_MS = 3_600_000;
const LONGEST_NAME = 'Windpark Hohenwarsleben-Wellen Nordwest2';

function createProfile(name: string, targetCount: number, idleHours: number | null): Profile {
  const createdAt = new Date().toISOString();
  return {
    id: String(targetCount),
    name,
    createdAt,
    updatedAt: createdAt,
    lastConnectedAt:
      idleHours === null ? null : new Date(Date.now() - idleHours * HOUR_MS).toISOString(),
    targets: Array.from({ length: targetCount }, (_, index) => ({
      id: `${name}-${index}`,
      label:
        name === LONGEST_NAME && index === 0 ? name : `WTG ${String(index + 1).padStart(2, '0')}`,
      host: `127.120.100.${index + 111}`,
      port: name === LONGEST_NAME ? 65_535 : 80,
      route: 'park',
      login: 'service',
      passwordRef: null,
    })),
  };
}

const STORED_PROFILES = {
  hasDemoProfile: false,
  storedEntries: {
    'uptower.profiles': JSON.stringify({
      schemaVersion: 1,
      profiles: [
        createProfile('North Ridge', 6, 2),
        createProfile(LONGEST_NAME, 16, 24),
        createProfile('Workshop bench', 1, null),
      ],
    }),
  },
};

async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}

test('no profiles', async ({ page, preview }) => {
  await preview.openApp({ hasDemoProfile: false });
  await page.getByText('No connection profiles yet').waitFor();
  await captureScreen(page, 'profiles-empty');

  await preview.getButton('Add profile').click();
  await captureScreen(page, 'profiles-editor-new');

  await fillField(page, 'Profile name', 'North Ridge');
  await fillField(page, 'Label', 'WTG 01');
  await fillField(page, 'Host', '300.1.1.1');
  await fillField(page, 'Login', 'service');
  await preview.getButton('Save').click();
  await captureScreen(page, 'profiles-editor-errors');

  await fillField(page, 'Host', '127.168.100.200');
  await fillField(page, 'Port', '80800');
  await preview.getButton('Save').click();
  await captureScreen(page, 'profiles-editor-port-error');

  await preview.getButton('Go back').click();
  await captureScreen(page, 'profiles-editor-discard');
});

test('profile list', async ({ page, preview }) => {
  await preview.openApp(STORED_PROFILES);
  await page.getByText('North Ridge').waitFor();
  await captureScreen(page, 'profiles-list');

  await swipeLeft(preview.getButton(/^North Ridge/));
  await captureScreen(page, 'profiles-swipe-actions');

  await preview.getButton(`Actions for ${LONGEST_NAME}`).click();
  await captureScreen(page, 'profiles-row-menu');

  await preview.getButton('Delete').click();
  await captureScreen(page, 'profiles-delete-confirmation');
  await preview.getButton('Cancel').click();

  await page.getByRole('searchbox').fill('wtg 05');
  await captureScreen(page, 'profiles-search');

  await page.getByRole('searchbox').fill('south');
  await captureScreen(page, 'profiles-no-matches');

  await preview.getButton('More options').click();
  await captureScreen(page, 'profiles-overflow-menu');
});

test('connection test and target actions', async ({ page, preview }) => {
  await preview.openApp();
  await preview.getButton('Actions for Demo park').click();
  await preview.getButton('Edit').click();
  await preview.getButton('Save').waitFor();
  await captureScreen(page, 'profiles-editor-collapsed');

  await preview.getButton(/^WTG 02/).click();
  await captureScreen(page, 'profiles-editor-expanded');

  await preview.getButton('Test connection').click();
  await page.getByText('Read-write access').waitFor();
  await captureScreen(page, 'profiles-editor-test-passed');

  preview.getSimulator('WTG 02').setFaults({ dropRatio: 1 });
  await preview.getButton('Test connection').click();
  await captureScreen(page, 'profiles-editor-testing');
  await page.getByText('No answer from the controller').waitFor();
  await captureScreen(page, 'profiles-editor-test-failed');

  await preview.getButton('Actions for WTG 01').click();
  await captureScreen(page, 'profiles-editor-target-menu');
  await preview.getButton('Close').click();

  await preview.getButton('Set login for all targets').click();
  await captureScreen(page, 'profiles-editor-all-logins');

  await page.getByLabel('Password', { exact: true }).last().fill(TEST_LOGINS.readwrite.password);
  await preview.getButton('Apply to 6 targets').click();
  await captureScreen(page, 'profiles-editor-all-logins-applied');
});

test('16 targets with the longest names', async ({ page, preview }) => {
  await preview.openApp(STORED_PROFILES);
  await preview.getButton(`Actions for ${LONGEST_NAME}`).click();
  await preview.getButton('Edit').click();
  await preview.getButton('Save').waitFor();
  await preview.getButton(new RegExp(`^${LONGEST_NAME}`)).click();
  await captureScreen(page, 'profiles-editor-longest');
});
