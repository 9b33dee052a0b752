import { expect } from '@playwright/test';

import { test } from '@/dev/browser/previewTest';

test('a tap outside a sheet closes it', async ({ page, preview }) => {
  await preview.openApp();
  await preview.getButton('More options').click();
  await preview.getButton('Settings').hover();

  await page.mouse.click(100, 100);

  await expect(page.getByText('Settings')).toBeHidden();
});

test('a double tap leaves open the sheet that its first tap opened', async ({ page, preview }) => {
  await page.clock.install();
  await preview.openApp();
  await preview.getButton('More options').hover();
  // A paused clock keeps both taps within the duration of a double tap on a slow machine.
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.down();
  await page.mouse.up();
  await page.getByText('Settings').waitFor({ state: 'attached' });
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(1000);

  await expect(page.getByText('Settings')).toBeVisible();
});
