import { openMenuPath, submitDraft } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';

const POWER_PATH = ['Turbine control', 'Power'];

test('edit sheet', async ({ page, preview }) => {
  await preview.openApp();
  await preview.connectToTarget();

  await openMenuPath(page, ['Yaw system', 'Control', 'Automatic yaw']);
  await page.getByRole('radio', { name: 'Off' }).click();
  await captureScreen(page, 'writes-toggle');
  await preview.getButton('Close').click();

  await openMenuPath(page, [...POWER_PATH, 'Control mode']);
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'writes-picker');
  await preview.getButton('Close').click();

  await preview.getButton(/^Reactive power setpoint,/).click();
  await page.getByRole('textbox', { name: 'New value' }).fill('-700');
  await captureScreen(page, 'writes-invalid');
  await preview.getButton('Close').click();
  await captureScreen(page, 'writes-discard');
  await preview.getButton('Discard').click();

  await preview.getButton(/^Active power limit,/).click();
  await page.getByRole('textbox', { name: 'New value' }).fill('1500');
  await captureScreen(page, 'writes-draft');
  await preview.getButton('Write').click();
  await preview.getButton('Confirm').click({ trial: true });
  await captureScreen(page, 'writes-confirmation');

  preview.getSimulator().setValue('WTUR.DmdWSpt', 1800);
  await preview.getButton('Confirm').click();
  await preview.getButton('Confirm').click({ trial: true });
  await captureScreen(page, 'writes-value-changed');

  preview.getSimulator().setFaults({ delayMs: 1000 });
  await preview.getButton('Confirm').click();
  await captureScreen(page, 'writes-sending');
  await page.getByText('Write ok').waitFor();
  await captureScreen(page, 'writes-ok');
});

test('identity question', async ({ page, preview }) => {
  preview.getSimulator().setFaults({ shouldOmitOptionalParts: true });
  await preview.openApp();
  await preview.connectToTarget();
  preview.getSimulator().expireTokens();
  await openMenuPath(page, [...POWER_PATH, 'Active power limit']);
  await submitDraft(page, '1500');
  await preview.getButton('Yes, same turbine').waitFor();
  await captureScreen(page, 'writes-identity');
});

test('write log', async ({ page, preview }) => {
  await preview.openApp();
  await preview.connectToTarget();
  await preview.getButton('Write log').click();
  await captureScreen(page, 'writes-log-empty');
  await preview.getButton('Go back').click();

  for (const [writeFault, text] of [
    ['deny', '1900'],
    ['dropResponse', '1900'],
    ['reject', '1000'],
    ['clamp', '1500'],
    ['none', '1500'],
  ] as const) {
    preview.getSimulator().setFaults({ writeFault });
    await openMenuPath(page, POWER_PATH);
    await preview.getButton(/^Active power limit, \d/).click();
    await submitDraft(page, text);
    await preview.getButton('Confirm').click();
    await preview.getButton('Dismiss').waitFor();
    if (writeFault !== 'none') await captureScreen(page, `writes-result-${writeFault}`);
    await preview.getButton('Dismiss').click();
  }

  await preview.getButton('Write log').click();
  await captureScreen(page, 'writes-log');
  await preview.getButton(/^Filter by turbine/).click();
  await captureScreen(page, 'writes-log-filter');
  await preview.getButton('Close').click();
  await preview.getButton('Clear log').click();
  await captureScreen(page, 'writes-log-clear');
});
