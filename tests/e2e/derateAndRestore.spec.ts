import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { parse } from 'papaparse';

import { openMenuPath, submitDraft } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';

test('derates a turbine, reconnects, restores the value and exports the log', async ({
  page,
  preview,
}) => {
  async function getActivePowerKw() {
    const label = await preview.getButton(/^Active power, \d/).getAttribute('aria-label');
    return Number(label.match(/\d+/)[0]);
  }

  await preview.openApp();
  await preview.connectToTarget();
  await expect.poll(getActivePowerKw).toBeGreaterThan(1100);

  await test.step('derate', async () => {
    await openMenuPath(page, ['Turbine control', 'Power']);
    await preview.getButton('Active power limit, 2050 kW').click();
    await submitDraft(page, '1000');
    await preview.getButton('Confirm').click();
    await expect(preview.getButton('Active power limit, 1000 kW')).toBeVisible();
  });

  await test.step('see the effect', async () => {
    await page.getByRole('tab', { name: 'Panel' }).click();
    await expect.poll(getActivePowerKw, { timeout: 60_000 }).toBeLessThan(1030);
  });

  await test.step('disconnect and reconnect', async () => {
    await preview.getButton('Disconnect').click();
    await preview.connectToTarget();
  });

  await test.step('restore', async () => {
    await preview.getButton('Write log').click();
    await preview.getButton('Restore previous value').click();
    await expect(page.getByRole('textbox', { name: 'New value' })).toHaveValue('2050');
    await preview.getButton('Write').click();
    await expect(page.getByLabel('Old value, 1000 kW')).toBeVisible();
    await preview.getButton('Confirm').click();
    await expect(page.getByText('Active power limit on WTG 01 is now 2050 kW.')).toBeVisible();
  });

  await test.step('export the log', async () => {
    const pendingDownload = page.waitForEvent('download');
    await preview.getButton('Export CSV').click();
    const csvText = await readFile(await (await pendingDownload).path(), 'utf8');
    expect(parse(csvText, { header: true }).data).toMatchObject([
      { Turbine: 'WTG 01', 'Old value': '1000', 'New value': '2050', Result: 'OK' },
      { Turbine: 'WTG 01', 'Old value': '2050', 'New value': '1000', Result: 'OK' },
    ]);
  });

  expect(preview.getSimulator().receivedWrites).toEqual([
    { variableId: 'WTUR.DmdWSpt', value: 1000 },
    { variableId: 'WTUR.DmdWSpt', value: 2050 },
  ]);
});
