import { expect } from '@playwright/test';

import { openMenuPath, submitDraft } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';

// In this window the content of the sheet overflows, as it does with a large font scale.
test.use({ viewport: { width: 568, height: 320 } });

test.beforeEach(async ({ page, preview }) => {
  await preview.openApp();
  await preview.connectToTarget();
  await openMenuPath(page, ['Turbine control', 'Power']);
  await preview.getButton('Active power limit, 2050 kW').click();
});

test('keeps the hint in view beside the disabled Write button', async ({ page }) => {
  await page.getByRole('textbox', { name: 'New value' }).fill('3000');

  await expect(page.getByText('Enter a value from 0 to 2050 kW.')).toBeInViewport({ ratio: 1 });
});

test('shows a changed old value whenever Confirm is in view', async ({ page, preview }) => {
  await submitDraft(page, '1500');
  preview.getSimulator().setValue('WTUR.DmdWSpt', 1800);
  await preview.getButton('Confirm').click();
  await page.getByText('The value has changed on the controller').waitFor();

  await preview.getButton('Confirm').scrollIntoViewIfNeeded();

  await expect(page.getByLabel('Old value, 1800 kW')).toBeInViewport({ ratio: 1 });
});
