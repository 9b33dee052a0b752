import { expect } from '@playwright/test';

import { openMenuPath } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';

// Each dropped request costs one request timeout, and several can be dropped in a row.
const expectDespiteDrops = expect.configure({ timeout: 60_000 });

test('finds and trends the cause of a stop on a link that drops a third of its requests', async ({
  page,
  preview,
}) => {
  preview.getSimulator('WTG 03').setFaults({ dropRatio: 1 / 3 });
  await page.addLocatorHandler(preview.getButton('Retry'), (button) => button.click());
  await preview.openApp();

  await test.step('connect', async () => {
    await preview.getButton(/^Demo park/).click();
    await preview.getButton(/^WTG 03/).click();
    await expectDespiteDrops(preview.getButton('Operating state, Stopped')).toBeVisible();
  });

  await test.step('read the alarms', async () => {
    const alarmBanner = preview.getButton(/^Stop alarm: Gear oil temperature high/);
    await expectDespiteDrops(alarmBanner).toBeVisible();
    await alarmBanner.click();
    await expect(page.getByText('Oil heater always on')).toBeVisible();
    await preview.getButton('Close').click();
  });

  await test.step('find the cause', async () => {
    await openMenuPath(page, ['Gearbox', 'Lubrication']);
    await expectDespiteDrops(preview.getButton('Oil heater mode, Always on')).toBeVisible();
  });

  await test.step('trend the cause and its effect', async () => {
    await preview.getButton('Add Oil heater to Trends').click();
    await openMenuPath(page, ['Gearbox', 'Temperatures']);
    await preview.getButton('Add Gear oil temperature to Trends').click();
    await page.getByRole('tab', { name: 'Trends' }).click();

    const chart = page.getByTestId('trend-viewport');
    await expectDespiteDrops(chart.getByLabel(/^Oil heater, On$/)).toBeVisible();
    await expectDespiteDrops(chart.getByLabel(/^Gear oil temperature, 8\d\.\d °C$/)).toBeVisible();
  });
});
