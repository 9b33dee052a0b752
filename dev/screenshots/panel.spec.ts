import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';

test.beforeEach(({ preview }) => preview.openApp());

test('live, stale, bad and trended tiles', async ({ page, preview }) => {
  await preview.connectToTarget();
  await page.getByText('Producing').waitFor();
  await captureScreen(page, 'panel');

  await preview.getButton(/^Pitch angle/).click();
  await preview.getButton(/^Current L1/).click();
  await preview.getButton('Dismiss').click();
  preview.getSimulator().setValue('WTUR.TotWh.dly', 123_456_789_012);
  preview.getSimulator().setValue('WCNV.GriPNV1', 20_450);
  preview.getSimulator().setFaults({
    frozenVariableIds: ['WGEN.RotSpd', 'WCNV.GriA1'],
    badQualityVariableIds: ['WCNV.GriPNV3'],
  });
  await preview.getButton(/^Generator speed.*old/).waitFor();
  await preview.getButton(/^Frequency/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'panel-stale');
  await preview.getButton(/^Ambient temperature/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'panel-end');
});

test('alarms', async ({ page, preview }) => {
  await preview.connectToTarget('WTG 03');
  await preview.getButton(/^Stop alarm/).waitFor();
  await captureScreen(page, 'panel-alarm');
  await preview.getButton(/^Stop alarm/).click();
  await captureScreen(page, 'panel-alarm-list');
});

test('lost link', async ({ page, preview }) => {
  test.slow();
  await preview.connectToTarget('WTG 03');
  await preview.getButton(/^Stop alarm/).waitFor();
  preview.getSimulator('WTG 03').setFaults({ dropRatio: 1 });
  await page.getByText('Reconnecting').waitFor();
  await captureScreen(page, 'panel-reconnecting');
  await preview.getButton('Reconnect').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'panel-offline');
});

test('rejected login and different turbine', async ({ page, preview }) => {
  await preview.connectToTarget();
  await page.getByText('Producing').waitFor();
  preview.getSimulator().setFaults({ shouldRejectPassword: true });
  preview.getSimulator().expireTokens();
  await preview.getButton('Enter password').waitFor();
  await captureScreen(page, 'panel-login-failed');

  preview.getSimulator().setFaults({ shouldRejectPassword: false, serialNumber: '70001' });
  await preview.getButton('Retry').click();
  await preview.getButton('Go to profiles').waitFor();
  await captureScreen(page, 'panel-different-turbine');
});

test('longest target label', async ({ page, preview }) => {
  const label = 'North Ridge extension, row 12, WTG 00123';
  await preview.getButton('Actions for Demo park').click();
  await preview.getButton('Edit').click();
  await preview.getButton(/^WTG 01/).click();
  await page.getByLabel('Label', { exact: true }).fill(label);
  await preview.getButton('Save').click();
  await preview.connectToTarget(label);
  await captureScreen(page, 'panel-long-label');
});
