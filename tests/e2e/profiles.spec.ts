import { expect } from '@playwright/test';

import { test } from '@/dev/browser/previewTest';
import { swipeLeft } from '@/dev/browser/swipeLeft';

function createStoredProfiles(profileCount) {
  const createdAt = new Date().toISOString();
  const profiles = Array.from({ length: profileCount }, (_, profileIndex) => ({
    id: `profile-${profileIndex}`,
    name: `Park ${profileIndex + 1}`,
    createdAt,
    updatedAt: createdAt,
    lastConnectedAt: null,
    targets: Array.from({ length: 16 }, (_, targetIndex) => ({
      id: `target-${profileIndex}-${targetIndex}`,
      label: `WTG ${targetIndex + 1}`,
      host: `127.0.${profileIndex}.${targetIndex + 1}`,
      port: 80,
      route: 'park',
      login: 'service',
      passwordRef: null,
    })),
  }));
  const storedEntries = { 'uptower.profiles': JSON.stringify({ schemaVersion: 1, profiles }) };
  return { hasDemoProfile: false, storedEntries };
}

test('a swipe reveals an action that applies to the swiped profile', async ({ page, preview }) => {
  await preview.openApp(createStoredProfiles(2));

  await swipeLeft(preview.getButton(/^Park 2/));
  await preview.getButton('Duplicate').click();

  await expect(page.getByText('Park 2 copy', { exact: true })).toBeVisible();
});

test('a double tap runs a swipe action once', async ({ page, preview }) => {
  await preview.openApp(createStoredProfiles(1));
  await swipeLeft(preview.getButton(/^Park 1/));

  await preview.getButton('Duplicate').dblclick();

  await expect(page.getByText(/^Park 1 copy/)).toHaveText(['Park 1 copy']);
});

test('swiping a second row closes the first', async ({ page, preview }) => {
  await preview.openApp(createStoredProfiles(2));
  await swipeLeft(preview.getButton(/^Park 1/));
  await expect(page.getByText('Park 1')).not.toBeInViewport({ ratio: 0.5 });

  await swipeLeft(preview.getButton(/^Park 2/));

  await expect(page.getByText('Park 1')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Park 2')).not.toBeInViewport({ ratio: 0.5 });
});

test('the list scrolls to the last of 200 profiles', async ({ page, preview }) => {
  await preview.openApp(createStoredProfiles(200));
  await page.getByText('Park 3', { exact: true }).hover();

  // The content height is an estimate until the last rows are measured.
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Park 200')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

for (const [width, height, label, expectedError] of [
  [390, 844, 'Host', 'Enter an IP address or a hostname.'],
  [844, 390, 'Host', 'Enter an IP address or a hostname.'],
  [320, 568, 'Login', 'Enter a login.'],
]) {
  test(`Save scrolls to the error of "${label}" at ${width} × ${height}`, async ({
    page,
    preview,
  }) => {
    const field = page.getByLabel(label, { exact: true });
    await page.setViewportSize({ width, height });
    await preview.openApp({ ...createStoredProfiles(1), path: '/profiles/profile-0/edit' });
    await preview.getButton(/^WTG 15/).click();
    await field.fill('');
    await preview.getButton(/^WTG 2/).click();

    await preview.getButton('Save').click();

    await expect(field).toBeFocused();
    await expect(page.getByText(expectedError)).toBeInViewport({ ratio: 1 });
  });
}

test('the return key moves through the fields in screen order', async ({ page, preview }) => {
  await preview.openApp({ path: '/profiles/new' });
  await page.getByLabel('Profile name').focus();

  for (const label of ['Label', 'Host', 'Port', 'Login', 'Password']) {
    await page.keyboard.press('Enter');

    await expect(page.getByLabel(label, { exact: true })).toBeFocused();
  }
});

test('the error of a right-hand field is under that field', async ({ page, preview }) => {
  await preview.openApp({ path: '/profiles/new' });

  await preview.getButton('Save').click();

  const errorBox = await page.getByText('Enter a password.').boundingBox();
  const fieldBox = await page.getByLabel('Password', { exact: true }).boundingBox();
  expect(errorBox.x).toBeGreaterThan(fieldBox.x);
});
