import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';
import { TEST_LOGINS } from '@/dev/testLogins';

const PARK_CELLS = Array.from(
  { length: 40 },
  (_, index) => `WTG ${String(index + 1).padStart(2, '0')}\t127.20.0.${index + 11}`,
).join('\n');

const FAULTY_LIST = [
  'Address list',
  'Site;Turbine;IP address;Route;Login;Password;Notes',
  ...[
    'WTG 11;127.20.0.21',
    'WTG 12;127.20.0.322',
    'WTG 13;127.20.0.21',
    'WTG 13;127.20.0.24',
    'Met mast;mast.park.example',
  ].map(
    (cells) => `Demo park;${cells};park;${TEST_LOGINS.read.login};${TEST_LOGINS.read.password}`,
  ),
].join('\n');

test.beforeEach(async ({ preview }) => {
  await preview.openApp();
  await preview.getButton(/^Demo park/).waitFor();
  await preview.getButton('More options').click();
  await preview.getButton('Import targets').click();
});

test('import of a park', async ({ page, preview }) => {
  await captureScreen(page, 'import-source');
  await page.getByLabel('Spreadsheet cells').fill(PARK_CELLS);
  await preview.getButton('Preview').click();
  await preview.getButton('Import 40 targets').click();
  await captureScreen(page, 'import-missing-fields');
  await page.getByLabel('Profile name').fill('North Ridge');
  await page.getByLabel('Login').fill(TEST_LOGINS.readwrite.login);
  await page.getByLabel('Password', { exact: true }).fill(TEST_LOGINS.readwrite.password);
  await captureScreen(page, 'import-preview');
  await preview.getButton('Import 40 targets').click();
  await preview.getButton(/^North Ridge 1/).waitFor();
  await captureScreen(page, 'import-done');
});

test('import with invalid rows', async ({ page, preview }) => {
  await page.getByLabel('Spreadsheet cells').fill(FAULTY_LIST);
  await preview.getButton('Preview').click();
  await captureScreen(page, 'import-invalid-rows');
  await page.getByText('3 targets in 1 profile').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'import-invalid-rows-end');
});

test('import of a file in another encoding', async ({ page, preview }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await preview.getButton('Choose a CSV file').click();
  const buffer = Buffer.from('Sør mast;127.20.0.50', 'latin1');
  await (await fileChooser).setFiles({ name: 'park.csv', mimeType: 'text/csv', buffer });
  await page.getByText('This file cannot be imported').waitFor();
  await captureScreen(page, 'import-refused-file');
});
