import { expect } from '@playwright/test';

import { test } from '@/dev/browser/previewTest';
import { TEST_LOGINS } from '@/dev/testLogins';

test('an exported file imports as a profile that connects', async ({ page, preview }) => {
  await preview.openApp();
  await preview.getButton('Actions for Demo park').click();
  const download = page.waitForEvent('download');
  await preview.getButton(/^Export/).click();
  const filePath = await (await download).path();

  await preview.getButton('More options').click();
  await preview.getButton('Import targets').click();
  const fileChooser = page.waitForEvent('filechooser');
  await preview.getButton('Choose a CSV file').click();
  await (await fileChooser).setFiles(filePath);
  await page.getByLabel('Password', { exact: true }).fill(TEST_LOGINS.readwrite.password);
  await preview.getButton(/^Import \d+ targets$/).click();
  await preview.getButton(/^Demo park \(2\)/).click();
  await preview.getButton(/^WTG 01/).click();

  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('a double tap on Preview imports nothing', async ({ page, preview }) => {
  await preview.openApp({ hasDemoProfile: false });
  await preview.getButton('Import from a spreadsheet').click();
  await page
    .getByLabel('Spreadsheet cells')
    .fill('site,label,host,login,password\nHill,T1,127.0.0.1,service,abc');

  await preview.getButton('Preview').dblclick({ delay: 50 });

  await expect(preview.getButton('Import 1 target')).toBeEnabled();
});

test('shows why a file is refused without scrolling in landscape', async ({ page, preview }) => {
  await page.setViewportSize({ width: 844, height: 360 });
  await preview.openApp({ hasDemoProfile: false });
  await preview.getButton('Import from a spreadsheet').click();
  const fileChooser = page.waitForEvent('filechooser');
  await preview.getButton('Choose a CSV file').click();

  await (
    await fileChooser
  ).setFiles({ name: 'park.csv', mimeType: 'text/csv', buffer: Buffer.from(' ') });

  await expect(page.getByText('The list is empty')).toBeInViewport({ ratio: 1 });
});
