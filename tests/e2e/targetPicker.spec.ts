import { expect } from '@playwright/test';

import { test } from '@/dev/browser/previewTest';

test('a double tap on Retry does not connect to another turbine', async ({ page, preview }) => {
  preview.getSimulator('WTG 01').setFaults({ shouldRejectPassword: true });
  await preview.openApp();
  await preview.getButton(/^Demo park/).click();
  await preview.getButton(/^WTG 01/).click();
  await page.getByText('Login failed').waitFor();
  preview.getSimulator('WTG 01').setFaults({ shouldRejectPassword: false, delayMs: 500 });

  await preview.getButton('Retry').dblclick({ delay: 50 });

  await page.getByText('Connected', { exact: true }).waitFor();
  await expect(page.getByRole('heading', { name: /WTG/ })).toHaveText('WTG 01');
});
